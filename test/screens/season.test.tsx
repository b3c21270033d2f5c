import {screen} from '@testing-library/react-native';

import {TEST_PLAYERS} from '../support/matches';
import {
  createMemoryRepository,
  createSeededRuntime,
} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';
import {playFinalMatch} from '../support/seasonMatches';
import {
  fillField,
  openSeasonTab,
  playWonMatch,
  pressButtons,
  pressControl,
} from '../support/seasonScreens';

async function openNewSeasonForm() {
  const repository = await createMemoryRepository();
  renderApp(repository);
  await pressButtons('New season');
  return repository;
}

test('Home lists a season with its team and match count', async () => {
  const {repository} = await createSeededRuntime({recorders: [playWonMatch()]});
  renderApp(repository);
  expect(await screen.findByText('Falcons · 2026 · 1 match')).toBeVisible();
});

test('the match list shows a forfeited set as won, not as 0–0', async () => {
  const {repository} = await createSeededRuntime({
    recorders: [playFinalMatch()],
  });
  renderApp(repository);
  await pressControl('button', /^Fall/);
  expect(await screen.findByRole('button', {name: /1–0/})).toHaveTextContent(
    /1–0Won$/,
  );
});

describe('Season Edit', () => {
  test('requires a name', async () => {
    await openNewSeasonForm();
    await pressButtons('Save');
    expect(
      await screen.findByText('Enter a name for the season'),
    ).toBeVisible();
  });

  test('stores the chosen rule preset', async () => {
    const repository = await openNewSeasonForm();
    await fillField('Season name', 'Spring');
    await pressControl('radio', /High school/);
    await pressButtons('Save');
    await screen.findByText('No matches yet');
    expect(await repository.listSeasons()).toMatchObject([
      {name: 'Spring', rulePresetId: 'nfhs'},
    ]);
  });

  test('describes a preset by its rules', async () => {
    await openNewSeasonForm();
    expect(
      await screen.findByRole('radio', {name: /International/}),
    ).toHaveTextContent(/6 subs a set · out and back once · 2 liberos/);
  });

  test('keeps the input when the save fails', async () => {
    const repository = await openNewSeasonForm();
    jest
      .spyOn(repository, 'saveSeason')
      .mockRejectedValue(new Error('disk full'));
    await fillField('Season name', 'Spring');
    await pressButtons('Save');
    expect(await screen.findByText(/Not saved.*disk full/)).toBeVisible();
    expect(screen.getByLabelText('Season name')).toHaveDisplayValue('Spring');
  });

  test('asks before discarding input', async () => {
    await openNewSeasonForm();
    await fillField('Season name', 'Spring');
    await pressButtons('Back');
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('shows a new name on return to Season', async () => {
    await openSeasonTab('Matches');
    await pressButtons('Edit season');
    await fillField('Season name', 'Autumn');
    await pressButtons('Save');
    expect(await screen.findByRole('heading', {name: 'Autumn'})).toBeVisible();
  });

  test('says how many matches a deletion removes', async () => {
    await openSeasonTab('Matches', {
      recorders: [playWonMatch(), playWonMatch()],
    });
    await pressButtons('Edit season', 'Delete season');
    expect(await screen.findByText(/all 2 of its matches/)).toBeVisible();
  });

  test('returns to Home after a deletion', async () => {
    await openSeasonTab('Matches', {recorders: [playWonMatch()]});
    await pressButtons('Edit season', 'Delete season', 'Delete');
    expect(await screen.findByText('Create your first season')).toBeVisible();
  });
});

describe('the Matches tab', () => {
  test('shows a final match with its result, details and set scores', async () => {
    const recorder = playWonMatch({
      date: '2026-09-01',
      venue: 'away',
      tournament: 'Harvest Cup',
      scrimmage: true,
    });
    await openSeasonTab('Matches', {recorders: [recorder]});
    expect(await screen.findByRole('button', {name: /^Won/})).toHaveTextContent(
      [
        'Won',
        '2–0',
        'Eastside',
        'Tue, Sep 1, 2026 · Away',
        'Harvest Cup · Scrimmage',
        '25–20',
        '26–24',
      ].join(''),
    );
  });

  test('does not count inactive players toward a match', async () => {
    const players = TEST_PLAYERS.map((player, index) => ({
      ...player,
      active: index < 5,
    }));
    await openSeasonTab('Matches', {players});
    await pressButtons('New match');
    expect(await screen.findByText('Add at least 6 players')).toBeVisible();
  });
});
