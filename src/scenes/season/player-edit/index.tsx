import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useSeasonRosterQuery} from 'context/queries';
import {formatRosterName} from 'formatting/seasons';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {FormScreen} from 'components/FormScreen';
import {QueryScene} from 'scenes/shared/QueryContent';
import type {SeasonRoster} from 'stats/report';

import {DeletionDialog} from './DeletionDialog';
import {PlayerFields} from './PlayerFields';
import {RosterNumbers} from './RosterNumbers';
import {SaveButtons} from './SaveButtons';
import {usePlayerEditViewModel} from './usePlayerEditViewModel';

interface PlayerFormProps {
  roster: SeasonRoster;
  playerId: string | undefined;
}

function PlayerForm({roster, playerId}: PlayerFormProps): ReactElement {
  const viewModel = usePlayerEditViewModel(roster, playerId);
  const {player, lastAddedPlayer, deletion} = viewModel;
  const deletionDialog = deletion.request && (
    <DeletionDialog
      {...deletion.request}
      onConfirm={deletion.onConfirm}
      onCancel={deletion.onCancel}
    />
  );
  return (
    <FormScreen
      narrow
      title={translate(player ? 'roster.form.editTitle' : 'roster.addPlayer')}
      subtitle={
        player
          ? roster.season.name
          : translate('roster.form.rosterSize', {count: roster.players.length})
      }
      onBack={viewModel.onBack}
      dialog={viewModel.discardDialog ?? deletionDialog}
      actions={
        player && (
          <IconButton
            icon={Trash}
            label={translate('roster.deletion.open')}
            onPress={() => deletion.onRequest(player)}
          />
        )
      }
      failureMessage={viewModel.failureMessage}
      submitButtons={<SaveButtons viewModel={viewModel} />}>
      {!player && (
        <Text
          accessibilityLiveRegion="polite"
          variant="label"
          tone={lastAddedPlayer ? 'positive' : 'muted'}
          align="center">
          {lastAddedPlayer
            ? translate('roster.form.added', {
                player: formatRosterName(lastAddedPlayer),
              })
            : translate('roster.form.hint')}
        </Text>
      )}
      <PlayerFields viewModel={viewModel} />
      {!player && roster.players.length > 0 && (
        <RosterNumbers players={roster.players} />
      )}
    </FormScreen>
  );
}

export function PlayerEditScene({
  route,
}: SceneProps<'playerEdit'>): ReactElement {
  const {seasonId, playerId} = route.params;
  return (
    <QueryScene query={useSeasonRosterQuery(seasonId)}>
      {roster => <PlayerForm roster={roster} playerId={playerId} />}
    </QueryScene>
  );
}
