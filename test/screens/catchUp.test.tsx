import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  launchLive,
  openSceneFromLive,
  pressByRole,
} from '../support/launchLive';
import {playEvents, startTestMatch} from '../support/matches';

const INCREASE_US = 'Increase Falcons score';
const DECREASE_US = 'Decrease Falcons score';
const INCREASE_THEM = 'Increase Eastside score';

async function openCatchUp(...events) {
  const {loadEvents} = await launchLive(
    playEvents(startTestMatch(), ...events),
  );
  await openSceneFromLive(['More', 'Catch up'], 'Match the scoreboard');
  const expectStoredEvents = expected =>
    waitFor(async () => expect(await loadEvents()).toMatchObject(expected));
  return {expectStoredEvents};
}

const typeOurScore = text =>
  fireEvent.changeText(screen.getByLabelText('Falcons score'), text);

test('the server follows the added points in their order', async () => {
  await openCatchUp();

  pressByRole('button', INCREASE_THEM, INCREASE_US);

  expect(screen.getByText('12 Ortiz to serve')).toBeOnTheScreen();
});

test('removing an added point takes its rotation back', async () => {
  await openCatchUp();

  pressByRole('button', INCREASE_THEM, INCREASE_US, 'Decrease Eastside score');

  expect(screen.getByText('5 Lund to serve')).toBeOnTheScreen();
});

test('a selected rotation survives later points', async () => {
  const {expectStoredEvents} = await openCatchUp();

  pressByRole('radio', '4');
  pressByRole('button', INCREASE_THEM, INCREASE_US, 'Carry on at 1–1');

  await expectStoredEvents([
    {
      type: 'scoreAdjustment',
      usScore: 1,
      themScore: 1,
      servingTeam: 'us',
      rotation: 4,
    },
  ]);
});

test('a change of rotation alone keeps the open rally', async () => {
  const {expectStoredEvents} = await openCatchUp('opp 3');

  pressByRole('radio', '2');
  pressByRole('button', 'Carry on at 0–0');

  await expectStoredEvents([
    {type: 'rotationFix'},
    {type: 'rally', outcome: null, rotation: 2},
  ]);
});

test('a change of score warns that it voids the open rally', async () => {
  await openCatchUp('opp 3');

  pressByRole('button', INCREASE_US);

  expect(screen.getByText(/rally in progress will be void/)).toBeOnTheScreen();
});

test('a winning score says that it ends the set', async () => {
  await openCatchUp();

  typeOurScore('25');

  expect(
    screen.getByRole('button', {name: 'End the set at 25–0'}),
  ).toBeEnabled();
});

test.each([
  ['111', /would have ended before 111–1/],
  ['1.5', /from 0 to 199/],
  ['', /from 0 to 199/],
])(
  'the typed score "%s" is explained and cannot be confirmed',
  async (text, expected) => {
    await openCatchUp();
    pressByRole('button', INCREASE_THEM);

    typeOurScore(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Carry on/})).toBeDisabled();
  },
);

test('a lowered score says that the statistics stay', async () => {
  await openCatchUp('ace');

  pressByRole('button', DECREASE_US);

  expect(screen.getByText(/takes no statistic back/)).toBeOnTheScreen();
});

describe('after the last point of a set', () => {
  const WINNING_RALLIES = Array(25).fill('ace');

  test('a lower score reopens the set', async () => {
    await openCatchUp(...WINNING_RALLIES);

    pressByRole('button', DECREASE_US, 'Carry on at 24–0');

    await waitFor(() => expect(screen.getByLabelText('Kill')).toBeEnabled());
  });

  test("the loser's missed points are added", async () => {
    await openCatchUp(...WINNING_RALLIES);

    pressByRole('button', INCREASE_THEM, 'End the set at 25–1');

    expect(await screen.findByText('25–1')).toBeOnTheScreen();
  });
});

test('leaving with a changed score asks first', async () => {
  await openCatchUp();

  pressByRole('button', INCREASE_US, 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Point us', {type: 'barePoint', pointTo: 'us', cause: 'unrecorded'}],
  ['Point them', {type: 'barePoint', pointTo: 'them', cause: 'unrecorded'}],
  ['Penalty point to us', {type: 'barePoint', pointTo: 'us', cause: 'penalty'}],
  [
    'Penalty point to them',
    {type: 'barePoint', pointTo: 'them', cause: 'penalty'},
  ],
  ['Replay', {type: 'rally', outcome: 'replay'}],
])('%s is stored with one tap', async (name, expected) => {
  const {expectStoredEvents} = await openCatchUp();

  pressByRole('button', name);

  await expectStoredEvents([expected]);
});

test('the court shows a serving libero in place of the replaced player', async () => {
  await launchLive(playEvents(startTestMatch({preset: 'usav'}), '3 ace'));

  await openSceneFromLive(['More', 'Catch up'], '3 Brandt to serve');

  expect(screen.getByTestId('serve-picker-zone-1')).toHaveTextContent(
    '3serves',
  );
});
