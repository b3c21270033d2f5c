import {fireEvent, screen} from '@testing-library/react-native';

import {RULE_PRESETS} from 'rules/presets';

import {launchLive} from '../support/launchLive';
import {loadMatchStates, pressButtons} from '../support/matchForms';
import {
  getPlayerId,
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
} from '../support/matches';
import {playSets} from '../support/playSets';

test('a starter who was made inactive leaves a gap in the next set', async () => {
  const players = TEST_PLAYERS.map(player => ({
    ...player,
    active: player.number !== 12,
  }));
  await launchLive(playSets(startTestMatch(), 'us'), {}, players);
  await pressButtons('Next set');
  expect(
    await screen.findByLabelText('Zone 2, empty, selected'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start set 2'})).toBeDisabled();
});

test('the next set drops a libero whom the rules no longer allow', async () => {
  const recorder = startTestMatch({
    preset: 'usav',
    setup: {liberoIds: [3, 18].map(getPlayerId)},
  });
  recorder.dispatch({
    type: 'updateMatch',
    changes: {rules: RULE_PRESETS.standard},
  });
  const {repository} = await launchLive(playSets(recorder, 'us'));
  await pressButtons('Next set', 'Start set 2');
  const [{log}] = await loadMatchStates(repository);
  expect(log.sets[1].liberoIds).toEqual([getPlayerId(3)]);
});

test('a correction that removes a player with touches says so first', async () => {
  await launchLive(playEvents(startTestMatch(), 'opp 3 5 12 kill'));
  await pressButtons(
    'More',
    'Rally Log',
    /Starting line-up/,
    'Zone 2, 12 Ortiz',
  );
  fireEvent.press(screen.getByRole('checkbox', {name: '8 Whitfield'}));
  await pressButtons('Save');
  expect(
    screen.getByText(
      '1 rally has a touch by a player who would not be on court.',
    ),
  ).toBeOnTheScreen();
});
