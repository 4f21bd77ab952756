import IbanScreen from '../../screens/iban/IbanScreen';
import IdentityCheckScreen from '../../screens/identity/IdentityCheckScreen';
import IdentityScreen from '../../screens/identity/IdentityScreen';
import type { FlowScreens } from '../types';

export type IdentityParams = {
  Identity: undefined;
  IdentityCheck: undefined;
  Iban: undefined;
};

export const identityScreens: FlowScreens<IdentityParams> = {
  Identity: IdentityScreen,
  IdentityCheck: IdentityCheckScreen,
  Iban: IbanScreen,
};
