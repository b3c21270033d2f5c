import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button and gesture while `onPress` is not null. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onPress === null) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
