import assert from 'node:assert';
import type { Currency } from '@orilla/contract/currency';
import type { TransferFunding } from '@orilla/contract/instantTransfers';
import type { Transaction } from '@orilla/contract/transactions';
import { executeQuote } from '../exchange/executeQuote';
import { receiveDeposit } from '../incoming/deposits';
import { authorizeOutflow } from '../ledger/guards';
import { negateAmount } from '../ledger/journal';
import { buildTransaction, postRows, postJournal } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { getProfile } from '../profiles/getProfile';
import { assertOutgoingNotPaused } from '../restore/pause';
import { toTransaction } from '../transactions/toTransaction';
import { getRecipient } from '../usernames/recipients';

/** Both halves of a transfer pass through this rail's house account, which therefore stays at zero. */
const INSTANT_RAIL = 'instant';

interface Payment {
  currency: Currency;
  amount: string;
  exchangeId?: string;
}

async function fundPayment(
  ledger: Ledger,
  profileId: string,
  funding: TransferFunding,
): Promise<Payment> {
  if ('amount' in funding) {
    return funding;
  }
  const { exchange, payableAmount } = await executeQuote(
    ledger,
    profileId,
    funding.quoteId,
  );
  return {
    currency: exchange.to,
    amount: payableAmount,
    exchangeId: exchange.id,
  };
}

async function debitSender(
  ledger: Ledger,
  profileId: string,
  { currency, amount, exchangeId }: Payment,
  counterparty: string,
): Promise<TransactionRow> {
  const { wallet, unverifiedValue } = await authorizeOutflow(ledger, {
    profileId,
    currency,
    amount,
  });
  const debit = buildTransaction(
    wallet,
    {
      type: 'transfer_out',
      status: 'completed',
      amount: negateAmount(amount),
      unverifiedValue,
      counterparty,
      exchangeId,
    },
    ledger.now,
  );
  await postRows(ledger, { transactions: [debit] });
  await postJournal(ledger, {
    from: debit,
    to: `rail:${INSTANT_RAIL}`,
    currency,
    amount,
  });
  return debit;
}

/**
 * Both holders must be locked. The money reaches the recipient as a deposit does: it is queued
 * while their wallet is restricted, and it can pay a request or be converted on arrival.
 */
export async function createInstantTransfer(
  ledger: Ledger,
  senderId: string,
  { recipientId, funding }: { recipientId: string; funding: TransferFunding },
): Promise<Transaction> {
  const { database } = ledger;
  await assertOutgoingNotPaused(database);
  const { recipient, profileId: recipientProfileId } = await getRecipient(
    database,
    senderId,
    'id',
    recipientId,
  );
  const payment = await fundPayment(ledger, senderId, funding);
  const debit = await debitSender(
    ledger,
    senderId,
    payment,
    `@${recipient.username}`,
  );
  const credit = await receiveDeposit(ledger, {
    type: 'transfer_in',
    rail: INSTANT_RAIL,
    key: debit.id,
    profileId: recipientProfileId,
    currency: payment.currency,
    amount: payment.amount,
    counterparty: (await getProfile(database, senderId)).fullName,
  });
  assert(credit);
  await database
    .insertInto('instantTransfers')
    .values({
      id: debit.id,
      profileId: senderId,
      recipientProfileId,
      creditTransactionId: credit.id,
      usernameId: recipientId,
    })
    .execute();
  return toTransaction(debit);
}
