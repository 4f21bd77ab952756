import { ApiError } from '@orilla/contract/errors';
import { toIsoString } from '../calendar/toIsoString';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { hashSecret } from './secrets';
import type { Session } from './Session';

/** Data to read in the statement that finds the session, which saves a hot route a round trip. */
export interface SessionQuery {
  statementName: string;
  /** The SQL types of the fields of `Lookup`. */
  lookupTypes?: Record<string, string>;
  /** Select list items. They can refer to `lookup."profileId"` and to the fields of `Lookup`. */
  columns?: string[];
}

/** Rejects with `unauthenticated` unless `token` is valid. */
export type SessionLoader<Lookup, Data> = (
  token: string,
  lookup: Lookup,
) => Promise<Data & { session: Session }>;

interface SessionColumns {
  session: Session | null;
  shouldRecordUse: boolean | null;
}

// `limit 1` keeps the cached plan an index lookup, however small the table was when it was planned.
function buildStatement({
  lookupTypes = {},
  columns = [],
}: SessionQuery): string {
  const lookupColumns = Object.entries({ tokenHash: 'text', ...lookupTypes })
    .map(([name, type]) => `"${name}" ${type}`)
    .join(', ');
  return `
    select ${['session', '"shouldRecordUse"', ...columns].join(', ')}
    from (
      rows from (json_to_recordset($1) as (${lookupColumns})) with ordinality as request
      left join lateral (
        select
          profile_id as "profileId",
          json_build_object(
            'id', id, 'email', email, 'profileId', profile_id, 'stage', stage, 'deviceName', device_name
          ) as session,
          previous_refresh_token_hash is not null
            or last_used_at < $2::timestamptz - interval '5 minutes' as "shouldRecordUse"
        from sessions
        where token_hash = decode(request."tokenHash", 'base64') and token_expires_at > $2
        limit 1
      ) as found on true
    ) as lookup
    order by ordinality`;
}

/** A token in use has reached the client, so the previous refresh token is now spent. */
async function recordTokenUse(
  { database, clock }: ServerContext,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ previousRefreshTokenHash: null, lastUsedAt: clock.now() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** Concurrent calls share one statement. Nothing is cached, so a sign-out takes effect at once. */
export function createSessionLoader<Lookup extends object, Data>(
  context: ServerContext,
  query: SessionQuery,
): SessionLoader<Lookup, Data> {
  const { pool, clock } = context;
  const text = buildStatement(query);
  const loadRow = createBatchLoader(async (lookups: readonly object[]) => {
    const { rows } = await pool.query<Data & SessionColumns>({
      name: query.statementName,
      text,
      values: [JSON.stringify(lookups), toIsoString(clock.now())],
    });
    return rows;
  });

  return async (token, lookup) => {
    const tokenHash = hashSecret(token);
    const row = await loadRow({
      tokenHash: tokenHash.toString('base64'),
      ...lookup,
    });
    if (!row.session) {
      throw new ApiError(
        'unauthenticated',
        'The token is invalid or has expired',
      );
    }
    if (row.shouldRecordUse) {
      await recordTokenUse(context, tokenHash);
    }
    return row as Data & { session: Session };
  };
}
