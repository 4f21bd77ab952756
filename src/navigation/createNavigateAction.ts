import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootStackParamList } from './types';

type RouteTarget = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** For a route that is known only at run time: `navigate(name, params)` cannot type a union. */
export function createNavigateAction({
  name,
  params,
}: RouteTarget): NavigationAction {
  return CommonActions.navigate(name, params);
}
