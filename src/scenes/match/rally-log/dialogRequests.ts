import type {SetEvent} from 'types/events';
import type {SetState} from 'types/state';
import type {LogPosition} from 'rules/logPosition';
import type {RepairProposal} from 'scenes/match/repair/RepairDialog';

/** The events that `EventDialog` has fields for. */
export type EditableEvent = Exclude<SetEvent, {type: 'rally' | 'liberoChange'}>;

export const INSERTABLE_TYPES = [
  'rally',
  'barePoint',
  'substitution',
  'timeout',
] as const;
export type InsertableType = (typeof INSERTABLE_TYPES)[number] | 'setEnd';

export type DialogRequest =
  | {type: 'review'}
  | {type: 'insertion'; position: LogPosition}
  | {type: 'event'; position: LogPosition; event: EditableEvent}
  | {type: 'setResult'; set: SetState}
  | {type: 'rerotate'; set: SetState}
  | {type: 'proposal'; proposal: RepairProposal};
