function containsPointer(element: HTMLElement, {x, y}: PointerEvent): boolean {
  const {left, right, top, bottom} = element.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Follows the first pointer on `element`, whatever other pointers do, until `signal` aborts. */
export function listenForPresses(
  element: HTMLElement,
  onPress: () => void,
  signal: AbortSignal,
): void {
  let activePointerId: number | null = null;
  function setActivePointer(pointerId: number | null): void {
    activePointerId = pointerId;
    element.dataset.padButton = pointerId === null ? 'idle' : 'pressed';
  }
  function addListener<Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ): void {
    element.addEventListener(type, listener, {signal});
  }

  setActivePointer(null);
  addListener('pointerdown', ({button, pointerId}) => {
    if (button === 0 && activePointerId === null) {
      element.setPointerCapture(pointerId);
      setActivePointer(pointerId);
    }
  });
  addListener('pointermove', event => {
    if (
      event.pointerId === activePointerId &&
      !containsPointer(element, event)
    ) {
      setActivePointer(null);
    }
  });
  addListener('pointercancel', () => setActivePointer(null));
  addListener('pointerup', ({pointerId}) => {
    if (pointerId === activePointerId) {
      setActivePointer(null);
      onPress();
    }
  });
  addListener('keydown', event => {
    if (event.repeat && event.key === 'Enter') {
      event.preventDefault();
    }
  });
  addListener('click', ({detail}) => {
    // A click from a keyboard or a screen reader has a click count of 0.
    if (detail === 0) {
      onPress();
    }
  });
}

/**
 * The browser otherwise recognizes each tap a second time, with a hit test for each
 * gesture event. This also stops a scroll that starts on `element`.
 */
export function disableBrowserGestures(
  element: HTMLElement,
  signal: AbortSignal,
): void {
  element.addEventListener('touchstart', event => event.preventDefault(), {
    signal,
  });
}
