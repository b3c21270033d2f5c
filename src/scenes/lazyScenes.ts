import {createLazyScene} from './shared/createLazyScene';

export const BackupScene = createLazyScene(
  async () => (await import('./backup')).BackupScene,
);
export const ExportScene = createLazyScene(
  async () => (await import('./export')).ExportScene,
);
export const CatchUpScene = createLazyScene(
  async () => (await import('./match/catch-up')).CatchUpScene,
);
export const LineupScene = createLazyScene(
  async () => (await import('./match/lineup')).LineupScene,
);
export const PracticeScene = createLazyScene(
  async () => (await import('./match/practice')).PracticeScene,
);
export const RallyEditScene = createLazyScene(
  async () => (await import('./match/rally-edit')).RallyEditScene,
);
export const RallyLogScene = createLazyScene(
  async () => (await import('./match/rally-log')).RallyLogScene,
);
export const MatchSettingsScene = createLazyScene(
  async () => (await import('./match/settings')).MatchSettingsScene,
);
export const MatchSetupScene = createLazyScene(
  async () => (await import('./match/setup')).MatchSetupScene,
);
export const SubstitutionScene = createLazyScene(
  async () => (await import('./match/substitution')).SubstitutionScene,
);
export const TimeoutScene = createLazyScene(
  async () => (await import('./match/timeout')).TimeoutScene,
);
export const ReportsScene = createLazyScene(
  async () => (await import('./reports/match')).ReportsScene,
);
export const PlayerReportScene = createLazyScene(
  async () => (await import('./reports/player')).PlayerReportScene,
);
export const RallyListScene = createLazyScene(
  async () => (await import('./reports/rally-list')).RallyListScene,
);
export const SeasonEditScene = createLazyScene(
  async () => (await import('./season/edit')).SeasonEditScene,
);
export const SeasonScene = createLazyScene(
  async () => (await import('./season/overview')).SeasonScene,
);
export const PlayerEditScene = createLazyScene(
  async () => (await import('./season/player-edit')).PlayerEditScene,
);
export const RosterImportScene = createLazyScene(
  async () => (await import('./season/roster-import')).RosterImportScene,
);
