import type {SetEvent} from 'types/events';
import type {Refusal} from 'types/refusal';
import type {LogPosition} from 'rules/logPosition';
import {getRepairEffects, type RepairEffects} from 'rules/repairEffects';

import type {RepairAction} from './actions/types';
import type {MatchRecorder} from './MatchRecorder';

/** What `actions` on the set at `setIndex` would do. Changes nothing. */
export function previewRepair(
  recorder: MatchRecorder,
  setIndex: number,
  actions: readonly RepairAction[],
): RepairEffects | Refusal {
  const result = recorder.preview(...actions);
  return typeof result === 'string'
    ? result
    : getRepairEffects(recorder.getState(), result, setIndex);
}

/** Replaces the set's event that has the same id, or else inserts `event` at the position. */
export function createSaveAction(
  {set, eventIndex}: LogPosition,
  event: SetEvent,
): RepairAction {
  return set.log.events.some(({id}) => id === event.id)
    ? {type: 'replaceEvent', event}
    : {type: 'insertEvent', setIndex: set.log.index, eventIndex, event};
}
