import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import type {AnalyzedMatches} from 'operations/seasonReport';
import {ReportTabs} from 'scenes/reports/tabs';
import {UnreadableMatchesNotice} from 'scenes/shared/UnreadableMatchesNotice';
import type {SeasonRoster} from 'stats/report';

import {FilterForm} from './filter-form';
import {FinalMatchesContent} from './FinalMatchesContent';
import {Leaders} from './leaders';
import {useStyles} from './styles';
import {SeasonSummary} from './summary';
import {useSeasonReportViewModel} from './useSeasonReportViewModel';

function SeasonReportView({
  roster,
  matches,
  unreadableMatches,
}: AnalyzedMatches & {roster: SeasonRoster}): ReactElement {
  const styles = useStyles();
  const viewModel = useSeasonReportViewModel(roster, matches);
  const {report, filterSummary, isFilterFormOpen} = viewModel;
  const clearButton = filterSummary !== null && (
    <Button
      tone="outline"
      label={translate('seasonReport.filter.clear')}
      onPress={viewModel.onClearFilter}
    />
  );
  if (report.matches.length === 0) {
    const reason = matches.length === 0 ? 'empty' : 'noMatches';
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <UnreadableMatchesNotice matches={unreadableMatches} />
        <EmptyState
          title={translate(`seasonReport.${reason}.title`)}
          hint={translate(`seasonReport.${reason}.hint`)}>
          {clearButton}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      {isFilterFormOpen && (
        <FilterForm
          matches={matches}
          initialFilter={viewModel.filter}
          onApply={viewModel.onApplyFilter}
          onCancel={viewModel.onCloseFilterForm}
        />
      )}
      {/* Hidden rather than unmounted, so that the selected tab and sort order survive a filter change. */}
      <View style={isFilterFormOpen ? styles.hidden : styles.fill}>
        <ReportTabs
          report={report}
          header={
            <>
              <UnreadableMatchesNotice matches={unreadableMatches} />
              <SeasonSummary
                report={report}
                onOpenFilterForm={viewModel.onOpenFilterForm}
              />
              {filterSummary !== null && (
                <Notice message={filterSummary} action={clearButton} />
              )}
              <Leaders report={report} />
            </>
          }
        />
      </View>
    </>
  );
}

/** The content of the Season scene's Reports tab. It fills its parent and scrolls by itself. */
export function SeasonReports(roster: SeasonRoster): ReactElement {
  return (
    <FinalMatchesContent seasonId={roster.season.id}>
      {finalMatches => <SeasonReportView roster={roster} {...finalMatches} />}
    </FinalMatchesContent>
  );
}
