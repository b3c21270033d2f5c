import ImageUp from 'lucide-react-native/icons/image-up';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {SegmentedControl} from 'components/SegmentedControl';
import {translate} from 'i18n';
import type {Report} from 'stats/report';
import {useTokens} from 'theme';

import {useStyles} from './styles';
import {TabContent} from './TabContent';
import {REPORT_TABS, useReportTabsViewModel} from './useReportTabsViewModel';

interface ReportTabsProps {
  /** Keep its identity stable, or every table is built again on each render. */
  report: Report;
  /** Shown above the tabs, and scrolls with them. */
  header?: ReactNode;
}

const TAB_BAR_INDEX = 1;
const SCROLL_EVENT_INTERVAL_MS = 100;

/** The reports of a set, a match or a season. It fills its parent and scrolls by itself. */
export function ReportTabs({report, header}: ReportTabsProps): ReactElement {
  const styles = useStyles();
  const {isTablet, isLandscape} = useTokens();
  const viewModel = useReportTabsViewModel();
  const pinsTabBar = isTablet || !isLandscape;
  return (
    <ScrollView
      ref={viewModel.scrollViewRef}
      stickyHeaderIndices={pinsTabBar ? [TAB_BAR_INDEX] : []}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={viewModel.onScroll}>
      <View onLayout={viewModel.onHeaderLayout} style={styles.header}>
        {header}
      </View>
      <View style={styles.tabBar}>
        <SegmentedControl
          options={REPORT_TABS.map(value => ({
            value,
            label: translate(`reports.tabs.${value}`),
          }))}
          value={viewModel.selectedTab}
          onChange={viewModel.onSelectTab}
        />
      </View>
      <View
        ref={viewModel.pictureRef}
        collapsable={false}
        style={styles.picture}>
        <TabContent tab={viewModel.renderedTab} report={report} />
      </View>
      {report.totals.rallyCount > 0 && (
        <View style={styles.footer}>
          {viewModel.shareFailure !== null && (
            <Notice tone="error" message={viewModel.shareFailure} />
          )}
          <Button
            tone="outline"
            icon={ImageUp}
            label={translate('reports.picture.share')}
            disabled={viewModel.isSharing}
            onPress={viewModel.onSharePicture}
            style={styles.shareButton}
          />
        </View>
      )}
    </ScrollView>
  );
}
