import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TEAMS} from 'types/rally';
import {MetricButton} from 'components/MetricButton';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {buildPointsTable} from 'formatting/tables/pointsTable';
import {listTableTotals, type ReportRow} from 'formatting/tables/reportTable';
import {translate} from 'i18n';
import {Bar} from 'scenes/reports/tabs/parts/bar';
import {FigureRow} from 'scenes/reports/tabs/parts/figure-row';
import type {Report} from 'stats/report';

import {useStyles} from './styles';

const TEAM_COLORS = {us: colors.green, them: colors.accentBright};

function CauseRow({
  row,
  maxCount,
}: {
  row: ReportRow;
  maxCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Text
        variant="label"
        tone="muted"
        align="center"
        style={styles.causeLabel}>
        {row.label}
      </Text>
      <View style={styles.teams}>
        {TEAMS.map((team, index) => {
          const cell = row.cells[index];
          return (
            cell && (
              <MetricButton
                key={team}
                label={`${translate(`reports.pointColumns.${team}.name`)}, ${row.label}`}
                cell={cell}
                style={[styles.side, team === 'them' && styles.rightSide]}>
                <Text
                  variant="heading"
                  align={team === 'them' ? 'right' : undefined}
                  style={styles.count}>
                  {cell.text}
                </Text>
                <Bar
                  fraction={(cell.value ?? 0) / maxCount}
                  color={TEAM_COLORS[team]}
                  growsLeftward={team === 'us'}
                />
              </MetricButton>
            )
          );
        })}
      </View>
    </View>
  );
}

export function PointSources({report}: {report: Report}): ReactElement {
  const table = buildPointsTable(report);
  const maxCount = Math.max(
    ...table.rows.flatMap(({cells}) => cells.map(({value}) => value ?? 0)),
  );
  return (
    <Panel
      title={table.title}
      hint={translate('reports.pointColumns.explanation')}>
      <FigureRow totals={listTableTotals(table)} labelField="name" />
      <View>
        {table.rows.map(row => (
          <CauseRow key={row.key} row={row} maxCount={maxCount} />
        ))}
      </View>
    </Panel>
  );
}
