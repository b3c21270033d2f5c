import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={translate('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="title"
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={translate('common.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
