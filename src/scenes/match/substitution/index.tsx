import Bandage from 'lucide-react-native/icons/bandage';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Screen} from 'components/Screen';
import {formatPlayerId} from 'formatting/names';
import {translate} from 'i18n';
import {LiveSetScene, type LiveSet} from 'scenes/match/shared/LiveSetScene';
import type {SceneProps} from 'scenes/routes';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {BenchPanel} from './BenchPanel';
import {CourtPanel} from './CourtPanel';
import {NewPlayerDialog} from './new-player';
import {useNewPlayerViewModel} from './new-player/useNewPlayerViewModel';
import {useStyles} from './styles';
import {SuggestionPanel} from './SuggestionPanel';
import {useSubstitutionViewModel} from './useSubstitutionViewModel';

function SubstitutionView({
  liveSet,
  onBack,
}: {
  liveSet: LiveSet;
  onBack: () => void;
}): ReactElement {
  const styles = useStyles();
  const viewModel = useSubstitutionViewModel(liveSet);
  // Held here so that typed text survives a dismissed dialog.
  const newPlayer = useNewPlayerViewModel(liveSet, viewModel.onPlayerAdded);
  const {playersById, selectedPair, refusal, dialogName} = viewModel;

  const dialogs = {
    newPlayer: (
      <NewPlayerDialog
        viewModel={newPlayer}
        onDismiss={viewModel.onCloseDialog}
      />
    ),
    injury: selectedPair && (
      <ConfirmDialog
        title={translate('substitution.injury.title')}
        message={translate('substitution.injury.message', {
          inPlayer: formatPlayerId(selectedPair.inId, playersById),
          outPlayer: formatPlayerId(selectedPair.outId, playersById),
        })}
        confirmLabel={translate('substitution.injury.confirm')}
        onConfirm={() => viewModel.onSubstituteInjured(selectedPair)}
        onDismiss={viewModel.onCloseDialog}
      />
    ),
  };
  const footer = selectedPair && (
    <View style={styles.footer}>
      {refusal && (
        <View style={styles.column}>
          <RefusalNotice refusal={refusal} match={liveSet.state.log.match} />
        </View>
      )}
      <View style={styles.footerButtons}>
        <Button
          tone="mauve"
          icon={Bandage}
          label={translate('substitution.injury.open')}
          onPress={() => viewModel.onOpenDialog('injury')}
        />
        <Button
          tone="accent"
          icon={Repeat}
          label={translate(
            viewModel.isLiberoChange
              ? 'substitution.confirmLibero'
              : 'substitution.confirm',
            {
              inJersey: playersById.get(selectedPair.inId)?.jersey ?? '',
              outJersey: playersById.get(selectedPair.outId)?.jersey ?? '',
            },
          )}
          disabled={refusal !== null}
          onPress={() => viewModel.onConfirm(selectedPair)}
          style={styles.confirmButton}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title={translate('substitution.title')}
      subtitle={viewModel.subtitle}
      onBack={onBack}
      footer={footer}
      dialog={dialogName && dialogs[dialogName]}>
      {viewModel.suggestions.length > 0 && (
        <SuggestionPanel
          suggestions={viewModel.suggestions}
          playersById={playersById}
          onSelect={viewModel.onSubstitute}
        />
      )}
      <View style={styles.columns}>
        <CourtPanel
          snapshot={liveSet.set.current}
          playersById={playersById}
          selectedId={viewModel.outId}
          onSelect={viewModel.onSelectOut}
        />
        <BenchPanel
          players={viewModel.benchPlayers}
          liberoIds={liveSet.set.log.liberoIds}
          selectedId={viewModel.inId}
          onSelect={viewModel.onSelectIn}
          onAddPlayer={() => viewModel.onOpenDialog('newPlayer')}
        />
      </View>
    </Screen>
  );
}

export function SubstitutionScene({
  navigation,
  route,
}: SceneProps<'substitution'>): ReactElement {
  return (
    <LiveSetScene matchId={route.params.matchId}>
      {liveSet => (
        <SubstitutionView liveSet={liveSet} onBack={navigation.goBack} />
      )}
    </LiveSetScene>
  );
}
