import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of the button's default action, unless it is null. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (onPress && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }
  }, [onPress]);
}
