// react-native-gesture-handler sets `touch-action` on every view that it handles.
const GESTURE_VIEW_SELECTOR = '[style*="touch-action"], [data-pad-button]';

/**
 * A browser follows each touch with emulated mouse events and a focus change, which a phone does not.
 * A gesture handler has acted by then, so they only delay the paint or click whatever has just opened.
 */
export function preventMouseEmulationOnGestures(): void {
  window.addEventListener('touchend', event => {
    const {target, cancelable} = event;
    if (
      cancelable &&
      target instanceof Element &&
      target.closest(GESTURE_VIEW_SELECTOR)
    ) {
      event.preventDefault();
    }
  });
}
