import {useMemo, useState} from 'react';

import {buildAppearanceTable} from 'formatting/tables/appearanceTable';
import type {ReportTable} from 'formatting/tables/reportTable';
import {BOX_SCORE_GROUPS, type BoxScoreGroupId} from 'stats/boxScoreColumns';
import type {PlayerCounts} from 'stats/playerCounts';
import type {Appearance} from 'stats/playerSeason';

export interface MatchTableProps {
  playerId: string;
  /** Oldest first. */
  appearances: readonly Appearance[];
  seasonCounts: PlayerCounts;
  initialGroupId: BoxScoreGroupId;
}

interface MatchTableViewModel {
  /** Newest match first. */
  table: ReportTable;
  groupId: BoxScoreGroupId;
  hasEarlierMatches: boolean;
  onSelectGroup: (groupId: BoxScoreGroupId) => void;
  onShowEarlierMatches: () => void;
}

/** `StatTable` renders every row at once, so a long season is shown a page at a time. */
const PAGE_SIZE = 30;

export function useMatchTableViewModel({
  playerId,
  appearances,
  seasonCounts,
  initialGroupId,
}: MatchTableProps): MatchTableViewModel {
  const [groupId, setGroupId] = useState(initialGroupId);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const table = useMemo(
    () =>
      buildAppearanceTable({
        playerId,
        appearances: appearances.slice(-rowCount).reverse(),
        seasonCounts,
        columnIds: [...BOX_SCORE_GROUPS[groupId], 'setsPlayed'],
      }),
    [playerId, appearances, seasonCounts, groupId, rowCount],
  );
  return {
    table,
    groupId,
    hasEarlierMatches: appearances.length > rowCount,
    onSelectGroup: setGroupId,
    onShowEarlierMatches: () => setRowCount(rowCount + PAGE_SIZE),
  };
}
