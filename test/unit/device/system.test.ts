import '../../support/nativeModules';

import {NativeModules} from 'react-native';

// Hermes has no crypto global, and the polyfill checks for one on import.
delete global.crypto;
const {haptics, ids, wakeLock} = require('services/device/system');

const {RNGetRandomValues, RNHapticFeedback, ReactNativeKCKeepAwake} =
  NativeModules;

test('builds a version 4 UUID from native random bytes', () => {
  global.RN$Bridgeless = true;
  RNGetRandomValues.getRandomBase64.mockImplementation(byteCount =>
    Buffer.alloc(byteCount, 0x11).toString('base64'),
  );

  expect(ids.createId()).toBe('11111111-1111-4111-9111-111111111111');
});

test('a touch and an outcome use different haptic patterns', () => {
  haptics.confirmTap();
  haptics.confirmOutcome();

  expect(RNHapticFeedback.trigger.mock.calls.map(([type]) => type)).toEqual([
    'impactMedium',
    'notificationSuccess',
  ]);
});

test('the screen stays awake until the last holder releases the lock', () => {
  let isAwake = false;
  ReactNativeKCKeepAwake.activate.mockImplementation(() => (isAwake = true));
  ReactNativeKCKeepAwake.deactivate.mockImplementation(() => (isAwake = false));

  const states = ['acquire', 'acquire', 'release', 'release'].map(method => {
    wakeLock[method]();
    return isAwake;
  });

  expect(states).toEqual([true, true, true, false]);
});
