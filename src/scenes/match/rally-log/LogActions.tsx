import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {RallyLogViewModel} from './useRallyLogViewModel';

export function LogActions({
  viewModel,
}: {
  viewModel: RallyLogViewModel;
}): ReactElement {
  const styles = useStyles();
  const {isInserting, canUndo, onToggleInserting, onUndo} = viewModel;
  return isInserting ? (
    <View style={styles.row}>
      <Text
        role="alert"
        variant="bodyStrong"
        tone="gold"
        style={styles.rowText}>
        {translate('rallyLog.insertion.prompt')}
      </Text>
      <Button
        tone="outline"
        label={translate('common.cancel')}
        onPress={onToggleInserting}
      />
    </View>
  ) : (
    <View style={styles.row}>
      <Button
        tone={canUndo ? 'amber' : 'dark'}
        icon={Undo2}
        label={translate('rallyLog.undo')}
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.rowButton}
      />
      <Button
        tone="accent"
        icon={Plus}
        label={translate('rallyLog.insertion.start')}
        onPress={onToggleInserting}
        style={styles.rowButton}
      />
    </View>
  );
}
