import {screen} from '@testing-library/react-native';

import {TEST_PLAYERS, TEST_SEASON} from '../support/matches';
import {
  fillField,
  openSeasonTab,
  pressButtons,
  pressControl,
} from '../support/seasonScreens';

const PASTE_LABEL = 'Players, one on each line';

async function openImport() {
  const app = await openSeasonTab('Roster', {players: []});
  await pressButtons('Import');
  return app;
}

async function previewText(text) {
  await fillField(PASTE_LABEL, text);
  await pressButtons('Preview');
}

async function pickFile(services, file) {
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressControl('tab', 'CSV file');
  await pressButtons('Choose a file');
}

test('a flagged row is skipped and the others are stored', async () => {
  const {repository} = await openImport();
  await previewText('12 Ana Ortiz\n12 Jo Kim');
  expect(screen.getByText('Ana Ortiz already has number 12')).toBeVisible();
  await pressButtons('Add 1 player');
  await screen.findByText(/^1 player/);
  expect(await repository.listPlayers(TEST_SEASON.id)).toMatchObject([
    {name: 'Ana Ortiz'},
  ]);
});

test('an unchecked player is not stored', async () => {
  const {repository} = await openImport();
  await previewText('12 Ana Ortiz\n9 Jo Kim');
  await pressControl('checkbox', /Ana Ortiz/);
  await pressButtons('Add 1 player');
  await screen.findByText(/^1 player/);
  expect(await repository.listPlayers(TEST_SEASON.id)).toMatchObject([
    {name: 'Jo Kim'},
  ]);
});

test('Back from the preview keeps the pasted text', async () => {
  await openImport();
  await previewText('12 Ana Ortiz');
  await pressButtons('Back');
  expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('12 Ana Ortiz');
});

test('a failed save keeps the preview', async () => {
  const {repository} = await openImport();
  jest
    .spyOn(repository, 'savePlayers')
    .mockRejectedValue(new Error('disk full'));
  await previewText('12 Ana Ortiz');
  await pressButtons('Add 1 player');
  expect(await screen.findByText(/Not saved.*disk full/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add 1 player'})).toBeEnabled();
});

test('a refused file shows its cause', async () => {
  const {services} = await openImport();
  await pickFile(services, {fileName: 'roster.xlsx', byteCount: 9000});
  expect(await screen.findByText(/spreadsheet workbook/)).toBeVisible();
});

test('an unreadable file shows its cause', async () => {
  const {services} = await openImport();
  await pickFile(services, {
    fileName: 'roster.csv',
    byteCount: 90,
    readText: () => Promise.reject(new Error('permission denied')),
  });
  expect(
    await screen.findByText(/could not be read.*permission denied/),
  ).toBeVisible();
});

test('players copied from another season also stay in that season', async () => {
  const {repository} = await openImport();
  await repository.saveSeason({...TEST_SEASON, id: 'spring', name: 'Spring'});
  await repository.savePlayers(
    TEST_PLAYERS.map(player => ({...player, seasonId: 'spring'})),
  );
  await pressControl('tab', 'Another season');
  await pressButtons(/^Spring/, 'Add 12 players');
  expect(await screen.findByText('12 players')).toBeVisible();
  expect(await repository.listPlayers('spring')).toHaveLength(12);
});
