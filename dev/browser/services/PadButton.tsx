import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type Context,
  type ReactElement,
} from 'react';
import {ScrollView, View} from 'react-native';

import type {PadButtonProps} from 'services/views';

import {disableBrowserGestures, listenForPresses} from './padPresses';

/** Null outside a `ScrollView`. React Native's default typings omit it. */
const ScrollViewContext = (
  ScrollView as unknown as {Context: Context<object | null>}
).Context;

/**
 * Like the native button, this takes a tap while other pads are held, and dims without a render (see page.css).
 * Gesture Handler's browser button renders on every press and reads each ancestor's style on every pointer event.
 */
export function PadButton({
  accessibilityLabel,
  accessibilityHint,
  disabled,
  selected,
  onPress,
  style,
  children,
}: PadButtonProps): ReactElement {
  const viewRef = useRef<View & HTMLElement>(null);
  const isInScrollView = useContext(ScrollViewContext) !== null;
  const handlePress = useEffectEvent(() => {
    if (!disabled) {
      onPress();
    }
  });
  useEffect(() => {
    const listeners = new AbortController();
    if (viewRef.current) {
      listenForPresses(viewRef.current, () => handlePress(), listeners.signal);
      if (!isInScrollView) {
        disableBrowserGestures(viewRef.current, listeners.signal);
      }
    }
    return () => listeners.abort();
  }, [isInScrollView]);
  return (
    <View
      ref={viewRef}
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-disabled={disabled}
      aria-pressed={selected}
      style={style}>
      {children}
    </View>
  );
}
