import {buildSeasonRecord} from 'stats/seasonRecord';

import {analyzeFinalMatch} from '../../support/seasonMatches';

test('the record counts wins, losses, draws, sets and scrimmages', () => {
  const matches = [
    {setWinners: ['us', 'them', 'us']},
    {setWinners: ['us', 'us'], scrimmage: true},
    {setWinners: ['them', 'them']},
    {setWinners: ['us', 'them']},
  ].map(analyzeFinalMatch);
  expect(buildSeasonRecord(matches)).toEqual({
    results: {win: 2, loss: 1, draw: 1},
    setsWon: {us: 5, them: 4},
    scrimmageCount: 1,
  });
});
