import type {SetEvent, Substitution} from './events';
import type {MatchLog, MatchStatus, SetScoring, TeamCounts} from './match';
import type {Rally, Team} from './rally';
import type {SetLog, Side} from './set';

/** A set's score and court between two events. */
export interface SetSnapshot {
  usScore: number;
  themScore: number;
  servingTeam: Team;
  rotation: number;
  /** The line-up after substitutions. It never holds a libero. */
  lineup: readonly string[];
  activeLiberoId: string | null;
  liberoForIds: readonly string[];
  /** The one slot from which a libero may serve, fixed by the first such serve. */
  liberoServingSlot: number | null;
  /** True while a libero is the latest server from `liberoServingSlot`. */
  liberoHoldsServe: boolean;
  substitutions: readonly Substitution[];
  timeoutCounts: TeamCounts;
  ourSide: Side;
  /** Rallies so far, open and void ones included; after a rally, its sequence number. */
  rallySeq: number;
}

/** An inconsistency that an edit left in history. It is flagged, never repaired silently. */
export type ConflictCode =
  | 'serveOrder'
  | 'afterSetEnd'
  | 'playerNotOnCourt'
  | 'invalidSubstitution'
  | 'setUnfinished'
  | 'afterMatchEnd';

export interface Conflict {
  code: ConflictCode;
  setIndex: number;
  /** Null when the conflict concerns the whole set. */
  eventId: string | null;
}

export interface LogEntry<Event extends SetEvent = SetEvent> {
  event: Event;
  before: SetSnapshot;
  after: SetSnapshot;
}

export type RallyEntry = LogEntry<Rally>;

export interface SetState {
  log: SetLog;
  scoring: SetScoring;
  /** One entry for each of `log.events`, at the same index. */
  entries: LogEntry[];
  current: SetSnapshot;
  status: 'live' | 'final';
  winner: Team | null;
}

export interface MatchState {
  log: MatchLog;
  sets: SetState[];
  setsWon: TeamCounts;
  status: MatchStatus;
}
