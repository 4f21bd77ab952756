import { kycRoutes } from '@orilla/contract/kyc';
import { drawSpecimens } from '../../../dev/samples/drawSpecimens';
import type { Holder } from './createSandboxDriver';

export const PASSPORT = {
  fullName: 'Irene Prueba',
  birthDate: '1992-05-17',
  expiryDate: '2035-02-09',
};

/** Sends photos of `PASSPORT` from Barcelona through the API. */
export async function submitIdentityCheck(holder: Holder) {
  return holder.request(kycRoutes.submitCheck, {
    body: {
      location: { latitude: 41.39, longitude: 2.17 },
      locationConsent: true,
    },
    files: await drawSpecimens(PASSPORT),
  });
}
