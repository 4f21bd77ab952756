import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { toRecordsetJson, toSnakeCase } from '../database/toRecordsetJson';
import type { Account } from './account';
import { publishTransactions, type Posting } from './posting';

/** Every row of `posting` belongs to the holder of `account`, the snapshot it was decided on. */
interface OptimisticPosting<Table extends keyof Posting> {
  account: Pick<Account, 'profileId' | 'version'>;
  posting: Posting & Required<Pick<Posting, Table>>;
}

/** Resolves to false, having written nothing, if the holder is locked or has changed. */
export type PostIfUnchanged<Table extends keyof Posting> = (
  request: OptimisticPosting<Table>,
) => Promise<boolean>;

/**
 * `skip locked` keeps one busy holder from stalling the batch, and batches from deadlocking.
 * The version is compared outside the subquery: the planner then expects one row, and scans no table.
 */
function buildStatement(tableNames: string[]): string {
  const inserts = tableNames.map(
    (table, index) => `
      new_${table} as (
        insert into ${table}
        select * from json_populate_recordset(null::${table}, $${index + 2})
        where profile_id = any (array(select id from unchanged))
      )`,
  );
  return `
    with unchanged as (
      update profiles set locked_at = locked_at
      from json_to_recordset($1) as expected (id uuid, version xid), lateral (
        select ctid, xmin from profiles where id = expected.id for no key update skip locked
      ) as locked
      where locked.xmin = expected.version and profiles.ctid = locked.ctid
      returning profiles.id
    ), ${inserts.join(',')}
    select id from unchanged`;
}

/**
 * The alternative to `withLedger` and `postRows` for a hot route: the concurrent postings of distinct
 * holders to `tables` share one prepared statement and one commit.
 */
export function createOptimisticPoster<Table extends keyof Posting>(
  { pool, live }: ServerContext,
  statementName: string,
  tables: Table[],
): PostIfUnchanged<Table> {
  const text = buildStatement(tables.map(toSnakeCase));

  return createBatchLoader(
    async (requests: readonly OptimisticPosting<Table>[]) => {
      // Each posting outdates its holder's snapshot, so a batch takes one for each holder.
      const candidates = [
        ...new Map(
          requests.map(request => [request.account.profileId, request]),
        ).values(),
      ];
      const versions = candidates.map(({ account }) => ({
        id: account.profileId,
        version: account.version,
      }));
      const rowsByTable = tables.map(table =>
        candidates.flatMap<object>(({ posting }) => posting[table] ?? []),
      );
      const { rows } = await pool.query<{ id: string }>({
        name: statementName,
        text,
        values: [versions, ...rowsByTable].map(toRecordsetJson),
      });

      const unchangedIds = new Set(rows.map(row => row.id));
      const posted = new Set(
        candidates.filter(({ account }) => unchangedIds.has(account.profileId)),
      );
      for (const { posting } of posted) {
        publishTransactions(live, posting.transactions);
      }
      return requests.map(request => posted.has(request));
    },
  );
}
