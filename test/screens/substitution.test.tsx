import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  launchLive,
  openSceneFromLive,
  pressByRole,
} from '../support/launchLive';
import {
  getPlayerId,
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
  TEST_SEASON,
} from '../support/matches';

async function openSubstitution({
  events = [],
  preset = 'standard',
  players = TEST_PLAYERS,
  repositoryOverrides = {},
} = {}) {
  const app = await launchLive(
    playEvents(startTestMatch({preset}), ...events),
    repositoryOverrides,
    players,
  );
  await openSceneFromLive(['Sub'], 'Who goes out?');
  return app;
}

function typeNewJersey(jersey) {
  pressByRole('button', 'Add player');
  fireEvent.changeText(screen.getByLabelText('Number'), jersey);
}

test('the header shows the substitutions and timeouts left', async () => {
  await openSubstitution({events: ['sub 12 8', 'timeout us']});

  expect(screen.getByText('14 subs left · 1 timeout left')).toBeOnTheScreen();
});

test('a picked pair is stored', async () => {
  const {loadEvents} = await openSubstitution();

  pressByRole('radio', '12 Ortiz', '8 Whitfield');
  pressByRole('button', 'Put 8 in for 12');

  await waitFor(async () =>
    expect(await loadEvents()).toMatchObject([
      {outId: getPlayerId(12), inId: getPlayerId(8), injury: false},
    ]),
  );
});

test('a refused pair names its rule and cannot be confirmed', async () => {
  await openSubstitution({events: ['sub 12 8']});

  pressByRole('radio', '8 Whitfield', '2 Raman');

  expect(screen.getByText(/^Fixed pairs:/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Put 2 in for 8'})).toBeDisabled();
});

test('a refused ready-made pair names its rule when tapped', async () => {
  await openSubstitution({preset: 'fivb', events: ['sub 12 8', 'sub 8 12']});

  pressByRole('button', '8 Whitfield in for 12 Ortiz');

  expect(screen.getByText(/^Out and back once:/)).toBeOnTheScreen();
});

test('an injury substitution is stored as one after its confirmation', async () => {
  const {loadEvents} = await openSubstitution();

  pressByRole('radio', '12 Ortiz', '3 Brandt');
  pressByRole('button', 'Injury sub', 'Replace injured player');

  await waitFor(async () =>
    expect(await loadEvents()).toMatchObject([
      {inId: getPlayerId(3), injury: true},
    ]),
  );
});

test('an empty bench says what to do', async () => {
  await launchLive(
    startTestMatch({setup: {liberoIds: []}}),
    {},
    TEST_PLAYERS.slice(0, 6),
  );

  await openSceneFromLive(['Sub'], 'Who goes out?');

  expect(screen.getByText(/^Nobody is on the bench/)).toBeOnTheScreen();
});

describe('choosing the libero to come in', () => {
  test('makes a libero change', async () => {
    const {loadEvents} = await openSubstitution();

    pressByRole('radio', '7 Novak', '3 Brandt');
    pressByRole('button', 'Libero 3 in for 7');

    await waitFor(async () =>
      expect(await loadEvents()).toMatchObject([
        {type: 'liberoChange', replacedId: getPlayerId(7)},
      ]),
    );
  });

  test('is refused for a front-row player', async () => {
    await openSubstitution();

    pressByRole('radio', '9 Kim', '3 Brandt');

    expect(screen.getByText(/back-row players only/)).toBeOnTheScreen();
  });
});

describe('adding a player', () => {
  test('selects the new player to come in', async () => {
    await openSubstitution();

    typeNewJersey('44');
    pressByRole('button', 'Add to bench');

    expect(await screen.findByRole('radio', {name: '44'})).toBeChecked();
  });

  test.each([
    ['07', 'Tess Novak already has number 7'],
    ['100', 'Enter a number from 0 to 99'],
  ])('refuses the number %s', async (jersey, expected) => {
    await openSubstitution();

    typeNewJersey(jersey);
    pressByRole('button', 'Add to bench');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("with an inactive player's number makes that player active", async () => {
    const players = TEST_PLAYERS.map(player => ({
      ...player,
      active: player.number !== 14,
    }));
    const {repository} = await openSubstitution({players});

    typeNewJersey('14');
    pressByRole('button', 'Make active');

    expect(await screen.findByRole('radio', {name: '14 Quinn'})).toBeChecked();
    expect(await repository.listPlayers(TEST_SEASON.id)).toHaveLength(
      TEST_PLAYERS.length,
    );
  });

  test('shows a failed save and keeps the number', async () => {
    const savePlayers = () => Promise.reject(new Error('disk full'));
    await openSubstitution({repositoryOverrides: {savePlayers}});

    typeNewJersey('44');
    pressByRole('button', 'Add to bench');

    expect(await screen.findByText(/disk full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('44');
  });

  test('keeps typed text when the dialog is dismissed', async () => {
    await openSubstitution();

    typeNewJersey('44');
    pressByRole('button', 'Cancel', 'Add player');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('44');
  });
});
