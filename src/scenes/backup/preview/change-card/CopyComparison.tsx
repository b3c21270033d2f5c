import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

const COPIES = ['storedCopy', 'incomingCopy'] as const;

export function CopyComparison(
  texts: Record<(typeof COPIES)[number], string>,
): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.copies}>
      {COPIES.map(copy => (
        <View key={copy} accessible style={styles.copy}>
          <Text variant="label" tone="muted">
            {translate(`backup.preview.${copy}`)}
          </Text>
          <Text>{texts[copy]}</Text>
        </View>
      ))}
    </View>
  );
}
