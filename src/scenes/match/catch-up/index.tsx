import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TEAMS} from 'types/rally';
import {Button} from 'components/Button';
import {CompactPanel} from 'components/CompactPanel';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import {LiveSetScene, type LiveSet} from 'scenes/match/shared/LiveSetScene';
import {ServePicker} from 'scenes/match/shared/ServePicker';
import type {SceneProps} from 'scenes/routes';
import {useTokens} from 'theme';

import {ScoreStepper} from './ScoreStepper';
import {SinglePointPanel} from './SinglePointPanel';
import {useStyles} from './styles';
import {useCatchUpViewModel} from './useCatchUpViewModel';

function CatchUpView({
  liveSet,
  onBack,
}: {
  liveSet: LiveSet;
  onBack: () => void;
}): ReactElement {
  const styles = useStyles();
  const {isLandscape} = useTokens();
  const viewModel = useCatchUpViewModel(liveSet);
  const {teamNames, scoreWarning} = viewModel;
  const confirmButton = viewModel.hasChanges && (
    <Button
      tone="amber"
      icon={Check}
      label={viewModel.confirmLabel}
      disabled={!viewModel.canConfirm}
      onPress={viewModel.onConfirm}
    />
  );
  const scorePanel = (
    <CompactPanel
      title={translate('catchUp.scoreboard.title')}
      hint={translate('catchUp.scoreboard.hint')}>
      <View style={styles.steppers}>
        {TEAMS.map(team => (
          <ScoreStepper
            key={team}
            team={team}
            teamName={teamNames[team]}
            field={viewModel.scoreFields[team]}
          />
        ))}
      </View>
      {scoreWarning !== null && (
        <Notice
          tone="warning"
          message={scoreWarning}
          action={
            <Button
              tone="amber"
              label={translate('catchUp.scoreboard.openSettings')}
              onPress={viewModel.onOpenSettings}
            />
          }
        />
      )}
      {viewModel.lowersScore && (
        <Notice
          message={translate('catchUp.scoreboard.lowered')}
          action={
            <Button
              label={translate('rallyLog.title')}
              onPress={viewModel.onOpenRallyLog}
            />
          }
        />
      )}
      {viewModel.voidsOpenRally && (
        <Notice message={translate('catchUp.scoreboard.openRally')} />
      )}
    </CompactPanel>
  );
  const servePanel = (
    <CompactPanel
      title={translate('catchUp.serverTitle', {
        server: viewModel.serverName,
      })}
      style={styles.serveColumn}>
      <ServePicker
        value={viewModel.serve}
        onChange={viewModel.onChangeServe}
        snapshot={liveSet.set.current}
        playersById={viewModel.playersById}
        teamNames={teamNames}
      />
    </CompactPanel>
  );
  const singlePointPanel = !viewModel.isSetOver && (
    <SinglePointPanel
      disabled={viewModel.hasChanges}
      onSelect={liveSet.dispatchAndLeave}
    />
  );

  return (
    <Screen
      title={translate('catchUp.title')}
      subtitle={viewModel.subtitle}
      onBack={onBack}
      dialog={viewModel.discardDialog}
      actions={isLandscape && confirmButton}
      footer={!isLandscape && confirmButton}>
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={styles.scoreColumn}>
            {scorePanel}
            {singlePointPanel}
          </View>
          {servePanel}
        </View>
      ) : (
        <>
          {scorePanel}
          {servePanel}
          {singlePointPanel}
        </>
      )}
    </Screen>
  );
}

export function CatchUpScene({
  navigation,
  route,
}: SceneProps<'catchUp'>): ReactElement {
  return (
    <LiveSetScene matchId={route.params.matchId}>
      {liveSet => <CatchUpView liveSet={liveSet} onBack={navigation.goBack} />}
    </LiveSetScene>
  );
}
