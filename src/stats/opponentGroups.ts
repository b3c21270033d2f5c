import type {AnalyzedMatch} from './analyzeMatch';
import {normalizeName} from './seasonFilter';

export interface OpponentGroup {
  key: string;
  /** As spelled in the group's first match. */
  name: string;
  matches: AnalyzedMatch[];
}

/** In alphabetical order. Names that differ only in letter case are one opponent. */
export function groupMatchesByOpponent(
  matches: readonly AnalyzedMatch[],
): OpponentGroup[] {
  const groups = new Map<string, OpponentGroup>();
  for (const match of matches) {
    const name = match.state.log.match.opponent;
    const key = normalizeName(name);
    const group = groups.get(key) ?? {key, name, matches: []};
    group.matches.push(match);
    groups.set(key, group);
  }
  return [...groups.values()].sort((left, right) =>
    left.key.localeCompare(right.key),
  );
}
