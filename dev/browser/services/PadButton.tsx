import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';

import type {PadButtonProps} from 'services/views';

import {listenForPresses} from './padPresses';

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
  const handlePress = useEffectEvent(() => {
    if (!disabled) {
      onPress();
    }
  });
  useEffect(() => {
    const listeners = new AbortController();
    if (viewRef.current) {
      listenForPresses(viewRef.current, () => handlePress(), listeners.signal);
    }
    return () => listeners.abort();
  }, []);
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
