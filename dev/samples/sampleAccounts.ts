import type { AccountRequest } from '../sandbox/accounts/contract';

interface SampleAccount extends AccountRequest {
  description: string;
}

export const SAMPLE_ACCOUNTS = {
  lucia: {
    email: 'lucia@example.com',
    fullName: 'Lucía Ejemplo',
    description: 'In Madrid, sends pesos home',
    birthDate: '1994-03-12',
    residenceCountry: 'ES',
    homeCountry: 'AR',
    phone: '+34600000001',
    kycStatus: 'approved',
    hasIban: true,
  },
  mateo: {
    email: 'mateo@example.com',
    fullName: 'Mateo Muestra',
    description: 'From Lima, paid in USDT',
    birthDate: '1990-09-27',
    residenceCountry: 'PT',
    homeCountry: 'PE',
    phone: '+351910000002',
    kycStatus: 'approved',
  },
  sofia: {
    email: 'sofia@example.com',
    fullName: 'Sofía Prueba',
    description: 'Student, not yet verified',
    birthDate: '2004-06-05',
    residenceCountry: 'IT',
    homeCountry: 'AR',
    phone: '+5491120000003',
    kycStatus: 'none',
  },
} satisfies Record<string, SampleAccount>;

export type SampleName = keyof typeof SAMPLE_ACCOUNTS;
