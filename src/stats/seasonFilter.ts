import type {Match} from 'types/match';

import type {AnalyzedMatch} from './analyzeMatch';

/** A null field accepts every match. Dates are YYYY-MM-DD and inclusive. */
export interface SeasonFilter {
  startDate: string | null;
  endDate: string | null;
  opponent: string | null;
  /** The empty string selects the matches outside any tournament. */
  tournament: string | null;
  scrimmage: boolean | null;
}

export const EMPTY_SEASON_FILTER: SeasonFilter = {
  startDate: null,
  endDate: null,
  opponent: null,
  tournament: null,
  scrimmage: null,
};

export function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

function acceptsName(selectedName: string | null, name: string): boolean {
  return (
    selectedName === null || normalizeName(selectedName) === normalizeName(name)
  );
}

function acceptsMatch(filter: SeasonFilter, match: Match): boolean {
  return (
    (filter.startDate === null || match.date >= filter.startDate) &&
    (filter.endDate === null || match.date <= filter.endDate) &&
    (filter.scrimmage === null || match.scrimmage === filter.scrimmage) &&
    acceptsName(filter.opponent, match.opponent) &&
    acceptsName(filter.tournament, match.tournament)
  );
}

export function filterMatches(
  matches: readonly AnalyzedMatch[],
  filter: SeasonFilter,
): AnalyzedMatch[] {
  return matches.filter(({state}) => acceptsMatch(filter, state.log.match));
}

/** In alphabetical order and without the empty name. Names that differ only in letter case appear once. */
export function listDistinctNames(
  matches: readonly AnalyzedMatch[],
  field: 'opponent' | 'tournament',
): string[] {
  const namesByKey = new Map<string, string>();
  for (const {state} of matches) {
    const name = state.log.match[field];
    const key = normalizeName(name);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return [...namesByKey.values()].sort((left, right) =>
    left.localeCompare(right),
  );
}
