import { toAmountString } from '@orilla/contract/amount';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { negateAmount } from '../ledger/journal';
import type { OutgoingKind } from '../outgoing/OutgoingKind';
import type {
  Payout,
  PayoutRail,
  PayoutRailName,
} from '../rails/payout/PayoutRail';
import { toReference } from '../transactions/reference';

function getRail({ rails }: ServerContext, railName: string): PayoutRail {
  const rail = rails.payouts?.[railName as PayoutRailName];
  if (!rail) {
    throw new Error(`The payout rail "${railName}" has no settings`);
  }
  return rail;
}

async function getPayout(database: Database, id: string): Promise<Payout> {
  const { currency, amount, senderName, ...payee } = await database
    .selectFrom('payouts')
    .innerJoin('transactions', 'transactions.id', 'payouts.id')
    .innerJoin('beneficiaries', 'beneficiaries.id', 'payouts.beneficiaryId')
    .innerJoin('profiles', 'profiles.id', 'payouts.profileId')
    .select(({ fn }) => [
      'transactions.currency',
      'transactions.amount',
      'profiles.fullName as senderName',
      // The name that the holder confirmed, even if the beneficiary was renamed since.
      fn.coalesce('transactions.counterparty', 'beneficiaries.name').as('name'),
      'beneficiaries.kind',
      'beneficiaries.accountRef',
      'beneficiaries.taxId',
    ])
    .where('payouts.id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    id,
    currency,
    amount: toAmountString(negateAmount(amount), currency),
    reference: toReference(id),
    senderName,
    payee,
  };
}

export const payoutKind: OutgoingKind = {
  async submit(context, payment) {
    const payout = await getPayout(context.database, payment.id);
    return getRail(context, payment.rail).submit(payout);
  },
  enquire: (context, payment) =>
    getRail(context, payment.rail).enquire(payment.id),
};
