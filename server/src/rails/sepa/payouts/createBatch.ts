import type { NotNull } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../../../context';
import { withTransaction } from '../../../database/withTransaction';
import type { CollectionAccount } from '../CollectionAccount';
import { insertFile } from '../files/fileRecords';
import { buildPaymentFile } from '../iso20022/buildPaymentFile';
import { toIsoIdentifier } from '../iso20022/identifiers';
import { decryptInstruction } from './payoutRecords';

const MAX_BATCH_SIZE = 5000;

/** Commits the members, the id and the bytes of the next payment file, if any payout is queued. */
export function createBatch(
  context: ServerContext,
  account: CollectionAccount,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const { database, settings, clock } = transaction;
    // Staff can settle a payment by hand while it is queued.
    await database
      .updateTable('sepaPayouts')
      .from('transactions')
      .set({ instruction: null })
      .whereRef('transactions.id', '=', 'sepaPayouts.id')
      .where('instruction', 'is not', null)
      .where('transactions.status', '!=', 'pending')
      .execute();
    const rows = await database
      .selectFrom('sepaPayouts')
      .select(['id', 'instruction'])
      .where('instruction', 'is not', null)
      .orderBy('id')
      .limit(MAX_BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .$narrowType<{ instruction: NotNull }>()
      .execute();
    if (rows.length === 0) {
      return;
    }

    const id = uuidv7();
    const payouts = rows.map(row =>
      decryptInstruction(settings, row.id, row.instruction),
    );
    await insertFile(transaction, {
      id,
      name: `pain001-${toIsoIdentifier(id)}.xml`,
      messageType: 'pain.001',
      status: 'ready',
      content: buildPaymentFile({
        id,
        createdAt: clock.now(),
        account,
        payouts,
      }),
      result: { totals: [], outcomeCounts: { batched: payouts.length } },
    });
    await database
      .updateTable('sepaPayouts')
      .set({ batchId: id, instruction: null })
      .where(
        'id',
        'in',
        payouts.map(payout => payout.id),
      )
      .execute();
  });
}
