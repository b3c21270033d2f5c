import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {BOX_SCORE_GROUP_IDS} from 'stats/boxScoreColumns';

import {
  useMatchTableViewModel,
  type MatchTableProps,
} from './useMatchTableViewModel';

export function MatchTable(props: MatchTableProps): ReactElement {
  const viewModel = useMatchTableViewModel(props);
  const {table, hasEarlierMatches} = viewModel;
  const shownCount = translate('playerReport.table.shownCount', {
    shownCount: table.rows.length,
    totalCount: props.appearances.length,
  });
  return (
    <Panel
      title={table.title}
      hint={hasEarlierMatches ? shownCount : undefined}>
      <ChipRow
        label={translate('reports.columnGroups.label')}
        options={[undefined, ...BOX_SCORE_GROUP_IDS].map(value => ({
          value,
          label: translate(`reports.columnGroups.${value ?? 'summary'}`),
        }))}
        value={viewModel.groupId}
        onSelect={viewModel.onSelectGroup}
      />
      <StatTable table={table} hint={translate('reports.hints.boxScore')} />
      {hasEarlierMatches && (
        <Button
          tone="outline"
          label={translate('playerReport.table.showEarlier')}
          onPress={viewModel.onShowEarlierMatches}
        />
      )}
    </Panel>
  );
}
