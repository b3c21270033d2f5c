import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Panel} from 'components/Panel';
import {StatTable} from 'components/StatTable';
import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import {translate} from 'i18n';
import type {Report} from 'stats/report';

import {useStyles} from './styles';

interface ReportTabsProps {
  report: Report;
  /** Shown above the tabs, and scrolls with them. */
  header?: ReactNode;
}

/** The reports of a set, a match or a season. It fills its parent and scrolls by itself. */
export function ReportTabs({report, header}: ReportTabsProps): ReactElement {
  const styles = useStyles();
  const table = buildBoxScoreTable(report);
  return (
    <ScrollView contentContainerStyle={styles.stack}>
      {header}
      <Panel title={table.title}>
        <StatTable table={table} hint={translate('reports.hints.boxScore')} />
      </Panel>
    </ScrollView>
  );
}
