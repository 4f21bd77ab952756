import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { KycStatus } from '@orilla/contract/profile';
import type { Generated } from 'kysely';

export interface ProfilesTable {
  id: string;
  email: string;
  fullName: string;
  birthDate: string;
  residenceCountry: string;
  homeCountry: string;
  phone: string;
  kycStatus: Generated<KycStatus>;
  kycRejectReason: string | null;
  displayCurrency: Generated<Currency>;
  locale: Locale;
  locationConsentAt: Date | null;
  pinLockedUntil: Date | null;
  lockedAt: Date | null;
  deletionRequestedAt: Date | null;
  erasureDueAt: Date | null;
  erasedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    profiles: ProfilesTable;
  }
}
