import {memo, type ComponentType, type ReactElement} from 'react';
import {View} from 'react-native';

import {EmptyState} from 'components/EmptyState';
import {OpenMetricContext} from 'components/MetricButton';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {
  describeReportBasis,
  describeReportSubject,
  listRecordingGaps,
} from 'formatting/reportBasis';
import {translate} from 'i18n';
import type {Report} from 'stats/report';

import {BoxScoreTab} from './box-score';
import {ChartsTab} from './charts';
import {OpponentTab} from './opponent';
import {RatingsTab} from './ratings';
import {RotationsTab} from './rotations';
import {useOpenMetric} from './useOpenMetric';
import type {ReportTab} from './useReportTabsViewModel';

const TAB_COMPONENTS: Record<ReportTab, ComponentType<{report: Report}>> = {
  boxScore: BoxScoreTab,
  rotations: RotationsTab,
  ratings: RatingsTab,
  charts: ChartsTab,
  opponent: OpponentTab,
};

/** One tab, with the notes and the caption that a shared picture of it needs. */
export const TabContent = memo(function TabContentView({
  tab,
  report,
}: {
  tab: ReportTab;
  report: Report;
}): ReactElement {
  const Tab = TAB_COMPONENTS[tab];
  const recordingGaps = listRecordingGaps(report);
  const gapsNotice = recordingGaps.length > 0 && (
    <Notice message={recordingGaps.join(' ')} />
  );
  // A season collects gaps of every kind, and their notice would push the numbers off the screen.
  const isNoticeLast = report.scope === 'season';
  return (
    <OpenMetricContext value={useOpenMetric(report)}>
      {!isNoticeLast && gapsNotice}
      {report.totals.rallyCount === 0 ? (
        <EmptyState
          title={translate('reports.empty.title')}
          hint={translate(`reports.empty.${tab}`)}
        />
      ) : (
        <>
          <Tab report={report} />
          <View>
            <Text variant="label" align="center">
              {describeReportSubject(report)}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {describeReportBasis(report)}
            </Text>
          </View>
        </>
      )}
      {isNoticeLast && gapsNotice}
    </OpenMetricContext>
  );
});
