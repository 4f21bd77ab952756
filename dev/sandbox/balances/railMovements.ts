import type { Currency } from '@orilla/contract/currency';
import type { RailName } from '@orilla/contract/staff/reconciliation';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import type { IncomingDeposit } from '../../../server/src/incoming/depositRecords';
import { completeDeposit } from '../../../server/src/incoming/deposits';
import type { RailMovement } from './tables';

export const DEFAULT_RAILS: Record<Currency, RailName> = {
  EUR: 'SEPA',
  ARS: 'AR',
  PEN: 'PE',
  USDT: 'TRC20',
  USDC: 'ERC20',
};

/** A repeated key has no effect. */
export async function recordMovement(
  database: Database,
  { rail, key, currency, amount }: RailMovement,
): Promise<void> {
  await database
    .insertInto('sandbox.railMovements')
    .values({ rail, key, currency, amount })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Puts a deposit on a stand-in rail's account and reports it to the server. */
export async function deliverDeposit(
  context: ServerContext,
  deposit: IncomingDeposit,
): Promise<void> {
  await completeDeposit(context, deposit);
  await recordMovement(context.database, deposit);
}
