import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import {useRuntime} from 'context/services';
import {translate} from 'i18n';
import {RepairDialog} from 'scenes/match/repair/RepairDialog';
import {ServePicker} from 'scenes/match/shared/ServePicker';
import type {RouteParams, SceneProps} from 'scenes/routes';
import {FallbackScreen} from 'scenes/shared/FallbackScreen';
import {QueryScene} from 'scenes/shared/QueryContent';

import {findEditTarget, type EditTarget} from './findEditTarget';
import {OutcomePanel} from './OutcomePanel';
import {SaveBar} from './SaveBar';
import {useStyles} from './styles';
import {TouchPadDialog} from './touch-pad';
import {TouchesPanel} from './touches';
import {TouchDialog} from './touches/TouchDialog';
import {
  useRallyEditViewModel,
  type RallyEditViewModel,
} from './useRallyEditViewModel';

function renderDialog(viewModel: RallyEditViewModel): ReactElement | null {
  const {dialog} = viewModel;
  switch (dialog?.type) {
    case undefined:
      return null;
    case 'touch':
      return (
        <TouchDialog viewModel={viewModel} targetIndex={dialog.targetIndex} />
      );
    case 'pad':
      return (
        <TouchPadDialog
          viewModel={viewModel}
          followingCount={dialog.followingCount}
        />
      );
    case 'proposal':
      return (
        <RepairDialog
          {...dialog.proposal}
          match={viewModel.match}
          onApplied={viewModel.onApplied}
          onDismiss={viewModel.onCloseDialog}
        />
      );
  }
}

function RallyEditor({
  openMatch,
  target,
}: {
  openMatch: OpenMatch;
  target: EditTarget;
}): ReactElement {
  const styles = useStyles();
  const viewModel = useRallyEditViewModel(openMatch, target);
  const {match, draft, snapshot, onDelete} = viewModel;
  return (
    <Screen
      title={viewModel.title}
      subtitle={viewModel.subtitle}
      onBack={viewModel.onBack}
      actions={
        onDelete && (
          <IconButton
            icon={Trash2}
            label={translate('rallyLog.editor.deleteRally')}
            onPress={onDelete}
          />
        )
      }
      footer={<SaveBar viewModel={viewModel} />}
      dialog={viewModel.discardDialog ?? renderDialog(viewModel)}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <TouchesPanel viewModel={viewModel} />
        </View>
        <View style={styles.column}>
          <OutcomePanel viewModel={viewModel} />
          <Panel title={translate('rallyLog.editor.serve')}>
            <ServePicker
              value={draft.rally}
              onChange={draft.setServe}
              snapshot={snapshot}
              playersById={match.playersById}
              teamNames={match.teamNames}
            />
          </Panel>
        </View>
      </View>
    </Screen>
  );
}

function RallyEdit({
  openMatch,
  params,
}: {
  openMatch: OpenMatch;
  params: RouteParams['rallyEdit'];
}): ReactElement {
  const {ids} = useRuntime();
  // Resolved once, so that the scene does not change while it closes after a save or a deletion.
  const [target] = useState(() =>
    findEditTarget(openMatch.recorder.getState(), params, ids),
  );
  return target ? (
    <RallyEditor openMatch={openMatch} target={target} />
  ) : (
    <FallbackScreen>
      <EmptyState
        title={translate('rallyLog.editor.notFound.title')}
        hint={translate('rallyLog.editor.notFound.hint')}
      />
    </FallbackScreen>
  );
}

export function RallyEditScene({route}: SceneProps<'rallyEdit'>): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(route.params.matchId)}>
      {openMatch => <RallyEdit openMatch={openMatch} params={route.params} />}
    </QueryScene>
  );
}
