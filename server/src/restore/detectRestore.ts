import type { ServerContext } from '../context';
import { prepareChainsAfterRestore } from '../rails/chains/prepareChainsAfterRestore';
import { quarantinePayouts } from '../rails/sepa/payouts/quarantinePayouts';
import { CURRENT_FINGERPRINT } from './pause';

/** On the first call after a restore, ends all sessions and prepares the rails whose own records were rolled back with it. */
export function detectRestore(context: ServerContext): Promise<void> {
  const { clock, logger, settings } = context;
  return context.database.transaction().execute(async database => {
    const newEpoch = await database
      .insertInto('databaseEpochs')
      .values({ fingerprint: CURRENT_FINGERPRINT, startedAt: clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .returning('fingerprint')
      .executeTakeFirst();
    if (!newEpoch) {
      return;
    }
    // A backup can hold sessions that were revoked after it.
    await database.deleteFrom('sessions').execute();
    await database.deleteFrom('staffSessions').execute();
    await quarantinePayouts(database);
    await prepareChainsAfterRestore(
      { ...context, database },
      settings.RESTORE_SKIPPED_ADDRESSES,
    );
    logger.error(
      newEpoch,
      'The database was restored. Outgoing money is paused until staff reconcile the rails',
    );
  });
}
