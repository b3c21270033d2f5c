import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {foldMatch} from 'rules/foldMatch';

import {createSeededRuntime} from './memoryRepository';
import {renderApp} from './renderApp';

export const getButton = name => screen.getByRole('button', {name});

export const getRallyRow = rallyNumber =>
  getButton(new RegExp(`^Rally ${rallyNumber} ·`));

export const getSetScore = () =>
  screen.getByTestId('log-set-score').props.children;

/** Each press also flushes the reads and writes that it starts. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name}));
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function selectChoice(groupLabel, name) {
  fireEvent.press(
    within(screen.getByLabelText(groupLabel)).getByRole('radio', {name}),
  );
}

/** Launches the app on the recorder's live match and returns a reader of the stored match. */
export async function launchLiveMatch(recorder) {
  const {repository} = await createSeededRuntime({recorders: [recorder]});
  renderApp(repository);
  await screen.findByLabelText('More');
  const matchId = recorder.getState().log.match.id;
  return async () => foldMatch(await repository.loadMatchLog(matchId));
}

export async function openRallyLog(recorder) {
  const loadState = await launchLiveMatch(recorder);
  await pressButtons('More', 'Rally Log');
  await screen.findByTestId('log-list');
  return loadState;
}

export async function openRally(rallyNumber) {
  fireEvent.press(getRallyRow(rallyNumber));
  await screen.findByText('Touches');
}
