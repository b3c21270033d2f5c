import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button and gesture while the scene is focused and `onPress` is not null. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'android' || onPress === null) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (!navigation.isFocused()) {
          return false;
        }
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [navigation, onPress]);
}
