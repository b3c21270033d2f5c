import {
  EMPTY_SEASON_FILTER,
  filterMatches,
  listDistinctNames,
} from 'stats/seasonFilter';

import {analyzeFinalMatch, listOpponents} from '../../support/seasonMatches';

const MATCHES = [
  {opponent: 'Northgate', date: '2026-09-01', scrimmage: true},
  {opponent: 'Eastside', date: '2026-09-08'},
  {opponent: 'Lakeview', date: '2026-09-12', tournament: 'Harvest Cup'},
  {opponent: 'eastside ', date: '2026-09-13', tournament: 'harvest cup'},
].map(analyzeFinalMatch);

test.each([
  [{}, ['Northgate', 'Eastside', 'Lakeview', 'eastside ']],
  [{startDate: '2026-09-12'}, ['Lakeview', 'eastside ']],
  [{endDate: '2026-09-08'}, ['Northgate', 'Eastside']],
  [{opponent: 'Eastside'}, ['Eastside', 'eastside ']],
  [{tournament: 'Harvest Cup'}, ['Lakeview', 'eastside ']],
  [{tournament: ''}, ['Northgate', 'Eastside']],
  [{scrimmage: true}, ['Northgate']],
  [{scrimmage: false, tournament: ''}, ['Eastside']],
])('the filter %j selects %j', (filter, expectedOpponents) => {
  const matches = filterMatches(MATCHES, {...EMPTY_SEASON_FILTER, ...filter});
  expect(listOpponents(matches)).toEqual(expectedOpponents);
});

test('opponents are listed alphabetically, once for all spellings', () => {
  expect(listDistinctNames(MATCHES, 'opponent')).toEqual([
    'Eastside',
    'Lakeview',
    'Northgate',
  ]);
});

test('the empty tournament name is not listed', () => {
  expect(listDistinctNames(MATCHES, 'tournament')).toEqual(['Harvest Cup']);
});
