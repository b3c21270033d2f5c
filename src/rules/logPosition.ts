import type {SetSnapshot, SetState} from 'types/state';

import {findOpenRally} from './selectors';

/** The gap before `set.entries[eventIndex]`, or after the last entry. */
export interface LogPosition {
  set: SetState;
  eventIndex: number;
}

export function getSnapshotAt({set, eventIndex}: LogPosition): SetSnapshot {
  return set.entries[eventIndex]?.before ?? set.current;
}

/** The greatest `eventIndex` for an insertion: nothing follows an open rally or the end of a set. */
export function getLastInsertionIndex(set: SetState): number {
  const {events} = set.log;
  const isClosed =
    findOpenRally(set) !== null || events.at(-1)?.type === 'setEnd';
  return events.length - (isClosed ? 1 : 0);
}
