import type {ReactElement} from 'react';

import {OpenMetricContext} from 'components/MetricButton';
import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {
  buildOpponentAttackTable,
  buildOpponentErrorTable,
  buildOpponentServeTable,
  buildServeTargetTable,
} from 'formatting/tables/opponentTables';
import {listTableTotals} from 'formatting/tables/reportTable';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {FigureRow} from 'scenes/reports/tabs/parts/figure-row';
import {PanelRow} from 'scenes/reports/tabs/parts/panel-row';
import type {Report} from 'stats/report';

import {SkillPanel} from './SkillPanel';
import {useOpponentViewModel} from './useOpponentViewModel';

export function OpponentTab({report}: {report: Report}): ReactElement {
  const viewModel = useOpponentViewModel(report);
  const {opponentReport, comparisonTable, opponentKey} = viewModel;
  const hasSeveralOpponents = comparisonTable.rows.length > 1;
  const mixesOpponents = hasSeveralOpponents && opponentKey === undefined;
  const tableHint = translate(
    mixesOpponents
      ? 'reports.hints.chooseOpponent'
      : 'reports.hints.tagOpponent',
  );
  const errorTable = buildOpponentErrorTable(opponentReport);
  const targetTable = buildServeTargetTable(opponentReport);
  return (
    <OpenMetricContext value={viewModel.onOpenMetric}>
      {hasSeveralOpponents && (
        <ChipRow
          label={comparisonTable.title}
          options={[
            {
              value: undefined,
              label: translate('reports.filters.allOpponents'),
            },
            ...comparisonTable.rows.map(({key, label}) => ({
              value: key,
              label,
            })),
          ]}
          value={opponentKey}
          onSelect={viewModel.onSelectOpponent}
        />
      )}
      <PanelRow>
        <SkillPanel
          report={opponentReport}
          skill="attack"
          table={buildOpponentAttackTable(opponentReport)}
          tableHint={tableHint}
        />
        <SkillPanel
          report={opponentReport}
          skill="serve"
          table={buildOpponentServeTable(opponentReport)}
          tableHint={tableHint}
        />
      </PanelRow>
      <Panel title={errorTable.title}>
        <FigureRow totals={listTableTotals(errorTable)} labelField="name" />
      </Panel>
      <PanelRow>
        <Panel title={targetTable.title}>
          <StatTable
            table={targetTable}
            hint={translate('reports.hints.serveTargets')}
          />
        </Panel>
        {mixesOpponents && (
          <Panel title={comparisonTable.title}>
            <StatTable
              table={comparisonTable}
              hint={translate('reports.hints.opponentComparison')}
            />
          </Panel>
        )}
      </PanelRow>
    </OpenMetricContext>
  );
}
