import {useMemo, useState} from 'react';

import {buildAppearanceTable} from 'formatting/tables/appearanceTable';
import type {ReportTable} from 'formatting/tables/reportTable';
import {
  BOX_SCORE_SUMMARY_IDS,
  BOX_SCORE_GROUPS,
  type BoxScoreGroupId,
} from 'stats/boxScoreColumns';
import type {PlayerCounts} from 'stats/playerCounts';
import type {Appearance} from 'stats/playerSeason';
import {useTokens} from 'theme';

export interface MatchTableProps {
  playerId: string;
  /** Oldest first. */
  appearances: readonly Appearance[];
  seasonCounts: PlayerCounts;
  /** Applies to phones; a tablet has room for the summary. */
  initialGroupId: BoxScoreGroupId;
}

interface MatchTableViewModel {
  /** Newest match first. */
  table: ReportTable;
  /** Undefined for the summary. */
  groupId: BoxScoreGroupId | undefined;
  hasEarlierMatches: boolean;
  onSelectGroup: (groupId: BoxScoreGroupId | undefined) => void;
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
  const {isTablet} = useTokens();
  const [groupId, setGroupId] = useState<BoxScoreGroupId | undefined>(
    isTablet ? undefined : initialGroupId,
  );
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const table = useMemo(
    () =>
      buildAppearanceTable({
        playerId,
        appearances: appearances.slice(-rowCount).reverse(),
        seasonCounts,
        columnIds: groupId ? BOX_SCORE_GROUPS[groupId] : BOX_SCORE_SUMMARY_IDS,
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
