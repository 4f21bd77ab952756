import { useNavigation } from '@react-navigation/native';
import type { RouteTarget } from '../navigation/createNavigateAction';

/** Returns a function that tells whether `target` is on top of the stack at that moment. */
export function useIsRouteOpen(): (target: RouteTarget) => boolean {
  const navigation = useNavigation();

  return target => {
    const route = navigation.getState()?.routes.at(-1);
    return (
      route?.name === target.name &&
      JSON.stringify(route.params) === JSON.stringify(target.params)
    );
  };
}
