import type {SetState} from 'types/state';
import {translate} from 'i18n';
import {summarizeSet} from 'rules/selectors';
import type {Report} from 'stats/report';
import type {Totals} from 'stats/totals';

import {formatMatchDate} from './dates';
import {formatTeamName} from './names';
import {formatScore} from './numbers';
import {listSharedNames} from './seasonReport';
import {joinDetails} from './details';
import {formatSetSummaries} from './setSummaries';

/** The teams and date with the set scores on a second line, or the team, season and match count. */
export function describeReportSubject({
  scope,
  season,
  matches,
  sets,
}: Report): string {
  const team = formatTeamName(season);
  const match = matches[0]?.state.log.match;
  if (scope === 'season' || match === undefined) {
    return joinDetails([
      team,
      season.name,
      translate('reports.basis.matches', {count: matches.length}),
      ...listSharedNames(matches),
    ]);
  }
  const setStates = sets.map(({state}) => state);
  const setScores =
    scope === 'set'
      ? setStates.map(formatNumberedSetScore).join(', ')
      : formatSetSummaries(setStates.map(summarizeSet));
  const heading = joinDetails([
    translate('reports.basis.teams', {
      team,
      opponent: match.opponent || translate('volleyball.opponent'),
    }),
    formatMatchDate(match.date),
  ]);
  return `${heading}\n${setScores}`;
}

/** "Set 2: 25–20". */
export function formatNumberedSetScore({log, current}: SetState): string {
  return translate('reports.basis.setScore', {
    number: log.index + 1,
    score: formatScore(current.usScore, current.themScore),
  });
}

/** "Based on 176 rallies in 4 sets". */
export function describeReportBasis({totals}: Report): string {
  return translate('reports.basis.summary', {
    rallies: translate('reports.rallyCount', {count: totals.rallyCount}),
    count: totals.setCount,
  });
}

function countUnrecordedPoints({points}: Totals): number {
  return points.us.unrecorded + points.them.unrecorded;
}

/** One sentence for each kind of play that the report covers partly or not at all. */
export function listRecordingGaps({totals, sets}: Report): string[] {
  const unrecordedSets = sets.filter(set => !set.isPlayed);
  const unrecordedPointCount =
    countUnrecordedPoints(totals) -
    unrecordedSets.reduce(
      (sum, set) => sum + countUnrecordedPoints(set.totals),
      0,
    );
  const gaps = [
    {kind: 'endingOnlyRallies', count: totals.endingOnlyRallyCount},
    {kind: 'unrecordedPoints', count: unrecordedPointCount},
    {
      kind: 'removedPoints',
      count: -(totals.points.us.removed + totals.points.them.removed),
    },
    {kind: 'unrecordedSets', count: unrecordedSets.length},
  ] as const;
  return gaps
    .filter(({count}) => count > 0)
    .map(({kind, count}) => translate(`reports.basis.${kind}`, {count}));
}
