import {useNavigation} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';

import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import type {ReportTable} from 'formatting/tables/reportTable';
import type {SceneNavigation} from 'scenes/routes';
import {
  BOX_SCORE_GROUPS,
  BOX_SCORE_SUMMARY_IDS,
  type BoxScoreGroupId,
} from 'stats/boxScoreColumns';
import type {Report} from 'stats/report';

interface BoxScoreViewModel {
  table: ReportTable;
  /** Undefined for the summary. */
  groupId: BoxScoreGroupId | undefined;
  onSelectGroup: (groupId: BoxScoreGroupId | undefined) => void;
  /** A player's page covers the season, so only a season report leads to it. */
  onOpenPlayer: ((playerId: string) => void) | undefined;
}

export function useBoxScoreViewModel(report: Report): BoxScoreViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const [groupId, setGroupId] = useState<BoxScoreGroupId>();
  const table = useMemo(
    () =>
      buildBoxScoreTable(
        report,
        groupId ? BOX_SCORE_GROUPS[groupId] : BOX_SCORE_SUMMARY_IDS,
      ),
    [report, groupId],
  );
  const seasonId = report.season.id;
  const onOpenPlayer = useCallback(
    (playerId: string) =>
      navigation.navigate('playerReport', {seasonId, playerId}),
    [navigation, seasonId],
  );
  return {
    table: useDeferredValue(table),
    groupId,
    onSelectGroup: setGroupId,
    onOpenPlayer: report.scope === 'season' ? onOpenPlayer : undefined,
  };
}
