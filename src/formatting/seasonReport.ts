import {translate} from 'i18n';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import type {Leader} from 'stats/leaders';
import {listDistinctNames, type SeasonFilter} from 'stats/seasonFilter';
import type {SeasonRecord} from 'stats/seasonRecord';

import {formatShortDate} from './dates';
import {formatMeasureCounts} from './measures';
import {formatPlayer} from './names';
import {formatScore} from './numbers';
import {joinDetails} from './details';

/** "8–3", or "8–3–1" with a draw. */
export function formatRecord({results}: SeasonRecord): string {
  return translate(
    results.draw > 0
      ? 'seasonReport.record.withDraws'
      : 'seasonReport.record.withoutDraws',
    results,
  );
}

/** "8 won, 3 lost · Sets 27–14". */
export function describeRecord({results, setsWon}: SeasonRecord): string {
  return joinDetails([
    translate(
      results.draw > 0
        ? 'seasonReport.record.resultsWithDraws'
        : 'seasonReport.record.resultsWithoutDraws',
      results,
    ),
    translate('seasonReport.record.sets', {
      score: formatScore(setsWon.us, setsWon.them),
    }),
  ]);
}

export function describeRecordScope({scrimmageCount}: SeasonRecord): string {
  return joinDetails([
    translate('seasonReport.record.finalOnly'),
    scrimmageCount > 0
      ? translate('seasonReport.record.scrimmages', {count: scrimmageCount})
      : '',
  ]);
}

/** The tournament and the opponent that all of `matches` share, which tell a filtered export from the whole season's. */
export function listSharedNames(matches: readonly AnalyzedMatch[]): string[] {
  return (['tournament', 'opponent'] as const).flatMap(field => {
    const names = listDistinctNames(matches, field);
    const isShared =
      names.length === 1 &&
      matches.every(({state}) => state.log.match[field] !== '');
    return isShared ? names : [];
  });
}

export function formatTournamentChoice(tournament: string): string {
  return tournament || translate('seasonReport.filter.noTournament');
}

export function formatScrimmageChoice(scrimmage: boolean): string {
  return translate(
    scrimmage
      ? 'seasonReport.filter.onlyScrimmages'
      : 'seasonReport.filter.withoutScrimmages',
  );
}

/** "From Sep 8 · Eastside · No scrimmages". Empty when nothing is filtered. */
export function describeSeasonFilter({
  startDate,
  endDate,
  opponent,
  tournament,
  scrimmage,
}: SeasonFilter): string {
  return joinDetails([
    startDate === null
      ? ''
      : translate('seasonReport.filter.since', {
          date: formatShortDate(startDate),
        }),
    endDate === null
      ? ''
      : translate('seasonReport.filter.until', {
          date: formatShortDate(endDate),
        }),
    opponent ?? '',
    tournament === null ? '' : formatTournamentChoice(tournament),
    scrimmage === null ? '' : formatScrimmageChoice(scrimmage),
  ]);
}

/** The counts behind a leader's number, the minimum to qualify and any tie, one line each. */
export function listLeaderNotes({
  measure,
  counts,
  minAttempts,
  tiedPlayers,
}: Leader): string[] {
  const notes = [
    formatMeasureCounts(measure) ??
      translate('seasonReport.leaders.sets', {count: counts.setsPlayed}),
  ];
  if (minAttempts !== null) {
    notes.push(
      translate(
        measure.kind === 'average'
          ? 'seasonReport.leaders.minRated'
          : 'seasonReport.leaders.minAttempts',
        {minAttempts},
      ),
    );
  }
  const [tiedPlayer] = tiedPlayers;
  if (tiedPlayer) {
    notes.push(
      translate('seasonReport.leaders.tie', {
        count: tiedPlayers.length,
        player: formatPlayer(tiedPlayer),
      }),
    );
  }
  return notes;
}
