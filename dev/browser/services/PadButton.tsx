import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';

import type {PadButtonProps} from 'services/views';

function containsPointer(
  {left, right, top, bottom}: DOMRect,
  {x, y}: PointerEvent,
): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Returns the function that removes the listeners. */
function listenForPresses(
  element: HTMLElement,
  onPress: () => void,
): () => void {
  const listeners = new AbortController();
  const options = {signal: listeners.signal};
  element.addEventListener(
    'pointerdown',
    ({button, pointerId}) => {
      if (button === 0) {
        element.setPointerCapture(pointerId);
      }
    },
    options,
  );
  element.addEventListener(
    'pointerup',
    event => {
      if (
        element.hasPointerCapture(event.pointerId) &&
        containsPointer(element.getBoundingClientRect(), event)
      ) {
        onPress();
      }
    },
    options,
  );
  element.addEventListener(
    'click',
    ({detail}) => {
      // A click from a keyboard or a screen reader has a click count of 0.
      if (detail === 0) {
        onPress();
      }
    },
    options,
  );
  return () => listeners.abort();
}

/**
 * Like the native button, this takes several fingers at once and dims without a render (see page.css).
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
    const element = viewRef.current;
    element?.setAttribute('data-pad-button', '');
    return element ? listenForPresses(element, () => handlePress()) : undefined;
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
