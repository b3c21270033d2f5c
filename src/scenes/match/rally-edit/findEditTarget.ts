import type {Rally} from 'types/rally';
import type {MatchState, RallyEntry} from 'types/state';
import {createRally} from 'operations/actions/rallyActions';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';
import {isRallyEntry, locateEvent} from 'rules/selectors';
import type {RouteParams} from 'scenes/routes';
import type {IdGenerator} from 'services/system';

export interface EditTarget {
  position: LogPosition;
  rally: Rally;
  /** Null for a rally that is being inserted. */
  storedEntry: RallyEntry | null;
}

/** Null when the match has no such rally or set. */
export function findEditTarget(
  state: MatchState,
  params: RouteParams['rallyEdit'],
  ids: IdGenerator,
): EditTarget | null {
  if ('rallyId' in params) {
    const location = locateEvent(state, params.rallyId);
    return location && isRallyEntry(location.entry)
      ? {
          position: location,
          rally: location.entry.event,
          storedEntry: location.entry,
        }
      : null;
  }
  const set = state.sets[params.setIndex];
  if (set === undefined) {
    return null;
  }
  const position = {set, eventIndex: params.eventIndex};
  const rally = {
    ...createRally(ids.createId(), getSnapshotAt(position)),
    endingOnly: state.log.match.endingsOnly,
  };
  return {position, rally, storedEntry: null};
}
