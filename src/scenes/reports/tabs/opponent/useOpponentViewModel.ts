import {useMemo, useState} from 'react';

import {buildOpponentComparisonTable} from 'formatting/tables/opponentTables';
import type {ReportTable} from 'formatting/tables/reportTable';
import {useOpenMetric} from 'scenes/reports/tabs/useOpenMetric';
import type {Metric} from 'stats/metrics';
import {groupMatchesByOpponent} from 'stats/opponentGroups';
import {buildSeasonReport, type Report} from 'stats/report';

interface OpponentViewModel {
  /** The given report, narrowed to the selected opponent. */
  opponentReport: Report;
  comparisonTable: ReportTable;
  /** Undefined for all opponents. */
  opponentKey: string | undefined;
  onSelectOpponent: (opponentKey: string | undefined) => void;
  onOpenMetric: (metric: Metric) => void;
}

export function useOpponentViewModel(report: Report): OpponentViewModel {
  const [selectedKey, setSelectedKey] = useState<string>();
  const group = useMemo(
    () =>
      groupMatchesByOpponent(report.matches).find(
        ({key}) => key === selectedKey,
      ),
    [report, selectedKey],
  );
  const opponentReport = useMemo(
    () => (group ? buildSeasonReport(report, group.matches) : report),
    [report, group],
  );
  return {
    opponentReport,
    comparisonTable: useMemo(
      () => buildOpponentComparisonTable(report),
      [report],
    ),
    opponentKey: group?.key,
    onSelectOpponent: setSelectedKey,
    onOpenMetric: useOpenMetric(opponentReport),
  };
}
