import type {ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {BOX_SCORE_GROUP_IDS} from 'stats/boxScoreColumns';
import type {Report} from 'stats/report';

import {PointSources} from './PointSources';
import {useBoxScoreViewModel} from './useBoxScoreViewModel';

export function BoxScoreTab({report}: {report: Report}): ReactElement {
  const viewModel = useBoxScoreViewModel(report);
  return (
    <>
      <Panel>
        <ChipRow
          label={translate('reports.columnGroups.label')}
          options={[undefined, ...BOX_SCORE_GROUP_IDS].map(value => ({
            value,
            label: translate(`reports.columnGroups.${value ?? 'summary'}`),
          }))}
          value={viewModel.groupId}
          onSelect={viewModel.onSelectGroup}
        />
        <StatTable
          table={viewModel.table}
          hint={translate('reports.hints.boxScore')}
          onRowPress={viewModel.onOpenPlayer}
        />
      </Panel>
      <PointSources report={report} />
    </>
  );
}
