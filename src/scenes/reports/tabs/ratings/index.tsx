import type {ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {colors} from 'configuration/colors';
import {
  buildAttackPhaseTable,
  buildPassRatingTable,
  buildServeRatingTable,
  buildSetDistributionTable,
  buildSideOutByPassTable,
} from 'formatting/tables/ratingTables';
import {listTableTotals} from 'formatting/tables/reportTable';
import {sortRows} from 'formatting/tables/sortRows';
import {translate} from 'i18n';
import {FigureRow} from 'scenes/reports/tabs/parts/figure-row';
import {PanelRow} from 'scenes/reports/tabs/parts/panel-row';
import type {Report} from 'stats/report';

import {PercentagePanel} from './PercentagePanel';
import {RatingPanel} from './RatingPanel';

export function RatingsTab({report}: {report: Report}): ReactElement {
  const passTable = buildPassRatingTable(report);
  const serveTable = buildServeRatingTable(report);
  const sideOutTable = buildSideOutByPassTable(report);
  const phaseTable = buildAttackPhaseTable(report);
  const setTable = buildSetDistributionTable(report);
  const averages = [passTable, serveTable].flatMap(table =>
    listTableTotals(table).slice(0, 1),
  );
  return (
    <>
      <FigureRow totals={averages} labelField="name" />
      <PanelRow>
        <>
          <RatingPanel skill="pass" table={passTable} />
          <PercentagePanel
            title={sideOutTable.title}
            hint={translate('reports.hints.sideOutsByPassRating')}
            rows={sideOutTable.rows}
            barColor={colors.green}
          />
        </>
        <RatingPanel skill="serve" table={serveTable} />
      </PanelRow>
      <PanelRow>
        <Panel title={phaseTable.title}>
          <StatTable
            table={phaseTable}
            hint={translate('reports.hints.attackPhases')}
          />
        </Panel>
        <PercentagePanel
          title={setTable.title}
          hint={translate(
            setTable.rows.length > 0
              ? 'reports.hints.setDistribution'
              : 'reports.ratings.noSets',
          )}
          rows={sortRows(setTable.rows, 0, 'descending')}
          barColor={colors.amber}
        />
      </PanelRow>
    </>
  );
}
