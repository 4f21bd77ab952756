import { idSchema } from '@orilla/contract/common';
import type { HolderMatch } from '@orilla/contract/staff/holders';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { toProfile } from '../profiles/getProfile';
import { parseReference } from '../transactions/reference';

/** Matches the id of a profile, or the id, reference or external reference of a transaction. */
export async function findHoldersByIdentifier(
  database: Database,
  text: string,
  limit: number,
): Promise<HolderMatch[]> {
  const id = idSchema.safeParse(text).data ?? null;
  const profile = await database
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (profile) {
    return [toProfile(profile)];
  }

  const rows = await database
    .with(
      table => table('matches').materialized(),
      query =>
        query
          .selectFrom('transactions')
          .distinctOn('profileId')
          .select(['profileId', 'id as transactionId'])
          .where(builder =>
            builder.or([
              builder('id', '=', id),
              builder(
                sql`substring(uuid_send(id) from 12)`,
                '=',
                parseReference(text),
              ),
              builder('externalRef', '=', text),
            ]),
          ),
    )
    .selectFrom('matches')
    .innerJoin('profiles', 'profiles.id', 'matches.profileId')
    .selectAll()
    .limit(limit)
    .execute();
  return rows.map(row => ({
    ...toProfile(row),
    transactionId: row.transactionId,
  }));
}
