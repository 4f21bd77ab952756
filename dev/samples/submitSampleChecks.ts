import { authRoutes } from '@orilla/contract/auth';
import { kycRoutes } from '@orilla/contract/kyc';
import type { SandboxClient } from '../createSandboxClient';
import { drawSpecimens } from './drawSpecimens';

/** The second passport has expired, and the third shows another date of birth. */
const APPLICANTS = [
  {
    account: {
      email: 'camila@example.com',
      fullName: 'Camila Ejemplo',
      birthDate: '1997-11-02',
    },
    passport: { expiryDate: '2036-04-18' },
    location: { latitude: 41.39, longitude: 2.17 },
  },
  {
    account: {
      email: 'diego@example.com',
      fullName: 'Diego Muestra',
      birthDate: '1988-01-23',
      residenceCountry: 'DE',
      homeCountry: 'PE',
    },
    passport: { expiryDate: '2023-08-30' },
    location: { latitude: 52.52, longitude: 13.4 },
  },
  {
    account: {
      email: 'valentina@example.com',
      fullName: 'Valentina Prueba',
      birthDate: '2001-07-14',
    },
    passport: { expiryDate: '2035-02-09', birthDate: '1991-07-14' },
    location: { latitude: -34.6, longitude: -58.38 },
  },
];

/** Fills the console's identity queue. */
export async function submitSampleChecks(
  sandbox: SandboxClient,
): Promise<void> {
  for (const { account, passport, location } of APPLICANTS) {
    const holder = await sandbox.createHolder(account);
    await holder.request(kycRoutes.submitCheck, {
      body: { location, locationConsent: true },
      files: await drawSpecimens({ ...account, ...passport }),
    });
    await holder.request(authRoutes.signOut);
  }
}
