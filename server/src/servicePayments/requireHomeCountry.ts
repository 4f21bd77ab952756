import { isBillCountry, type BillCountry } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../database/tables';

/** Returns the holder's home country, or throws if bills and top-ups are not offered there. */
export async function requireHomeCountry(
  database: Database,
  profileId: string,
): Promise<BillCountry> {
  const { homeCountry } = await database
    .selectFrom('profiles')
    .select('homeCountry')
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  if (!isBillCountry(homeCountry)) {
    throw new ApiError(
      'home_country_unsupported',
      'Bills and top-ups need the home country AR or PE',
    );
  }
  return homeCountry;
}
