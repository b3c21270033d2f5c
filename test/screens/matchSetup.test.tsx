import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {RULE_PRESETS} from 'rules/presets';

import {
  fillField,
  loadMatchStates,
  pressButtons,
  selectChoice,
} from '../support/matchForms';
import {
  getPlayerId,
  startTestMatch,
  TEST_PLAYERS,
  TEST_SETUP,
} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {playSets} from '../support/playSets';
import {renderApp} from '../support/renderApp';

const STARTERS = [
  '5 Lund',
  '12 Ortiz',
  '9 Kim',
  '15 Adeyemi',
  '7 Novak',
  '21 Reyes',
];
const PLAYERS_WITHOUT_POSITIONS = TEST_PLAYERS.map(player => ({
  ...player,
  positions: [],
}));

async function openMatchSetup(seed = {}) {
  const {repository} = await createSeededRuntime(seed);
  renderApp(repository);
  await pressButtons(/^Fall/, 'New match');
  await screen.findByLabelText('Opponent');
  return repository;
}

function pressPlayers(...names) {
  const roster = within(screen.getByLabelText('Players'));
  names.forEach(name => fireEvent.press(roster.getByLabelText(name)));
}

async function fillMatchSetup(seed = {}) {
  const repository = await openMatchSetup(seed);
  await fillField('Opponent', 'Riverton');
  pressPlayers(...STARTERS);
  return repository;
}

async function startMatch() {
  await pressButtons('Start match');
  await screen.findByTestId('score-us');
}

test('Start match stores the match with its first set', async () => {
  const repository = await fillMatchSetup();
  await fillField('Date', '2026-10-06');
  await selectChoice('Our side, as you see it', 'Right');
  await startMatch();
  const [{log}] = await loadMatchStates(repository);
  expect(log).toMatchObject({
    match: {opponent: 'Riverton', date: '2026-10-06'},
    sets: [
      {
        lineup: TEST_SETUP.lineup,
        liberoIds: [getPlayerId(3)],
        ourSide: 'right',
      },
    ],
  });
});

test('a bounced tap on Start match stores one match', async () => {
  const repository = await fillMatchSetup();
  const button = screen.getByRole('button', {name: 'Start match'});
  fireEvent.press(button);
  await act(async () => fireEvent.press(button));
  await screen.findByTestId('score-us');
  expect(await loadMatchStates(repository)).toHaveLength(1);
});

test('a missing opponent is reported beside its field', async () => {
  await openMatchSetup();
  pressPlayers(...STARTERS);
  await pressButtons('Start match');
  expect(screen.getByText('Enter the opponent’s name.')).toBeOnTheScreen();
});

test('a failed save is shown and can be repeated', async () => {
  const repository = await fillMatchSetup();
  jest
    .spyOn(repository, 'saveMatch')
    .mockRejectedValueOnce(new Error('disk full'));
  await pressButtons('Start match');
  expect(await screen.findByText(/Not saved.*disk full/)).toBeOnTheScreen();
  await startMatch();
  expect(await loadMatchStates(repository)).toHaveLength(1);
});

test('going back with players placed asks first', async () => {
  await openMatchSetup();
  pressPlayers('5 Lund');
  await pressButtons('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a preset replaces every rule value', async () => {
  const repository = await fillMatchSetup();
  await pressButtons(/^More options/);
  await fillField('Timeouts per set', '1');
  await selectChoice('League rules', 'High school');
  expect(screen.getByLabelText('Substitutions per set')).toHaveDisplayValue(
    '18',
  );
  await startMatch();
  const [{log}] = await loadMatchStates(repository);
  expect(log.match.rules).toEqual(RULE_PRESETS.nfhs);
});

test('options from the last match are named while collapsed', async () => {
  const match = {scrimmage: true, endingsOnly: true};
  await openMatchSetup({
    recorders: [playSets(startTestMatch({match}), 'us', 'us')],
  });
  expect(
    screen.getByText('Standard rules · Home · Scrimmage · Endings only'),
  ).toBeOnTheScreen();
});

test('the last line-up is named beside Start match', async () => {
  await openMatchSetup({recorders: [playSets(startTestMatch(), 'us', 'us')]});
  expect(
    screen.getByText('We serve · Line-up 5, 12, 9, 15, 7, 21'),
  ).toBeOnTheScreen();
});

test('an earlier day’s tournament is one tap away', async () => {
  const match = {date: '2026-08-31', tournament: 'Harvest Cup'};
  await openMatchSetup({
    recorders: [playSets(startTestMatch({match}), 'us', 'us')],
  });
  await pressButtons(/^More options/);
  await selectChoice('Recent events', 'Harvest Cup');
  expect(screen.getByLabelText('Tournament')).toHaveDisplayValue('Harvest Cup');
});

describe('the court', () => {
  test('a second tap on a player takes them off', async () => {
    await openMatchSetup();
    pressPlayers('5 Lund', '12 Ortiz', '5 Lund');
    expect(screen.getByLabelText('Zone 1, empty, selected')).toBeOnTheScreen();
  });

  test('a bench player and then a zone replaces a starter', async () => {
    await fillMatchSetup();
    pressPlayers('8 Whitfield');
    await pressButtons('Zone 2, 12 Ortiz');
    expect(screen.getByLabelText('Zone 2, 8 Whitfield')).toBeOnTheScreen();
  });

  test('an empty zone can be filled out of order', async () => {
    await openMatchSetup();
    await pressButtons('Zone 4, empty');
    pressPlayers('15 Adeyemi');
    expect(screen.getByLabelText('Zone 4, 15 Adeyemi')).toBeOnTheScreen();
  });
});

describe('a roster without a setter', () => {
  test('is asked who sets', async () => {
    const repository = await fillMatchSetup({
      players: PLAYERS_WITHOUT_POSITIONS,
    });
    await selectChoice('Who sets?', '15 Adeyemi');
    await pressButtons('Start match');
    const [{log}] = await loadMatchStates(repository);
    expect(log.sets[0].setterIds).toEqual([getPlayerId(15)]);
  });

  test('can start without an answer', async () => {
    await fillMatchSetup({players: PLAYERS_WITHOUT_POSITIONS});
    expect(screen.getByRole('button', {name: 'Start match'})).toBeEnabled();
  });
});

test('a match of exactly two sets shows no deciding-set target', async () => {
  await openMatchSetup();
  await pressButtons(/^More options/);
  await selectChoice('Fixed number of sets', '2');
  expect(screen.queryByText('Deciding set: 15')).toBeNull();
});
