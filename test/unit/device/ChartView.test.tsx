import {fireEvent, render, screen} from '@testing-library/react-native';

import {ChartView} from 'services/device/ChartView';

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => ({
  WebView({ref, ...props}) {
    const {useImperativeHandle} = require('react');
    const {View} = require('react-native');
    useImperativeHandle(ref, () => ({postMessage: mockPostMessage}));
    return <View testID="web-view" {...props} />;
  },
}));

const buildOption = name => ({series: [{type: 'bar', name, data: [3]}]});
const buildChart = name => (
  <ChartView
    option={buildOption(name)}
    height={200}
    accessibilityLabel="Kills"
  />
);
const getWebView = () =>
  screen.getByTestId('web-view', {includeHiddenElements: true});
const getPostedOptions = () =>
  mockPostMessage.mock.calls.map(([json]) => JSON.parse(json));

beforeEach(() => {
  render(buildChart('Ortiz'));
  mockPostMessage.mockClear();
});

test('is one labeled image for a screen reader', () => {
  expect(screen.getByRole('image', {name: 'Kills'})).toBeOnTheScreen();
});

test('posts the option when the page has loaded', () => {
  fireEvent(getWebView(), 'load');

  expect(getPostedOptions()).toEqual([buildOption('Ortiz')]);
});

test('posts a changed option', () => {
  screen.rerender(buildChart('Chen'));

  expect(getPostedOptions()).toEqual([buildOption('Chen')]);
});

test('does not post an equal option again', () => {
  screen.rerender(buildChart('Ortiz'));

  expect(getPostedOptions()).toEqual([]);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'mounts a new WebView after %s',
  eventName => {
    const terminatedWebView = getWebView();

    fireEvent(terminatedWebView, eventName);

    expect(getWebView() === terminatedWebView).toBe(false);
  },
);
