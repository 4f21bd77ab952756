import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { Checkout } from '@orilla/contract/deposits';
import { ApiError } from '@orilla/contract/errors';
import type { LocalCurrency } from '@orilla/contract/partner/common';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { assertValidPrecision } from '../ledger/amounts';
import { requireRail } from '../rails/requireRail';
import { ensureLocalAccount } from './localAccounts';

/** The app closes its web view when the checkout navigates here, so no page is served. */
const RETURN_PATH = '/checkouts/return';

interface NewCheckout {
  idempotencyKey: string;
  currency: LocalCurrency;
  amount: string;
}

/** Commits the id before the partner sees it, so that a retry reaches the same checkout. */
async function reserveCheckoutId(
  { database, clock }: ServerContext,
  profileId: string,
  checkout: NewCheckout,
): Promise<string> {
  const { id, currency, amount } = await database
    .insertInto('checkouts')
    .values({ ...checkout, id: uuidv7(), profileId, createdAt: clock.now() })
    .onConflict(conflict =>
      // Unlike `do nothing`, an update that changes nothing returns the existing row.
      conflict
        .columns(['profileId', 'idempotencyKey'])
        .doUpdateSet({ profileId }),
    )
    .returning(['id', 'currency', 'amount'])
    .executeTakeFirstOrThrow();
  if (
    currency !== checkout.currency ||
    !new Decimal(amount).eq(checkout.amount)
  ) {
    throw new ApiError(
      'idempotency_key_reused',
      'The idempotency key belongs to a different checkout',
    );
  }
  return id;
}

export async function createCheckout(
  context: ServerContext,
  profileId: string,
  checkout: NewCheckout,
): Promise<Checkout> {
  const { currency, amount } = checkout;
  assertValidPrecision(amount, currency);
  const rail = requireRail(context.rails.localDeposits, `${currency} deposits`);
  const { accountRef } = await ensureLocalAccount(context, profileId, currency);
  const returnUrl = new URL(RETURN_PATH, context.settings.PUBLIC_URL).href;
  const { url } = await rail.createCheckout({
    id: await reserveCheckoutId(context, profileId, checkout),
    accountRef,
    currency,
    amount: toAmountString(amount, currency),
    returnUrl,
  });
  return { url, returnUrl };
}
