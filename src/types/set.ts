import type {SetEvent} from './events';
import type {Team} from './rally';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** What the user chooses before a set starts. */
export interface SetSetup {
  /** Six player ids in serve order. An index into it is a "slot". */
  lineup: string[];
  /** 1–6. */
  startRotation: number;
  liberoIds: string[];
  /** The players whom the libero replaces whenever they are in the back row. */
  liberoForIds: string[];
  /** Every player treated as a setter in this set, bench included. */
  setterIds: string[];
  firstServer: Team;
  /** Our side at the start of the set. */
  ourSide: Side;
}

export interface SetLog extends SetSetup {
  id: string;
  matchId: string;
  /** Zero-based. */
  index: number;
  /** False for a set played before recording began: it has a result and no statistics. */
  recorded: boolean;
  events: SetEvent[];
}
