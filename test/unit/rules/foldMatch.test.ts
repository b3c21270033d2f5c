import {getLastSet, playEvents, startTestMatch} from '../../support/matches';

test('a new rally reuses the entries of the earlier ones', () => {
  const recorder = playEvents(startTestMatch(), '5 ace');
  const [firstEntry] = getLastSet(recorder).entries;

  playEvents(recorder, '5 ace');

  expect(getLastSet(recorder).entries[0]).toBe(firstEntry);
});
