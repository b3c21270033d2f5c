import {memo, useRef, type ReactElement, type RefObject} from 'react';
import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

import type {Spot} from 'types/rally';

import {useStyles} from './styles';

/** `point` is in fractions of the layer. */
export type TapHandler = (point: Spot) => void;

/** Fills its parent. The handler comes in a ref because each render reconfigures the native gesture. */
export const TapLayer = memo(function TapLayerView({
  handlerRef,
}: {
  handlerRef: RefObject<TapHandler | null>;
}): ReactElement {
  const styles = useStyles();
  const size = useRef({width: 1, height: 1});
  const tapGesture = useTapGesture({
    testID: 'landing-tap',
    onActivate: ({x, y}) =>
      handlerRef.current?.({
        x: x / size.current.width,
        y: y / size.current.height,
      }),
  });
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        testID="landing-court"
        collapsable={false}
        onLayout={({nativeEvent}) => {
          size.current = nativeEvent.layout;
        }}
        style={styles.tapLayer}
      />
    </GestureDetector>
  );
});
