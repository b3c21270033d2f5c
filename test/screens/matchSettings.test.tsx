import {fireEvent, screen} from '@testing-library/react-native';

import {fillField, loadMatchStates, pressButtons} from '../support/matchForms';
import {startTestMatch} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {playSets} from '../support/playSets';
import {renderApp} from '../support/renderApp';

/** Opens the settings of a match that we won 25–0, 25–0. */
async function openSettings() {
  const {repository} = await createSeededRuntime({
    recorders: [playSets(startTestMatch(), 'us', 'us')],
  });
  renderApp(repository);
  await pressButtons(/^Fall/, /^Settings for Eastside/);
  return repository;
}

async function saveAndReturn(buttonName) {
  await pressButtons(buttonName);
  await screen.findByText('New match');
}

async function loadSetStatuses(repository) {
  const [{sets}] = await loadMatchStates(repository);
  return sets.map(({status}) => status);
}

test('a rule is saved without a question', async () => {
  const repository = await openSettings();
  await fillField('Substitutions per set', '18');
  await saveAndReturn('Save');
  const [{log}] = await loadMatchStates(repository);
  expect(log.match.rules.substitutionLimit).toBe(18);
});

test('an invalid value is reported beside its field', async () => {
  await openSettings();
  await fillField('Cap', '20');
  await pressButtons('Save');
  expect(
    screen.getByText('The cap cannot be below the target.'),
  ).toBeOnTheScreen();
});

describe('a higher target', () => {
  let repository;

  beforeEach(async () => {
    repository = await openSettings();
    await fillField('Set target', '30');
    await pressButtons('Save');
  });

  test('keeps the finished sets', async () => {
    await saveAndReturn('Save changes');
    expect(await loadSetStatuses(repository)).toEqual(['final', 'final']);
  });

  test('reopens the last set when applied to finished sets', async () => {
    fireEvent.press(screen.getByLabelText('Apply to finished sets too'));
    expect(screen.getByText('Set 2 reopens at 25–0.')).toBeOnTheScreen();
    await saveAndReturn('Save changes');
    expect(await loadSetStatuses(repository)).toEqual(['final', 'live']);
  });

  test('is not stored when the question is canceled', async () => {
    await pressButtons('Cancel');
    const [{log}] = await loadMatchStates(repository);
    expect(log.match.format.regularSet.target).toBe(25);
  });
});

test('a canceled deletion keeps the match', async () => {
  const repository = await openSettings();
  await pressButtons('Delete match', 'Cancel');
  expect(await loadMatchStates(repository)).toHaveLength(1);
});

test('a deletion does not ask about unsaved edits', async () => {
  await openSettings();
  await fillField('Opponent', 'Riverton');
  await pressButtons('Delete match', 'Delete');
  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('a failed deletion is shown', async () => {
  const repository = await openSettings();
  jest.spyOn(repository, 'deleteMatch').mockRejectedValue(new Error('locked'));
  await pressButtons('Delete match', 'Delete');
  expect(await screen.findByText(/not deleted.*locked/)).toBeOnTheScreen();
});
