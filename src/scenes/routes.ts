import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {Metric} from 'stats/metrics';

export type SeasonTab = 'matches' | 'roster' | 'reports';

/** Params carry ids only; each scene loads what it shows. */
export type RouteParams = {
  home: undefined;
  seasonEdit: {seasonId?: string};
  season: {seasonId: string; tab?: SeasonTab};
  playerEdit: {seasonId: string; playerId?: string};
  rosterImport: {seasonId: string};
  backup: {seasonId?: string; matchId?: string};

  matchSetup: {seasonId: string};
  matchSettings: {matchId: string; section?: 'rules'};
  /** With `setIndex` it corrects that set's starting line-up; without, it starts the next set. */
  lineup: {matchId: string; setIndex?: number};

  live: {matchId: string};
  practice: undefined;
  substitution: {matchId: string};
  catchUp: {matchId: string};
  timeout: {matchId: string};

  rallyLog: {matchId: string; setIndex?: number};
  /** Edits `rallyId`, or inserts a new rally before `eventIndex`. */
  rallyEdit:
    | {matchId: string; rallyId: string}
    | {matchId: string; setIndex: number; eventIndex: number};

  reports: {matchId: string};
  playerReport: {seasonId: string; playerId: string};
  rallyList: {
    seasonId: string;
    matchIds: string[];
    setIndex?: number;
    metric: Metric;
  };

  /** One match, or the season's final matches, optionally narrowed to `matchIds`. */
  export: {seasonId: string; matchId?: string; matchIds?: string[]};
};

export type RouteName = keyof RouteParams;
export type SceneProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;
export type SceneNavigation = NativeStackNavigationProp<RouteParams>;
