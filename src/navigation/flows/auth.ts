import EnterPinScreen from '../../screens/auth/EnterPinScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import UnlockScreen from '../../screens/auth/UnlockScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import type { FlowScreens } from '../types';

export type SignInParams = {
  Welcome: undefined;
  SignIn: undefined;
};

export const signInScreens: FlowScreens<SignInParams> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
};

export type PinProofParams = {
  EnterPin: undefined;
};

export const pinProofScreens: FlowScreens<PinProofParams> = {
  EnterPin: EnterPinScreen,
};

export type UnlockParams = {
  Unlock: undefined;
};

export const unlockScreens: FlowScreens<UnlockParams> = {
  Unlock: UnlockScreen,
};
