import type {ReactElement} from 'react';

import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {useServices} from 'context/services';
import type {ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';

import {
  buildRatingChartOption,
  getRatingChartHeight,
} from './ratingChartOption';

interface RatingPanelProps {
  skill: 'pass' | 'serve';
  /** Its first column is the average. */
  table: ReportTable;
}

export function RatingPanel({skill, table}: RatingPanelProps): ReactElement {
  const {ChartView} = useServices();
  // A spread of too few rated balls would mislead as their average would.
  const chartTable = {
    ...table,
    rows: table.rows.filter(({cells: [average]}) => average?.value !== null),
  };
  return (
    <Panel title={table.title}>
      {chartTable.rows.length > 0 ? (
        <ChartView
          option={buildRatingChartOption(chartTable)}
          height={getRatingChartHeight(chartTable)}
          accessibilityLabel={translate('reports.ratings.chart', {
            title: table.title,
          })}
        />
      ) : (
        <Notice message={translate(`reports.ratings.unrated.${skill}`)} />
      )}
      <StatTable
        table={table}
        hint={translate(`reports.hints.${skill}Ratings`)}
      />
    </Panel>
  );
}
