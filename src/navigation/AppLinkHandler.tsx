import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useHasAccountAccess } from '../hooks/support/useHasAccountAccess';
import { createNavigateAction, type RouteTarget } from './createNavigateAction';
import { parseAppLink } from './parseAppLink';

/** Holds the latest `orilla://` link until the app is signed in and unlocked, then opens its screen. */
export default function AppLinkHandler(): null {
  const navigation = useNavigation();
  const hasAccountAccess = useHasAccountAccess();
  const [target, setTarget] = useState<RouteTarget>();

  useEffect(() => {
    void Linking.getInitialURL().then(
      url => url && setTarget(parseAppLink(url)),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setTarget(parseAppLink(url)),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (target && hasAccountAccess) {
      navigation.dispatch(createNavigateAction(target));
      setTarget(undefined);
    }
  }, [navigation, target, hasAccountAccess]);

  return null;
}
