import Plus from 'lucide-react-native/icons/plus';
import {memo, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';

import {useStyles} from './styles';

interface GapRowProps {
  position: LogPosition;
  onPress: (position: LogPosition) => void;
}

export const GapRow = memo(function GapRowView({
  position,
  onPress,
}: GapRowProps): ReactElement {
  const styles = useStyles();
  const {usScore, themScore} = getSnapshotAt(position);
  return (
    <Button
      tone="outline"
      icon={Plus}
      label={translate('rallyLog.insertion.gap', {
        score: formatScore(usScore, themScore),
      })}
      onPress={() => onPress(position)}
      style={styles.gap}
    />
  );
});
