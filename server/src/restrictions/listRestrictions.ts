import type { Page } from '@orilla/contract/common';
import type {
  Restriction,
  RestrictionQuery,
} from '@orilla/contract/staff/restrictions';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import { countRows } from '../overview/countRows';

export async function listRestrictions(
  { database, clock }: ServerContext,
  { profileId, state, ...pageQuery }: RestrictionQuery,
): Promise<Page<Restriction>> {
  const query = database
    .selectFrom('walletRestrictions as restriction')
    .leftJoin('profiles', 'profiles.id', 'restriction.profileId')
    .selectAll('restriction')
    .select('profiles.fullName as holderName')
    .where(({ and }) => and({ profileId }))
    .where('endedAt', state === 'open' ? 'is' : 'is not', null);
  const page = await selectPageById(query, 'restriction.id', pageQuery);
  return mapPage(page, row => ({
    ...row,
    isScheduled: !row.endedAt && row.startsAt > clock.now(),
    startsAt: row.startsAt.toISOString(),
    expectedEndAt: row.expectedEndAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
}

export function countOverdueMaintenance({
  database,
  clock,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database
      .selectFrom('walletRestrictions')
      .where('endedAt', 'is', null)
      .where('expectedEndAt', '<', clock.now()),
  );
}
