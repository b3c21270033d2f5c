import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {SeasonViewModel} from './useSeasonViewModel';

interface TabActionsProps {
  tab: 'matches' | 'roster';
  viewModel: SeasonViewModel;
}

export function TabActions({tab, viewModel}: TabActionsProps): ReactElement {
  const styles = useStyles();
  if (tab === 'matches') {
    return (
      <Button
        tone="accent"
        icon={Plus}
        label={translate('season.newMatch')}
        onPress={viewModel.onCreateMatch}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        icon={FileInput}
        label={translate('roster.openImport')}
        onPress={viewModel.onImportRoster}
      />
      <Button
        tone="accent"
        icon={Plus}
        label={translate('roster.addPlayer')}
        onPress={viewModel.onAddPlayer}
        style={styles.mainAction}
      />
    </View>
  );
}
