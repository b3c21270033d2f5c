import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {playToScore, startNextSet, startTestMatch} from './matches';
import {createSeededRuntime} from './memoryRepository';
import {renderApp} from './renderApp';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Launches the app and opens a tab of the test season. `seedOptions` go to `createSeededRuntime`. */
export async function openSeasonTab(tabName, seedOptions = {}) {
  const {repository} = await createSeededRuntime(seedOptions);
  const services = renderApp(repository);
  await pressButtons(/^Fall/);
  await pressControl('tab', tabName);
  return {repository, services};
}

/** A recorder whose match was won 25–20, 26–24 by the starting six. */
export function playWonMatch(match = {}) {
  const recorder = playToScore(startTestMatch({match}), 25, 20);
  return playToScore(startNextSet(recorder), 26, 24);
}
