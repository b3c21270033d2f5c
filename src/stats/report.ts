import type {Player} from 'types/player';
import {UNKNOWN_PLAYER_ID} from 'types/rally';
import type {Season} from 'types/season';

import type {AnalyzedMatch, AnalyzedSet} from './analyzeMatch';
import {createPlayerCounts, type PlayerCounts} from './playerCounts';
import {sumPlayerCounts, sumRotationCounts, sumTotals} from './sum';
import type {RotationCounts, Totals} from './totals';

export interface BoxScoreRow {
  player: Player;
  counts: PlayerCounts;
}

export interface BoxScore {
  /** The players who took part, by jersey number. */
  rows: BoxScoreRow[];
  /** What belongs to no player. */
  team: PlayerCounts;
  /** In `total` and `opponent`, `setsPlayed` is the number of recorded sets. */
  total: PlayerCounts;
  opponent: PlayerCounts;
}

export interface SeasonRoster {
  season: Season;
  /** Inactive players included. */
  players: Player[];
}

/** What the screens, the PDF and every export read. */
export interface Report extends SeasonRoster {
  scope: 'set' | 'match' | 'season';
  matches: AnalyzedMatch[];
  /** The sets that `totals` covers. */
  sets: AnalyzedSet[];
  totals: Totals;
  boxScore: BoxScore;
  allRotations: RotationCounts;
}

function buildBoxScore(totals: Totals, players: readonly Player[]): BoxScore {
  const sumTeam = (table: Totals['players']): PlayerCounts => ({
    ...sumPlayerCounts(Object.values(table)),
    setsPlayed: totals.setCount,
  });
  const rows = players.flatMap(player => {
    const counts = totals.players[player.id];
    return counts ? [{player, counts}] : [];
  });
  return {
    rows: rows.sort((left, right) => left.player.number - right.player.number),
    team: totals.players[UNKNOWN_PLAYER_ID] ?? createPlayerCounts(),
    total: sumTeam(totals.players),
    opponent: sumTeam(totals.opponents),
  };
}

function buildReport(
  {season, players}: SeasonRoster,
  content: Pick<Report, 'scope' | 'matches' | 'sets' | 'totals'>,
): Report {
  const {totals} = content;
  return {
    season,
    players,
    ...content,
    boxScore: buildBoxScore(totals, players),
    allRotations: sumRotationCounts(Object.values(totals.rotations)),
  };
}

export function buildSetReport(
  roster: SeasonRoster,
  match: AnalyzedMatch,
  set: AnalyzedSet,
): Report {
  return buildReport(roster, {
    scope: 'set',
    matches: [match],
    sets: [set],
    totals: set.totals,
  });
}

export function buildMatchReport(
  roster: SeasonRoster,
  match: AnalyzedMatch,
): Report {
  return buildReport(roster, {
    scope: 'match',
    matches: [match],
    sets: match.sets,
    totals: match.totals,
  });
}

export function buildSeasonReport(
  roster: SeasonRoster,
  matches: AnalyzedMatch[],
): Report {
  const totals = sumTotals(matches.map(match => match.totals));
  return buildReport(roster, {
    scope: 'season',
    matches,
    sets: matches.flatMap(({sets}) => sets),
    totals,
  });
}
