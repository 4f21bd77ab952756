import { emptySchema } from '@orilla/contract/common';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import type { Job } from '../jobs/job';
import { fetchCatalogue, type Catalogue } from './fetchCatalogue';
import type { BillerRow } from './tables';

const MAX_CATALOGUE_AGE_HOURS = 12;
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 1000;

export const syncCatalogueJob: Job = {
  name: 'sync_biller_catalogue',
  payloadSchema: emptySchema,
  schedule: '*/5 * * * *',
};

export function findLatestSync(
  database: Database,
): Promise<{ version: number; syncedAt: Date } | undefined> {
  return database
    .selectFrom('catalogueSyncs')
    .selectAll()
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A known biller keeps its id and its country, which fixes the currency of its payments. */
async function upsertBillers(
  database: Database,
  rows: BillerRow[],
): Promise<void> {
  await database
    .insertInto('billers')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('partnerBillerId').doUpdateSet(({ ref }) => ({
        rank: ref('excluded.rank'),
        name: ref('excluded.name'),
        category: ref('excluded.category'),
        region: ref('excluded.region'),
        referenceLabel: ref('excluded.referenceLabel'),
        referenceFormat: ref('excluded.referenceFormat'),
        amountMode: ref('excluded.amountMode'),
        minimumAmount: ref('excluded.minimumAmount'),
        maximumAmount: ref('excluded.maximumAmount'),
      })),
    )
    .execute();
}

/** Replaces the stored catalogue atomically. */
export async function storeCatalogue(
  context: Pick<ServerContext, 'database' | 'clock'>,
  { billers, carriers }: Catalogue,
): Promise<void> {
  const rows = billers.map((biller, rank) => ({
    ...biller,
    id: uuidv7(),
    partnerBillerId: biller.id,
    rank,
  }));
  await context.database.transaction().execute(async database => {
    // Serialises concurrent syncs without blocking readers.
    await sql`lock table catalogue_syncs in exclusive mode`.execute(database);
    await database.updateTable('billers').set({ rank: null }).execute();
    for (let start = 0; start < rows.length; start += UPSERT_BATCH_SIZE) {
      await upsertBillers(
        database,
        rows.slice(start, start + UPSERT_BATCH_SIZE),
      );
    }
    await database.deleteFrom('carriers').execute();
    await database.insertInto('carriers').values(carriers).execute();
    await database
      .insertInto('catalogueSyncs')
      .values({ syncedAt: context.clock.now() })
      .execute();
  });
}

export async function syncCatalogueIfStale(
  context: ServerContext,
): Promise<void> {
  const { database, rails, clock } = context;
  const latestSync = await findLatestSync(database);
  const isFresh =
    latestSync !== undefined &&
    latestSync.syncedAt > subHours(clock.now(), MAX_CATALOGUE_AGE_HOURS);
  if (rails.bills && !isFresh) {
    await storeCatalogue(context, await fetchCatalogue(rails.bills));
  }
}
