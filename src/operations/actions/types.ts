import type {BarePoint, ScoreAdjustment, SetEvent} from 'types/events';
import type {Match, MatchLog, TeamCounts} from 'types/match';
import type {Outcome, PassRating, Spot, Team, TouchKind} from 'types/rally';
import type {Refusal} from 'types/refusal';
import type {SetSetup} from 'types/set';
import type {TouchChanges} from 'rules/rally/annotations';
import type {Clock, IdGenerator} from 'services/system';

export interface ActionEnvironment {
  clock: Clock;
  ids: IdGenerator;
}

/** The new log, or the reason for refusing. */
export type ActionResult = MatchLog | Refusal;

export type MatchChanges = Partial<
  Omit<Match, 'id' | 'seasonId' | 'createdAt'>
>;

/** Opens, extends or ends the live set's rally. */
export type RallyAction =
  | {type: 'recordTouch'; playerId: string; override?: TouchKind}
  | {type: 'recordOutcome'; outcome: Outcome | 'replay'};

/** Adds detail to a touch. All but `annotateTouch` apply to the latest rally, open or finished. */
export type AnnotationAction =
  | {type: 'ratePass'; rating: PassRating | null}
  | {type: 'markSpot'; spot: Spot}
  | {type: 'toggleSentFree'}
  | {
      type: 'annotateTouch';
      rallyId: string;
      targetIndex: number;
      changes: TouchChanges;
    };

/** Adds an event other than a rally to the live set. */
export type CourtAction =
  | {type: 'substitutePlayer'; outId: string; inId: string; injury: boolean}
  | {type: 'recordTimeout'; team: Team}
  /** `replacedId` null takes the libero off; `alternateId` is a front-row player to be replaced too. */
  | {
      type: 'changeLibero';
      liberoId: string;
      replacedId: string | null;
      alternateId?: string;
    }
  | {type: 'fixRotation'; rotation: number; servingTeam: Team}
  | {type: 'awardPoint'; pointTo: Team; cause: BarePoint['cause']}
  | ({type: 'adjustScore'} & Omit<ScoreAdjustment, 'type' | 'id'>)
  | {type: 'endSet'; winner: Team | null};

export type LifecycleAction =
  | {type: 'startSet'; setup: SetSetup}
  /** Adds a set that was played but not recorded. `score` is null when only the winner is known. */
  | {type: 'skipSet'; setup: SetSetup; winner: Team; score: TeamCounts | null}
  | {type: 'startVideoClock'}
  | {type: 'updateMatch'; changes: MatchChanges};

/** Changes history in any set, also after the match. Inconsistent results are flagged, not refused. */
export type RepairAction =
  | {type: 'replaceEvent'; event: SetEvent}
  | {type: 'insertEvent'; setIndex: number; eventIndex: number; event: SetEvent}
  | {type: 'deleteEvent'; eventId: string}
  | {type: 'deleteLastSet'}
  | {type: 'correctSetSetup'; setIndex: number; setup: SetSetup}
  | {type: 'rerotateSet'; setIndex: number};

/** Times the rallies of the match, or of this rally's set, from where one rally starts in the video. */
export interface AlignVideoAction {
  type: 'alignVideo';
  rallyId: string;
  videoSeconds: number;
  scope: 'match' | 'set';
}

export type MatchAction =
  | RallyAction
  | AnnotationAction
  | CourtAction
  | LifecycleAction
  | RepairAction
  | AlignVideoAction;
