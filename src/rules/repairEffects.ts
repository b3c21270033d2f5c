import type {Conflict, MatchState, SetState} from 'types/state';

import {findConflicts} from './conflicts';
import {foldMatch} from './foldMatch';
import {hasSameScore} from './sameScore';

export interface RepairEffects {
  before: MatchState;
  after: MatchState;
  setBefore: SetState;
  setAfter: SetState;
  changesScore: boolean;
  changesSetResult: boolean;
  newConflicts: Conflict[];
  resolvedConflictCount: number;
}

function subtractConflicts(
  conflicts: Conflict[],
  excluded: Conflict[],
): Conflict[] {
  return conflicts.filter(
    ({code, setIndex, eventId}) =>
      !excluded.some(
        other =>
          other.code === code &&
          other.setIndex === setIndex &&
          other.eventId === eventId,
      ),
  );
}

/** Compares a match before and after a repair of the set at `setIndex`. */
export function getRepairEffects(
  before: MatchState,
  after: MatchState,
  setIndex: number,
): RepairEffects {
  const setBefore = before.sets[setIndex];
  const setAfter = after.sets[setIndex];
  if (setBefore === undefined || setAfter === undefined) {
    throw new RangeError(`No set at setIndex=${setIndex}`);
  }
  const conflictsBefore = findConflicts(before);
  const conflictsAfter = findConflicts(after);
  return {
    before,
    after,
    setBefore,
    setAfter,
    changesScore: !hasSameScore(setBefore.current, setAfter.current),
    changesSetResult:
      setBefore.winner !== setAfter.winner ||
      setBefore.status !== setAfter.status,
    newConflicts: subtractConflicts(conflictsAfter, conflictsBefore),
    resolvedConflictCount: subtractConflicts(conflictsBefore, conflictsAfter)
      .length,
  };
}

/** True when only `endedManually` keeps the match final. */
export function canResumeMatch({log}: MatchState): boolean {
  return (
    log.match.endedManually &&
    foldMatch({...log, match: {...log.match, endedManually: false}}).status ===
      'live'
  );
}
