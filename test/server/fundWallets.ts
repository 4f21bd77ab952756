import { randomUUID } from 'node:crypto';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import type { ServerContext } from '../../server/src/context';
import { completeDeposit } from '../../server/src/incoming/deposits';

export type Balances = Partial<Record<Currency, string>>;

/** Credits each amount as one deposit. */
export async function fundWallets(
  context: ServerContext,
  profileId: string,
  balances: Balances,
): Promise<void> {
  for (const currency of CURRENCIES) {
    const amount = balances[currency];
    if (amount) {
      await completeDeposit(context, {
        rail: 'test',
        key: randomUUID(),
        profileId,
        currency,
        amount,
      });
    }
  }
}
