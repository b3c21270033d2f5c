import {NavigationContainer} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {BounceGuard} from 'components/BounceGuard';
import {Dialog} from 'components/Dialog';
import {ThemeProvider} from 'theme';

function Providers({children}) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <BounceGuard>
          <NavigationContainer>{children}</NavigationContainer>
        </BounceGuard>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const createDialog = title => (
  <Dialog key={title} title={title} onDismiss={() => {}} />
);
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));
const areTapsBlocked = () =>
  screen.queryByTestId('tap-blocker', {includeHiddenElements: true}) !== null;

beforeEach(() => {
  jest.useFakeTimers();
  render(createDialog('First'), {wrapper: Providers});
});

test('blocks taps 249 ms after a dialog opens', () => {
  advanceTime(249);
  expect(areTapsBlocked()).toBe(true);
});

test('accepts taps 250 ms after a dialog opens', () => {
  advanceTime(250);
  expect(areTapsBlocked()).toBe(false);
});

test('blocks taps when a dialog closes', () => {
  advanceTime(250);
  screen.rerender(<></>);
  expect(areTapsBlocked()).toBe(true);
});

test('restarts the timeout when another dialog opens', () => {
  advanceTime(200);
  screen.rerender(createDialog('Second'));
  advanceTime(249);
  expect(areTapsBlocked()).toBe(true);
});

test('does not block taps when an open dialog renders again', () => {
  advanceTime(250);
  screen.rerender(createDialog('First'));
  expect(areTapsBlocked()).toBe(false);
});
