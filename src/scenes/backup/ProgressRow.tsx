import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import type {Progress} from 'operations/timeSlices';

import {useStyles} from './styles';

interface ProgressRowProps {
  task: 'backingUp' | 'checking' | 'restoring';
  progress: Progress | null;
}

/** Replaces the button that started the task, at the same height. */
export function ProgressRow({task, progress}: ProgressRowProps): ReactElement {
  const styles = useStyles();
  const label = translate(`backup.progress.${task}`);
  return (
    <View style={styles.progress}>
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        color={colors.accentBright}
      />
      <Text variant="bodyStrong" style={styles.progressText}>
        {joinDetails([
          label,
          progress ? translate('backup.progress.count', {...progress}) : '',
        ])}
      </Text>
    </View>
  );
}
