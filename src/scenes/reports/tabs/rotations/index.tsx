import type {ReactElement} from 'react';

import {listTableTotals} from 'formatting/tables/reportTable';
import {buildRotationTable} from 'formatting/tables/rotationTable';
import {FigureRow} from 'scenes/reports/tabs/parts/figure-row';
import {PanelRow} from 'scenes/reports/tabs/parts/panel-row';
import type {Report} from 'stats/report';

import {RotationPanel} from './RotationPanel';
import {ScoreFlowPanel} from './ScoreFlowPanel';

const HEADLINE_IDS = [
  'sideOutRate',
  'firstBallSideOutRate',
  'servePointRate',
] as const;

export function RotationsTab({report}: {report: Report}): ReactElement {
  return (
    <>
      <FigureRow
        totals={listTableTotals(
          buildRotationTable(report, 'rotations', HEADLINE_IDS),
        )}
        labelField="abbreviation"
      />
      <PanelRow>
        <RotationPanel report={report} />
        {report.scope !== 'season' && <ScoreFlowPanel report={report} />}
      </PanelRow>
    </>
  );
}
