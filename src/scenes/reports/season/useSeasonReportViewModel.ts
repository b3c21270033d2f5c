import {useMemo, useState} from 'react';

import {describeSeasonFilter} from 'formatting/seasonReport';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import {buildSeasonReport, type Report, type SeasonRoster} from 'stats/report';
import {
  EMPTY_SEASON_FILTER,
  filterMatches,
  type SeasonFilter,
} from 'stats/seasonFilter';

interface SeasonReportViewModel {
  report: Report;
  filter: SeasonFilter;
  /** Null when nothing is filtered. */
  filterSummary: string | null;
  isFilterFormOpen: boolean;
  onOpenFilterForm: () => void;
  onCloseFilterForm: () => void;
  onApplyFilter: (filter: SeasonFilter) => void;
  onClearFilter: () => void;
}

export function useSeasonReportViewModel(
  {season, players}: SeasonRoster,
  matches: readonly AnalyzedMatch[],
): SeasonReportViewModel {
  const [filter, setFilter] = useState(EMPTY_SEASON_FILTER);
  const [isFilterFormOpen, setIsFilterFormOpen] = useState(false);
  const report = useMemo(
    () => buildSeasonReport({season, players}, filterMatches(matches, filter)),
    [season, players, matches, filter],
  );
  const filterDescription = describeSeasonFilter(filter);
  const matchCount = translate('seasonReport.filter.matchCount', {
    filteredCount: report.matches.length,
    totalCount: matches.length,
  });
  return {
    report,
    filter,
    filterSummary:
      filterDescription === ''
        ? null
        : joinDetails([matchCount, filterDescription]),
    isFilterFormOpen,
    onOpenFilterForm: () => setIsFilterFormOpen(true),
    onCloseFilterForm: () => setIsFilterFormOpen(false),
    onApplyFilter: nextFilter => {
      setFilter(nextFilter);
      setIsFilterFormOpen(false);
    },
    onClearFilter: () => setFilter(EMPTY_SEASON_FILTER),
  };
}
