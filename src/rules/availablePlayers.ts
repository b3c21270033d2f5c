import type {SetLog} from 'types/set';
import type {SetSnapshot} from 'types/state';

/** Leaves out a libero who came on for an injured player and is now in the line-up. */
export function listAvailableLiberoIds(
  snapshot: SetSnapshot,
  set: SetLog,
): string[] {
  return set.liberoIds.filter(liberoId => !snapshot.lineup.includes(liberoId));
}

/** Everyone who can touch the ball: the six in the line-up and the liberos. */
export function listAvailablePlayerIds(
  snapshot: SetSnapshot,
  set: SetLog,
): string[] {
  return [...snapshot.lineup, ...listAvailableLiberoIds(snapshot, set)];
}
