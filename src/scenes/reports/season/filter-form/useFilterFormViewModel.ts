import {useState} from 'react';

import type {ChoiceOption} from 'components/ChoiceGroup';
import {
  formatScrimmageChoice,
  formatTournamentChoice,
} from 'formatting/seasonReport';
import {translate} from 'i18n';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import {
  filterMatches,
  listDistinctNames,
  type SeasonFilter,
} from 'stats/seasonFilter';

interface FilterFormViewModel {
  filter: SeasonFilter;
  /** The chosen dates, or else those of the first and last match. */
  startDate: string;
  endDate: string;
  dateError: string | undefined;
  opponentOptions: ChoiceOption<string | null>[];
  /** Empty for a season without tournaments. */
  tournamentOptions: ChoiceOption<string | null>[];
  scrimmageOptions: ChoiceOption<boolean | null>[];
  matchCount: number;
  onChange: (changes: Partial<SeasonFilter>) => void;
}

function listTournamentOptions(
  matches: readonly AnalyzedMatch[],
): ChoiceOption<string | null>[] {
  const names = listDistinctNames(matches, 'tournament');
  if (names.length === 0) {
    return [];
  }
  return [
    {value: null, label: translate('seasonReport.filter.allTournaments')},
    ...[...names, ''].map(value => ({
      value,
      label: formatTournamentChoice(value),
    })),
  ];
}

/** `matches` is ordered by date and not empty. */
export function useFilterFormViewModel(
  matches: readonly AnalyzedMatch[],
  initialFilter: SeasonFilter,
): FilterFormViewModel {
  const [filter, setFilter] = useState(initialFilter);
  const dates = matches.map(({state}) => state.log.match.date);
  const startDate = filter.startDate ?? dates[0] ?? '';
  const endDate = filter.endDate ?? dates.at(-1) ?? '';
  return {
    filter,
    startDate,
    endDate,
    dateError:
      endDate < startDate
        ? translate('seasonReport.filter.reversedDates')
        : undefined,
    opponentOptions: [
      {value: null, label: translate('seasonReport.filter.allOpponents')},
      ...listDistinctNames(matches, 'opponent').map(name => ({
        value: name,
        label: name,
      })),
    ],
    tournamentOptions: listTournamentOptions(matches),
    scrimmageOptions: [
      {value: null, label: translate('seasonReport.filter.withScrimmages')},
      ...[false, true].map(value => ({
        value,
        label: formatScrimmageChoice(value),
      })),
    ],
    matchCount: filterMatches(matches, filter).length,
    onChange: changes => setFilter(current => ({...current, ...changes})),
  };
}
