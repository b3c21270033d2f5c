import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {foldMatch} from 'rules/foldMatch';

import {TEST_SEASON} from './matches';

export async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', {name});
    await act(async () => fireEvent.press(button));
  }
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function selectChoice(groupLabel, text) {
  const group = await screen.findByLabelText(groupLabel);
  await act(async () => fireEvent.press(within(group).getByText(text)));
}

/** The test season's stored matches, newest first. */
export async function loadMatchStates(repository) {
  const matches = await repository.listMatches(TEST_SEASON.id);
  return Promise.all(
    matches.map(async ({id}) => foldMatch(await repository.loadMatchLog(id))),
  );
}
