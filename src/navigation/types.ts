import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { HolderParams } from './flows';
import type { AccessParams } from './flows/access';
import type { PinProofParams, SignInParams, UnlockParams } from './flows/auth';
import type { OnboardingParams } from './flows/onboarding';
import type { TabParamList } from './tabs';

/** Every route of the app, with its params. */
export type RootStackParamList = SignInParams &
  PinProofParams &
  UnlockParams &
  AccessParams &
  OnboardingParams &
  HolderParams & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
  };

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** The component for each route in a flow's `Params`. */
export type FlowScreens<Params> = {
  [Name in keyof Params & keyof RootStackParamList]: ComponentType<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
