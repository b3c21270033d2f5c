import {setPlatform} from '../../support/nativeModules';

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';

import {DatePicker} from 'services/device/DatePicker';

const LOCAL_MIDNIGHT = new Date(2026, 8, 15);
const LATE_EVENING = new Date(2026, 9, 3, 23, 30);
const onChange = jest.fn();

function renderPicker() {
  render(
    <DatePicker
      value="2026-09-15"
      onChange={onChange}
      accessibilityLabel="Date"
    />,
  );
  return screen.getByLabelText('Date');
}

describe('on iOS', () => {
  test('shows the value as a local date', () => {
    expect(renderPicker()).toHaveProp('date', LOCAL_MIDNIGHT.getTime());
  });

  test('reports the selected local date', () => {
    fireEvent(renderPicker(), 'change', {
      nativeEvent: {timestamp: LATE_EVENING.getTime()},
    });

    expect(onChange).toHaveBeenCalledWith('2026-10-03');
  });
});

describe('on Android', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();

  beforeEach(() => {
    setPlatform('android');
  });

  test('shows the value in a field', () => {
    expect(renderPicker()).toHaveTextContent('Tue, Sep 15, 2026');
  });

  test('opens the dialog at the current value', () => {
    fireEvent.press(renderPicker());

    expect(openDialog).toHaveBeenCalledWith(
      expect.objectContaining({mode: 'date', value: LOCAL_MIDNIGHT}),
    );
  });

  test('reports the selected local date', () => {
    fireEvent.press(renderPicker());
    const [{onValueChange}] = openDialog.mock.lastCall;

    onValueChange({}, LATE_EVENING);

    expect(onChange).toHaveBeenCalledWith('2026-10-03');
  });
});
