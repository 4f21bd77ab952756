import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** For a component outside the navigator: true while a screen is pushed over the first one. */
export function useHasBackButton(): boolean {
  const navigation = useNavigation();
  const [hasBackButton, setHasBackButton] = useState(false);

  useEffect(
    () =>
      navigation.addListener('state', () =>
        setHasBackButton((navigation.getState()?.index ?? 0) > 0),
      ),
    [navigation],
  );
  return hasBackButton;
}
