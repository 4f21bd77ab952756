import { Decimal } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import {
  formatPriceMove,
  getMovePercent,
  MAX_UNAPPROVED_MOVE_PERCENT,
  PRICE_MOVE_WINDOW_HOURS,
  type TreasuryCurrency,
} from '@orilla/contract/staff/treasury';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { uuidv7 } from 'uuidv7';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { requestApproval } from '../approvals/requestApproval';
import { recordAudit } from '../audit/recordAudit';
import type { Database } from '../database/tables';
import type { TransactionContext } from '../database/withTransaction';
import { getLastKnownPrices } from '../rates/getPrices';
import { setPrices } from '../rates/setPrices';
import type { StaffSession } from '../staff/StaffSession';
import type { PriceChangeRow } from './tables';

type NewPrice = Pick<PriceChangeRow, 'currency' | 'unitsPerEuro'>;
type PriceMove = NewPrice & Pick<PriceChangeRow, 'previousUnitsPerEuro'>;

/** Returns the current price. The lock is advisory because a currency has no row before its first price. */
async function lockPrice(
  database: Database,
  currency: TreasuryCurrency,
): Promise<string | null> {
  await sql`select pg_advisory_xact_lock(hashtext('treasury_price'))`.execute(
    database,
  );
  const price = (await getLastKnownPrices(database))[currency];
  return price ? new Decimal(price).toFixed() : null;
}

/** Compares with every price that was in force during the window, so that small steps add up. */
async function isApprovalRequired(
  { database, clock }: TransactionContext,
  move: PriceMove,
): Promise<boolean> {
  if (move.unitsPerEuro === move.previousUnitsPerEuro) {
    return false;
  }
  const recentMoves = await database
    .selectFrom('treasuryPriceChanges')
    .select('previousUnitsPerEuro')
    .where('currency', '=', move.currency)
    .where('createdAt', '>', subHours(clock.now(), PRICE_MOVE_WINDOW_HOURS))
    .execute();
  return [move, ...recentMoves]
    .flatMap(({ previousUnitsPerEuro }) => previousUnitsPerEuro ?? [])
    .some(price =>
      getMovePercent(price, move.unitsPerEuro)
        .abs()
        .gt(MAX_UNAPPROVED_MOVE_PERCENT),
    );
}

/** Returns the id of the history row. */
async function applyPriceChange(
  transaction: TransactionContext,
  change: Omit<PriceChangeRow, 'id' | 'createdAt'>,
): Promise<string> {
  const id = uuidv7();
  await setPrices(transaction, { [change.currency]: change.unitsPerEuro });
  await transaction.database
    .insertInto('treasuryPriceChanges')
    .values({ ...change, id, createdAt: transaction.clock.now() })
    .execute();
  return id;
}

export const priceApproval: ApprovalKind<PriceMove> = {
  name: 'treasury_price',
  getSummary({ currency, unitsPerEuro, previousUnitsPerEuro }) {
    const percent = formatPriceMove(
      previousUnitsPerEuro ?? unitsPerEuro,
      unitsPerEuro,
    );
    return `Move ${currency} from ${previousUnitsPerEuro} to ${unitsPerEuro} per euro (${percent})`;
  },
  async applyAction(ledger, move, { requesterId, deciderId }) {
    const currentPrice = await lockPrice(ledger.database, move.currency);
    if (currentPrice !== move.previousUnitsPerEuro) {
      throw new ApiError(
        'conflict',
        `${move.currency} has moved to ${currentPrice} since this request. Reject it and ask for a new one`,
      );
    }
    await applyPriceChange(ledger, {
      ...move,
      staffId: requesterId,
      approverId: deciderId,
    });
  },
};

export async function setTreasuryPrice(
  transaction: TransactionContext,
  session: StaffSession,
  price: NewPrice,
): Promise<{ approvalId: string | null }> {
  const move = {
    ...price,
    previousUnitsPerEuro: await lockPrice(transaction.database, price.currency),
  };
  if (await isApprovalRequired(transaction, move)) {
    return {
      approvalId: await requestApproval(transaction, session, {
        kind: priceApproval,
        payload: move,
      }),
    };
  }
  const targetId = await applyPriceChange(transaction, {
    ...move,
    staffId: session.staffId,
    approverId: null,
  });
  await recordAudit(transaction, session, {
    action: 'treasury_price_set',
    targetId,
  });
  return { approvalId: null };
}
