import type {Conflict, MatchState} from 'types/state';

import {findConflicts} from './conflicts';

function getConflictKey({code, setIndex, eventId}: Conflict): string {
  return `${code}:${setIndex}:${eventId}`;
}

/** The conflicts that `after` has and `before` does not. */
export function findNewConflicts(
  before: MatchState,
  after: MatchState,
): Conflict[] {
  const existingKeys = new Set(findConflicts(before).map(getConflictKey));
  return findConflicts(after).filter(
    conflict => !existingKeys.has(getConflictKey(conflict)),
  );
}
