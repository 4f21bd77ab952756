import { Decimal } from '@orilla/contract/amount';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { STABLECOINS, type Network } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import { subHours } from 'date-fns/subHours';
import type { Ledger } from '../ledger/withLedger';
import { requireRail } from '../rails/requireRail';
import { getPayoutMethod, getPayoutRailName } from './payoutMethods';

async function assertExternalAddress(
  { database, rails }: Ledger,
  network: Network,
  address: string,
): Promise<void> {
  const depositAddress = await database
    .selectFrom('depositAddresses')
    .select('address')
    .where('network', '=', network)
    .where('address', '=', address)
    .executeTakeFirst();
  if (depositAddress || rails.payouts?.[network]?.senderAddress === address) {
    throw new ApiError(
      'own_address',
      'The beneficiary is an address of Orilla',
    );
  }
}

/** The operator pays each network fee. */
async function assertWithinDailyCount(
  { database, settings, now }: Ledger,
  profileId: string,
): Promise<void> {
  const limit = settings.STABLECOIN_PAYOUTS_PER_DAY;
  const recentPayouts = await database
    .selectFrom('payouts')
    .innerJoin('transactions', 'transactions.id', 'payouts.id')
    .select('payouts.id')
    .where('payouts.profileId', '=', profileId)
    .where('payouts.createdAt', '>', subHours(now, 24))
    .where('currency', 'in', STABLECOINS)
    .where('status', '!=', 'failed')
    .limit(limit)
    .execute();
  if (recentPayouts.length >= limit) {
    throw new ApiError(
      'withdrawal_count_exceeded',
      `At most ${limit} stablecoin payouts are allowed in 24 hours`,
      { limit },
    );
  }
}

/** Applies the rules of the beneficiary's rail. The guards on the account are `authorizeOutflow`. */
export async function assertPayoutAllowed(
  ledger: Ledger,
  beneficiary: Beneficiary,
  amount: string,
): Promise<void> {
  const { currency, network } = beneficiary;
  const railName = getPayoutRailName(beneficiary);
  requireRail(ledger.rails.payouts?.[railName], `${railName} payouts`);
  if (!network) {
    return;
  }
  const { minimumAmount } = getPayoutMethod(ledger, beneficiary);
  if (new Decimal(amount).lt(minimumAmount)) {
    throw new ApiError(
      'amount_too_small',
      `The minimum payout is ${minimumAmount} ${currency}`,
      { currency, minimumAmount },
    );
  }
  await assertExternalAddress(ledger, network, beneficiary.accountRef);
  await assertWithinDailyCount(ledger, beneficiary.profileId);
}
