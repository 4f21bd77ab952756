import type { Profile } from '@orilla/contract/profile';
import type { Selectable } from 'kysely';
import type { Database } from '../database/tables';
import type { ProfilesTable } from './tables';

export function toProfile(row: Selectable<ProfilesTable>): Profile {
  return {
    id: row.id,
    authUserId: row.id,
    email: row.email,
    fullName: row.fullName,
    birthDate: row.birthDate,
    residenceCountry: row.residenceCountry,
    homeCountry: row.homeCountry,
    phone: row.phone,
    // A number is stored only after its code has been verified.
    phoneVerified: true,
    kycStatus: row.kycStatus,
    kycRejectReason: row.kycRejectReason,
    displayCurrency: row.displayCurrency,
    locale: row.locale,
    locationConsent: row.locationConsentAt !== null,
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function getProfileRow(
  database: Database,
  profileId: string,
): Promise<Selectable<ProfilesTable>> {
  return database
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
}

export async function getProfile(
  database: Database,
  profileId: string,
): Promise<Profile> {
  return toProfile(await getProfileRow(database, profileId));
}
