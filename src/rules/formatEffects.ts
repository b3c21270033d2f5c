import type {TeamCounts} from 'types/match';
import type {MatchState, SetState} from 'types/state';

import {findNewConflicts} from './newConflicts';

interface SetEffect {
  type: 'setEnds' | 'setReopens' | 'setRescored' | 'setKept';
  setIndex: number;
  score: TeamCounts;
}

/** What a change of format does to a match that has begun. */
export type FormatEffect =
  | SetEffect
  | {type: 'matchEnds' | 'matchReopens'; setsWon: TeamCounts}
  | {type: 'afterSetEnd' | 'afterMatchEnd'; count: number};

function createSetEffect(
  type: SetEffect['type'],
  {log, current}: SetState,
): SetEffect {
  return {
    type,
    setIndex: log.index,
    score: {us: current.usScore, them: current.themScore},
  };
}

export function hasSameScore(first: SetState, second: SetState): boolean {
  return (
    first.current.usScore === second.current.usScore &&
    first.current.themScore === second.current.themScore
  );
}

function listSetEffects(before: SetState, after: SetState): SetEffect[] {
  if (before.status !== after.status) {
    const type = after.status === 'final' ? 'setEnds' : 'setReopens';
    return [createSetEffect(type, after)];
  }
  if (!hasSameScore(before, after)) {
    return [createSetEffect('setRescored', after)];
  }
  const isPinned = after.log.events.length > before.log.events.length;
  return isPinned ? [createSetEffect('setKept', after)] : [];
}

function listMatchEffects(
  before: MatchState,
  {status, setsWon}: MatchState,
): FormatEffect[] {
  if (before.status === status) {
    return [];
  }
  return [{type: status === 'final' ? 'matchEnds' : 'matchReopens', setsWon}];
}

function listConflictEffects(
  before: MatchState,
  after: MatchState,
): FormatEffect[] {
  const conflicts = findNewConflicts(before, after);
  return (['afterSetEnd', 'afterMatchEnd'] as const)
    .map(type => ({
      type,
      count: conflicts.filter(({code}) => code === type).length,
    }))
    .filter(({count}) => count > 0);
}

/** `after` holds the sets of `before`, plus any events that pin a finished set's result. */
export function listFormatEffects(
  before: MatchState,
  after: MatchState,
): FormatEffect[] {
  return [
    ...before.sets.flatMap((set, index) =>
      listSetEffects(set, after.sets[index] ?? set),
    ),
    ...listMatchEffects(before, after),
    ...listConflictEffects(before, after),
  ];
}
