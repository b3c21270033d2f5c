import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import type {FactCardStyles} from './styles';
import type {Allowance} from './useFactCardViewModel';

interface AllowanceStripProps {
  allowances: readonly Allowance[];
  styles: FactCardStyles;
}

export function AllowanceStrip({
  allowances,
  styles,
}: AllowanceStripProps): ReactElement {
  return (
    <View style={styles.allowances}>
      {allowances.map(({label, count}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.allowance}>
          <Text variant="figure" style={styles.headlineText}>
            {count}
          </Text>
          <Text variant="label" tone="muted" style={styles.allowanceText}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
