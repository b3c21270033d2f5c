import type {ReactElement} from 'react';

import {useAnalyzedMatches} from 'context/analyzedMatches';
import {useOpenMatchQuery} from 'context/match';
import {useSeasonRosterQuery, useStoredQuery} from 'context/queries';
import {
  loadExportSettings,
  type ExportSettings,
} from 'operations/sending/settings';
import type {RouteParams, SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';

import {MatchExport} from './MatchExport';
import {SeasonExport} from './SeasonExport';

function MatchLoader({
  matchId,
  settings,
}: {
  matchId: string;
  settings: ExportSettings;
}): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(matchId)}>
      {openMatch => <MatchExport openMatch={openMatch} settings={settings} />}
    </QueryScene>
  );
}

function SeasonLoader({
  seasonId,
  matchIds,
  settings,
}: RouteParams['export'] & {settings: ExportSettings}): ReactElement {
  const rosterQuery = useSeasonRosterQuery(seasonId);
  const {query: matchesQuery} = useAnalyzedMatches(seasonId, matchIds);
  return (
    <QueryScene query={rosterQuery}>
      {roster => (
        <QueryScene query={matchesQuery}>
          {matches => (
            <SeasonExport roster={roster} settings={settings} {...matches} />
          )}
        </QueryScene>
      )}
    </QueryScene>
  );
}

export function ExportScene({
  route: {params},
}: SceneProps<'export'>): ReactElement {
  const {matchId} = params;
  return (
    <QueryScene query={useStoredQuery(['exportSettings'], loadExportSettings)}>
      {settings =>
        matchId === undefined ? (
          <SeasonLoader {...params} settings={settings} />
        ) : (
          <MatchLoader matchId={matchId} settings={settings} />
        )
      }
    </QueryScene>
  );
}
