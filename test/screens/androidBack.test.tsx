import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {launchLive} from '../support/launchLive';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';
import {playFinalMatch} from '../support/seasonMatches';

/** Newest first, the order in which Android calls them. */
let listeners = [];

const pressBackButton = () =>
  act(async () => listeners.some(listener => listener()));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });
});

test('on Live it asks before leaving', async () => {
  await launchLive();
  await pressBackButton();
  expect(screen.getByText('Leave this match?')).toBeOnTheScreen();
});

test('it closes an open dialog', async () => {
  await launchLive();
  fireEvent.press(screen.getByLabelText('More'));
  await screen.findByText('Rotation Fix');
  await pressBackButton();
  expect(screen.getByLabelText('Kill')).toBeOnTheScreen();
});

test('it closes the top scene, not a form left open below it', async () => {
  const {repository} = await createSeededRuntime({
    recorders: [playFinalMatch({})],
  });
  renderApp(repository);
  for (const text of ['Fall', 'Reports', 'Filter']) {
    fireEvent.press(await screen.findByText(text));
  }
  fireEvent.press(screen.getByLabelText('Edit season'));
  await screen.findByText('Season name');
  await pressBackButton();
  expect(screen.queryByText('Season name')).not.toBeOnTheScreen();
});
