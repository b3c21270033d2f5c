import {listSuggestions} from 'scenes/match/match-form/suggestions';

const NAMES = ['Westbrook', '', 'Eastside', 'WESTBROOK', 'Lakeview'];

test('each name is suggested once, in its first spelling', () => {
  expect(listSuggestions(NAMES, '')).toEqual([
    'Westbrook',
    'Eastside',
    'Lakeview',
  ]);
});

test('typed text narrows the suggestions in any letter case', () => {
  expect(listSuggestions(NAMES, ' ST')).toEqual(['Westbrook', 'Eastside']);
});

test('a chosen suggestion leaves the others listed', () => {
  expect(listSuggestions(NAMES, 'Eastside')).toHaveLength(3);
});
