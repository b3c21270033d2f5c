import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import {useSeasonRosterQuery} from 'context/queries';
import {formatRosterName} from 'formatting/seasons';
import {FinalMatchesContent} from 'scenes/reports/season/FinalMatchesContent';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';
import {UnreadableMatchesNotice} from 'scenes/shared/UnreadableMatchesNotice';
import type {SeasonRoster} from 'stats/report';

import {PlayerSeason} from './PlayerSeason';

interface PlayerReportViewProps {
  roster: SeasonRoster;
  playerId: string;
  onBack: () => void;
}

function PlayerReportView({
  roster,
  playerId,
  onBack,
}: PlayerReportViewProps): ReactElement {
  const player = roster.players.find(({id}) => id === playerId);
  if (player === undefined) {
    throw new Error(`No player with id=${playerId}`);
  }
  return (
    <Screen
      title={formatRosterName(player)}
      subtitle={roster.season.name}
      onBack={onBack}>
      <FinalMatchesContent seasonId={roster.season.id}>
        {({matches, unreadableMatches}) => (
          <>
            <UnreadableMatchesNotice matches={unreadableMatches} />
            <PlayerSeason roster={roster} player={player} matches={matches} />
          </>
        )}
      </FinalMatchesContent>
    </Screen>
  );
}

export function PlayerReportScene({
  navigation,
  route,
}: SceneProps<'playerReport'>): ReactElement {
  const {seasonId, playerId} = route.params;
  return (
    <QueryScene query={useSeasonRosterQuery(seasonId)}>
      {roster => (
        <PlayerReportView
          roster={roster}
          playerId={playerId}
          onBack={navigation.goBack}
        />
      )}
    </QueryScene>
  );
}
