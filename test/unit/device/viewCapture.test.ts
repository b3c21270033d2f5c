import {deviceFiles} from '../../support/nativeModules';

import {captureRef} from 'react-native-view-shot';

import {viewCapture} from 'services/device/viewCapture';

// The library needs a native view tag, which the test renderer lacks.
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const createView = height => ({
  measure: callback => callback(0, 0, 360, height),
});

beforeEach(() => {
  deviceFiles.set('/tmp/snapshot.png', Buffer.from('png'));
  captureRef.mockResolvedValue('/tmp/snapshot.png');
});

test.each([
  ['a path on iOS', '/tmp/snapshot.png'],
  ['a URI on Android', 'file:///tmp/snapshot.png'],
])('moves the capture, %s, into the cache', async (_description, result) => {
  captureRef.mockResolvedValue(result);

  const file = await viewCapture.captureView(createView(600), 'report.png');

  expect(file.uri).toBe('file:///cache/files/report.png');
  expect([...deviceFiles.keys()]).toEqual(['/cache/files/report.png']);
});

test.each([
  [600, false],
  [5000, true],
])('a height of %d sets useRenderInContext to %s', async (height, expected) => {
  await viewCapture.captureView(createView(height), 'report.png');

  expect(captureRef.mock.lastCall[1].useRenderInContext).toBe(expected);
});
