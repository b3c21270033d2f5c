import {useState, type ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {useServices} from 'context/services';
import {buildRotationTable} from 'formatting/tables/rotationTable';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import type {RotationMetric} from 'stats/metrics';
import type {Report} from 'stats/report';

import {buildRotationChartOption} from './rotationChartOption';

const GROUPINGS = ['rotations', 'setterZones'] as const;
/** The rates come first, because the chart already shows the points and their difference. */
const TABLE_COLUMN_IDS = [
  'sideOutRate',
  'firstBallSideOutRate',
  'servePointRate',
  'pointsWon',
  'pointsLost',
] as const;
const CHART_HEIGHT = 200;

export function RotationPanel({report}: {report: Report}): ReactElement {
  const {ChartView} = useServices();
  const [grouping, setGrouping] =
    useState<RotationMetric['source']>('rotations');
  const hasRallies = Object.keys(report.totals[grouping]).length > 0;
  return (
    <Panel>
      <ChipRow
        label={translate('reports.rotations.grouping')}
        options={GROUPINGS.map(value => ({
          value,
          label: translate(`reports.tables.${value}`),
        }))}
        value={grouping}
        onSelect={setGrouping}
      />
      {hasRallies ? (
        <>
          <ChartView
            option={buildRotationChartOption(
              buildRotationTable(report, grouping),
            )}
            height={CHART_HEIGHT}
            accessibilityLabel={translate('reports.rotations.chart')}
          />
          <StatTable
            table={buildRotationTable(report, grouping, TABLE_COLUMN_IDS)}
            hint={translate(`reports.hints.${grouping}`)}
          />
        </>
      ) : (
        <EmptyState
          title={translate('reports.rotations.noSetter.title')}
          hint={translate('reports.rotations.noSetter.hint')}
        />
      )}
    </Panel>
  );
}
