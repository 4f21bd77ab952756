import type { PersonalDetails } from '@orilla/contract/profile';
import CreatePinScreen from '../../screens/onboarding/CreatePinScreen';
import PersonalDetailsScreen from '../../screens/onboarding/PersonalDetailsScreen';
import VerifyPhoneScreen from '../../screens/onboarding/VerifyPhoneScreen';
import type { FlowScreens } from '../types';

export type OnboardingParams = {
  PersonalDetails: undefined;
  VerifyPhone: { details: PersonalDetails };
  CreatePin: { details: PersonalDetails };
};

export const onboardingScreens: FlowScreens<OnboardingParams> = {
  PersonalDetails: PersonalDetailsScreen,
  VerifyPhone: VerifyPhoneScreen,
  CreatePin: CreatePinScreen,
};
