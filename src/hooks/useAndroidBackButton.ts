import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, `onPress` replaces the back button's default of leaving it. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const navigation = useNavigation();

  const handlePress = useEffectEvent((): boolean => {
    if (!onPress || !navigation.isFocused()) {
      return false;
    }
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handlePress(),
      );
      return () => subscription.remove();
    }
  }, []);
}
