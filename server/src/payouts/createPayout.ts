import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { Transaction } from '@orilla/contract/transactions';
import { getBeneficiary } from '../beneficiaries/getBeneficiary';
import { executeQuote } from '../exchange/executeQuote';
import type { Ledger } from '../ledger/withLedger';
import { startOutgoingPayment } from '../outgoing/startOutgoingPayment';
import { toTransaction } from '../transactions/toTransaction';
import { assertPayoutAllowed } from './assertPayoutAllowed';
import { getPayoutMethod, getPayoutRailName } from './payoutMethods';

interface PayoutDetails {
  type: 'withdrawal' | 'transfer_out';
  currency: Currency;
  amount: string;
  /** The exchange that funds the payout, which its receipt shows. */
  exchangeId?: string;
}

interface WithdrawalRequest {
  beneficiaryId: string;
  currency: Currency;
  amount: string;
}

interface TransferRequest {
  beneficiaryId: string;
  /** In the beneficiary's currency. Required unless `quoteId` is given. */
  amount?: string;
  quoteId?: string;
}

async function createPayout(
  ledger: Ledger,
  beneficiary: Beneficiary,
  details: PayoutDetails,
): Promise<Transaction> {
  const { profileId } = beneficiary;
  if (details.currency !== beneficiary.currency) {
    throw new ApiError(
      'currency_mismatch',
      `The beneficiary receives ${beneficiary.currency}, not ${details.currency}`,
    );
  }
  await assertPayoutAllowed(ledger, beneficiary, details.amount);
  const transaction = await startOutgoingPayment(ledger, {
    ...details,
    profileId,
    kind: 'payout',
    rail: getPayoutRailName(beneficiary),
    expectedMinutes: getPayoutMethod(ledger, beneficiary).expectedMinutes,
    counterparty: beneficiary.name,
  });
  await ledger.database
    .insertInto('payouts')
    .values({
      id: transaction.id,
      profileId,
      beneficiaryId: beneficiary.id,
      createdAt: ledger.now,
    })
    .execute();
  return toTransaction(transaction);
}

export async function createWithdrawal(
  ledger: Ledger,
  profileId: string,
  { beneficiaryId, currency, amount }: WithdrawalRequest,
): Promise<Transaction> {
  const beneficiary = await getBeneficiary(
    ledger.database,
    profileId,
    beneficiaryId,
  );
  return createPayout(ledger, beneficiary, {
    type: 'withdrawal',
    currency,
    amount,
  });
}

/** With a quote, exchanges first. Whatever the quote credits above its target stays in the wallet. */
export async function createTransfer(
  ledger: Ledger,
  profileId: string,
  { beneficiaryId, amount, quoteId }: TransferRequest,
): Promise<Transaction> {
  const beneficiary = await getBeneficiary(
    ledger.database,
    profileId,
    beneficiaryId,
  );
  if (quoteId) {
    const { exchange, payableAmount } = await executeQuote(
      ledger,
      profileId,
      quoteId,
    );
    return createPayout(ledger, beneficiary, {
      type: 'transfer_out',
      currency: exchange.to,
      amount: payableAmount,
      exchangeId: exchange.id,
    });
  }
  if (amount) {
    return createPayout(ledger, beneficiary, {
      type: 'transfer_out',
      currency: beneficiary.currency,
      amount,
    });
  }
  throw new Error('A transfer needs "amount" or "quoteId"');
}
