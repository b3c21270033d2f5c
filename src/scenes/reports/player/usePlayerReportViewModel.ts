import {useMemo} from 'react';

import type {Player, Position} from 'types/player';
import {useOpenMetric} from 'scenes/reports/tabs/useOpenMetric';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import type {BoxScoreGroupId} from 'stats/boxScoreColumns';
import type {KeyStatisticId} from 'stats/leaders';
import type {Metric} from 'stats/metrics';
import type {PlayerCounts} from 'stats/playerCounts';
import {listAppearances, type Appearance} from 'stats/playerSeason';
import {buildSeasonReport, type SeasonRoster} from 'stats/report';
import type {Totals} from 'stats/totals';

interface InitialSelection {
  statisticId: KeyStatisticId;
  groupId: BoxScoreGroupId;
}

interface PlayerReportViewModel {
  /** Undefined until the player has entered a final match. */
  seasonCounts: PlayerCounts | undefined;
  appearances: Appearance[];
  spots: Totals['spots'];
  initialSelection: InitialSelection;
  onOpenMetric: (metric: Metric) => void;
}

/** The trend and the table open on the main skill of the player's first position. */
const INITIAL_SELECTIONS: Record<Position, InitialSelection> = {
  S: {statisticId: 'assists', groupId: 'set'},
  OH: {statisticId: 'kills', groupId: 'attack'},
  MB: {statisticId: 'kills', groupId: 'attack'},
  OPP: {statisticId: 'kills', groupId: 'attack'},
  L: {statisticId: 'digs', groupId: 'pass'},
  DS: {statisticId: 'digs', groupId: 'pass'},
};

export function usePlayerReportViewModel(
  roster: SeasonRoster,
  player: Player,
  matches: AnalyzedMatch[],
): PlayerReportViewModel {
  const report = useMemo(
    () => buildSeasonReport(roster, matches),
    [roster, matches],
  );
  return {
    seasonCounts: report.totals.players[player.id],
    appearances: useMemo(
      () => listAppearances(matches, player.id),
      [matches, player.id],
    ),
    spots: report.totals.spots,
    initialSelection: INITIAL_SELECTIONS[player.positions[0] ?? 'OH'],
    onOpenMetric: useOpenMetric(report),
  };
}
