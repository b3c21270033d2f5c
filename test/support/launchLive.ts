import {fireEvent, screen} from '@testing-library/react-native';

import {pressButtons} from './matchForms';
import {startTestMatch, TEST_PLAYERS} from './matches';
import {createSeededRuntime} from './memoryRepository';
import {renderApp} from './renderApp';

export function pressByRole(role, ...names) {
  names.forEach(name => fireEvent.press(screen.getByRole(role, {name})));
}

/** Stores the recorder's match and launches the app, which resumes it on Live. */
export async function launchLive(
  recorder = startTestMatch(),
  repositoryOverrides = {},
  players = TEST_PLAYERS,
) {
  const {repository} = await createSeededRuntime({
    recorders: [recorder],
    players,
  });
  const services = renderApp({...repository, ...repositoryOverrides});
  await screen.findByTestId('score-us');
  const matchId = recorder.getState().log.match.id;
  const loadEvents = async () =>
    (await repository.loadMatchLog(matchId)).sets.at(-1).events;
  return {repository, services, loadEvents};
}

/** Presses `buttonNames` on Live and waits for the scene that shows `expectedText`. */
export async function openSceneFromLive(buttonNames, expectedText) {
  await pressButtons(...buttonNames);
  await screen.findByText(expectedText);
}
