import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

/**
 * Consumes taps on everything below it. Without a gesture of its own, Gesture Handler
 * on Android would pass them through a transparent view to the pads.
 */
export function TapBlocker(): ReactElement {
  const tapGesture = useTapGesture({});
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        testID="tap-blocker"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
