import type {Rally, Team} from './rally';

export interface Substitution {
  type: 'substitution';
  id: string;
  outId: string;
  inId: string;
  /** An injury substitution is exempt from the limit and the re-entry rule. */
  injury: boolean;
}

export interface Timeout {
  type: 'timeout';
  id: string;
  team: Team;
}

export interface LiberoChange {
  type: 'liberoChange';
  id: string;
  liberoId: string;
  /** The player the libero came in for at this moment, if any. */
  replacedId: string | null;
  /** The players the libero replaces from now on, in order of priority. */
  liberoForIds: string[];
}

export interface RotationFix {
  type: 'rotationFix';
  id: string;
  rotation: number;
  servingTeam: Team;
}

export const BARE_POINT_CAUSES = ['unrecorded', 'penalty'] as const;

/** Moves score, serve and rotation, and credits no player. */
export interface BarePoint {
  type: 'barePoint';
  id: string;
  pointTo: Team;
  cause: (typeof BARE_POINT_CAUSES)[number];
}

/** Sets absolute values, so rallies inserted before it are not scored twice. */
export interface ScoreAdjustment {
  type: 'scoreAdjustment';
  id: string;
  usScore: number;
  themScore: number;
  servingTeam: Team;
  rotation: number;
}

export interface SetEnd {
  type: 'setEnd';
  id: string;
  /** Null when the set counts for neither team. */
  winner: Team | null;
}

export type SetEvent =
  | Rally
  | Substitution
  | Timeout
  | LiberoChange
  | RotationFix
  | BarePoint
  | ScoreAdjustment
  | SetEnd;
