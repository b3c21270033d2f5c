import {screen} from '@testing-library/react-native';

import {getPlayerId, TEST_PLAYERS, TEST_SEASON} from '../support/matches';
import {
  fillField,
  openSeasonTab,
  playWonMatch,
  pressButtons,
  pressControl,
} from '../support/seasonScreens';

test('a guest is added by number alone', async () => {
  await openSeasonTab('Roster', {players: []});
  await pressButtons('Add player');
  await fillField('Number', '00');
  await pressButtons('Save');
  expect(await screen.findByText('Number 00')).toBeVisible();
});

test('a number above 99 is refused', async () => {
  await openSeasonTab('Roster', {players: []});
  await pressButtons('Add player');
  await fillField('Number', '100');
  await pressButtons('Save');
  expect(await screen.findByText('Enter a number from 0 to 99')).toBeVisible();
});

test('the number of the player just added is refused', async () => {
  await openSeasonTab('Roster', {players: []});
  await pressButtons('Add player');
  await fillField('Number', '7');
  await pressButtons('Save and add another');
  await screen.findByText('1 on the roster');
  await fillField('Number', '07');
  await pressButtons('Save');
  expect(
    await screen.findByText('Another player already has number 7'),
  ).toBeVisible();
});

test('a failed save keeps the input', async () => {
  const {repository} = await openSeasonTab('Roster', {players: []});
  jest
    .spyOn(repository, 'savePlayers')
    .mockRejectedValue(new Error('disk full'));
  await pressButtons('Add player');
  await fillField('Number', '7');
  await pressButtons('Save and add another');
  expect(await screen.findByText(/Not saved.*disk full/)).toBeVisible();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('7');
});

test('a player keeps their id when their number changes', async () => {
  const {repository} = await openSeasonTab('Roster');
  await pressButtons(/Ines Lund/);
  await fillField('Number', '01');
  await pressButtons('Save');
  await screen.findByText('01');
  const [firstPlayer] = await repository.listPlayers(TEST_SEASON.id);
  expect(firstPlayer).toMatchObject({
    id: getPlayerId(5),
    number: 1,
    jersey: '01',
  });
});

test('a player whom no match names is deleted', async () => {
  await openSeasonTab('Roster', {recorders: [playWonMatch()]});
  await pressButtons(/Priya Raman/, 'Delete player', 'Delete');
  expect(await screen.findByText('11 players')).toBeVisible();
});

test('a canceled deletion keeps the player', async () => {
  const {repository} = await openSeasonTab('Roster');
  await pressButtons(/Priya Raman/, 'Delete player', 'Cancel');
  expect(await repository.listPlayers(TEST_SEASON.id)).toHaveLength(12);
});

test('a player whom a match names is made inactive instead of deleted', async () => {
  await openSeasonTab('Roster', {recorders: [playWonMatch()]});
  await pressButtons(/Ines Lund/, 'Delete player');
  expect(await screen.findByText('Ines Lund cannot be deleted')).toBeVisible();
  await pressButtons('Make inactive');
  expect(await screen.findByText('12 players · 1 inactive')).toBeVisible();
});

test('an inactive player can be made active again', async () => {
  const players = TEST_PLAYERS.slice(0, 6).map(player => ({
    ...player,
    active: player.number !== 5,
  }));
  await openSeasonTab('Roster', {players});
  await pressButtons(/Ines Lund/);
  await pressControl('switch', 'Active');
  await pressButtons('Save');
  expect(await screen.findByText('6 players')).toBeVisible();
});
