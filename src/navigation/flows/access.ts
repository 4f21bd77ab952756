import AccessHelpScreen from '../../screens/auth/AccessHelpScreen';
import RecoveryScreen from '../../screens/recovery/RecoveryScreen';
import ResetPinScreen from '../../screens/security/ResetPinScreen';
import type { FlowScreens } from '../types';

/** The routes for a holder who cannot give the PIN. They show none of the holder's data. */
export type AccessParams = {
  AccessHelp: undefined;
  ResetPin: undefined;
  Recovery: undefined;
};

export const accessScreens: FlowScreens<AccessParams> = {
  AccessHelp: AccessHelpScreen,
  ResetPin: ResetPinScreen,
  Recovery: RecoveryScreen,
};
