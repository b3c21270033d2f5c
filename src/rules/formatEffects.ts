import type {TeamCounts} from 'types/match';
import type {Conflict, MatchState, SetState} from 'types/state';

import {getRepairEffects, type RepairEffects} from './repairEffects';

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

function listSetEffects({
  setBefore,
  setAfter,
  changesScore,
}: RepairEffects): SetEffect[] {
  if (setBefore.status !== setAfter.status) {
    const type = setAfter.status === 'final' ? 'setEnds' : 'setReopens';
    return [createSetEffect(type, setAfter)];
  }
  if (changesScore) {
    return [createSetEffect('setRescored', setAfter)];
  }
  const isPinned = setAfter.log.events.length > setBefore.log.events.length;
  return isPinned ? [createSetEffect('setKept', setAfter)] : [];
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

function listConflictEffects(conflicts: readonly Conflict[]): FormatEffect[] {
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
  const comparisons = before.sets.map(({log}) =>
    getRepairEffects(before, after, log.index),
  );
  // Each comparison lists the new conflicts of the whole match.
  const newConflicts = comparisons[0]?.newConflicts ?? [];
  return [
    ...comparisons.flatMap(listSetEffects),
    ...listMatchEffects(before, after),
    ...listConflictEffects(newConflicts),
  ];
}
