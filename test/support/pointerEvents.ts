import {waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

function acceptsTaps(element) {
  return (
    element === null ||
    (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' &&
      acceptsTaps(element.parent))
  );
}

/** Live ignores taps briefly after a dialog opens or closes. Resolves to `element`. */
export async function waitUntilTappable(element) {
  if (!acceptsTaps(element)) {
    await waitFor(() => expect(acceptsTaps(element)).toBe(true));
  }
  return element;
}
