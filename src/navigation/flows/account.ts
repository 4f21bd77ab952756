import ChangeEmailScreen from '../../screens/account/ChangeEmailScreen';
import ChangePhoneScreen from '../../screens/account/ChangePhoneScreen';
import PrivacyScreen from '../../screens/account/PrivacyScreen';
import ProfileScreen from '../../screens/account/ProfileScreen';
import ChangePinScreen from '../../screens/security/ChangePinScreen';
import DevicesScreen from '../../screens/security/DevicesScreen';
import LockCodeScreen from '../../screens/security/LockCodeScreen';
import SecurityLogScreen from '../../screens/security/SecurityLogScreen';
import SecurityScreen from '../../screens/security/SecurityScreen';
import type { FlowScreens } from '../types';

export type AccountParams = {
  Profile: undefined;
  ChangeEmail: undefined;
  ChangePhone: undefined;
  Privacy: undefined;
  Security: undefined;
  ChangePin: undefined;
  Devices: undefined;
  SecurityLog: undefined;
  LockCode: undefined;
};

export const accountScreens: FlowScreens<AccountParams> = {
  Profile: ProfileScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePhone: ChangePhoneScreen,
  Privacy: PrivacyScreen,
  Security: SecurityScreen,
  ChangePin: ChangePinScreen,
  Devices: DevicesScreen,
  SecurityLog: SecurityLogScreen,
  LockCode: LockCodeScreen,
};
