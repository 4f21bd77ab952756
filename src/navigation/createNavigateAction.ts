import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export type RouteTarget = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
    /** Goes back to the route if it is already in the stack. */
    pop?: boolean;
  };
}[keyof RootStackParamList];

/** For a route that is known only at run time: `navigate(name, params)` cannot type a union. */
export function createNavigateAction({
  name,
  params,
  pop,
}: RouteTarget): NavigationAction {
  return CommonActions.navigate(name, params, { pop });
}
