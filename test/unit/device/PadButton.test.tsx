import {fireEvent, render, screen} from '@testing-library/react-native';

import {PadButton} from 'services/device/PadButton';

function renderButton(props = {}) {
  const onPress = jest.fn();
  render(<PadButton accessibilityLabel="Kill" onPress={onPress} {...props} />);
  return {button: screen.getByLabelText('Kill'), onPress};
}

const pressNatively = button =>
  fireEvent(button, 'buttonPress', {nativeEvent: {}});

test('reports a press', () => {
  const {button, onPress} = renderButton();
  pressNatively(button);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press while disabled', () => {
  const {button, onPress} = renderButton({disabled: true});
  pressNatively(button);
  expect(onPress).not.toHaveBeenCalled();
});

test('does not exclude other buttons while pressed', () => {
  expect(renderButton().button).toHaveProp('exclusive', false);
});

test('tells a screen reader that it is selected', () => {
  expect(renderButton({selected: true}).button).toBeSelected();
});
