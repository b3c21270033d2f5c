import {useState, type ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import type {ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {SpotChart} from 'scenes/reports/tabs/parts/spot-chart';
import type {Report} from 'stats/report';
import type {SpotFilter} from 'stats/spots';

interface SkillPanelProps {
  report: Report;
  skill: SpotFilter['skill'];
  /** One row for each tagged number. */
  table: ReportTable;
  /** How to get a split, shown while `table` has none. */
  tableHint: string;
}

/** Where their attacks or serves land, and who sent them. */
export function SkillPanel({
  report,
  skill,
  table,
  tableHint,
}: SkillPanelProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string>();
  // The selected number may be missing from the set or opponent that was chosen afterwards.
  const playerKey = table.rows.find(({key}) => key === selectedKey)?.key;
  return (
    <Panel
      title={translate(`reports.court.titles.them.${skill}`)}
      hint={translate('reports.court.viewpoints.them')}>
      <SpotChart
        report={report}
        filter={{team: 'them', skill, playerKey}}
        mode="heatMap"
      />
      {table.rows.length > 0 && (
        <ChipRow
          label={table.title}
          options={[
            {value: undefined, label: translate('reports.filters.allPlayers')},
            ...table.rows.map(({key, label}) => ({value: key, label})),
          ]}
          value={playerKey}
          onSelect={setSelectedKey}
        />
      )}
      <StatTable
        table={table}
        hint={
          table.rows.length > 0
            ? translate('reports.hints.taggedOpponents')
            : tableHint
        }
      />
    </Panel>
  );
}
