import type { ServerContext } from '../context';
import { getAccount } from '../ledger/account';
import { assertCreditFits } from '../ledger/amounts';
import {
  getTransactionRow,
  postJournal,
  updateTransaction,
} from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { sendDebtNotice, sendTransactionNotice } from '../notices/moneyNotices';
import { reopenPaidRequest } from '../paymentRequests/requestStatus';
import { creditDeposit } from './creditDeposit';
import {
  findDeposit,
  insertDeposit,
  isReceived,
  saveDeposit,
  type DepositKey,
  type IncomingDeposit,
} from './depositRecords';

/** The changed transaction, or undefined if the report changed nothing, as when it is a repeat. */
type DepositChange = TransactionRow | undefined;

/** Shows a deposit that is not final yet as pending. It credits nothing. */
export function recordDeposit(
  context: ServerContext,
  deposit: IncomingDeposit,
): Promise<DepositChange> {
  return withLedger(context, [deposit.profileId], async ledger => {
    const { wallets } = await getAccount(ledger, deposit.profileId);
    return saveDeposit(ledger, wallets[deposit.currency], deposit, {
      status: 'pending',
      queued: false,
    });
  });
}

/** Credits a final deposit, recorded before or not, or queues it while its wallet is restricted. */
export function completeDeposit(
  context: ServerContext,
  deposit: IncomingDeposit,
): Promise<DepositChange> {
  return withLedger(context, [deposit.profileId], ledger =>
    receiveDeposit(ledger, deposit),
  );
}

/** `completeDeposit` for a caller that is already inside `withLedger`. */
export async function receiveDeposit(
  ledger: Ledger,
  deposit: IncomingDeposit,
): Promise<DepositChange> {
  const { rail, profileId, currency, amount } = deposit;
  const wallet = (await getAccount(ledger, profileId)).wallets[currency];
  const queued = wallet.restriction !== undefined;
  const transaction = await saveDeposit(ledger, wallet, deposit, {
    status: queued ? 'pending' : 'completed',
    queued,
  });
  if (!transaction) {
    return undefined;
  }
  assertCreditFits(wallet, amount);
  const from = `rail:${rail}` as const;
  if (queued) {
    await postJournal(ledger, {
      from,
      to: 'queued_deposits',
      currency,
      amount,
    });
  } else {
    await creditDeposit(ledger, transaction, from);
  }
  return transaction;
}

/** Fails a recorded deposit that did not become final. A later report under its key revives it. */
export function dropDeposit(
  context: ServerContext,
  depositKey: DepositKey,
): Promise<DepositChange> {
  return changeDeposit(context, depositKey, async (ledger, transaction) => {
    if (transaction.status !== 'pending' || transaction.queued) {
      return undefined;
    }
    return updateTransaction(ledger, transaction, {
      status: 'failed',
      failureReason: 'dropped_by_network',
    });
  });
}

/** Takes a deposit back, even below zero. If the recall comes first, the deposit is never credited. */
export async function recallDeposit(
  context: ServerContext,
  { rail, key }: DepositKey,
): Promise<DepositChange> {
  await insertDeposit(context.database, {
    rail,
    key,
    profileId: null,
    transactionId: null,
  });
  return changeDeposit(context, { rail, key }, (ledger, transaction) =>
    applyRecall(ledger, rail, transaction),
  );
}

/** `recallDeposit` for a caller that is already inside `withLedger`. */
export async function applyRecall(
  ledger: Ledger,
  rail: string,
  transaction: TransactionRow,
): Promise<DepositChange> {
  if (transaction.status === 'reversed') {
    return undefined;
  }
  if (isReceived(transaction)) {
    await postJournal(ledger, {
      from: transaction.queued ? 'queued_deposits' : transaction,
      to: `rail:${rail}`,
      currency: transaction.currency,
      amount: transaction.amount,
    });
    await sendTransactionNotice(ledger, 'deposit_recalled', transaction);
    await reopenPaidRequest(ledger, transaction);
    await sendDebtNotice(ledger, transaction);
  }
  return updateTransaction(ledger, transaction, {
    status: 'reversed',
    queued: false,
    failureReason: 'recalled',
  });
}

async function changeDeposit(
  context: ServerContext,
  depositKey: DepositKey,
  change: (
    ledger: Ledger,
    transaction: TransactionRow,
  ) => Promise<DepositChange>,
): Promise<DepositChange> {
  const { profileId, transactionId } =
    (await findDeposit(context.database, depositKey)) ?? {};
  if (!profileId || !transactionId) {
    return undefined;
  }
  return withLedger(context, [profileId], async ledger =>
    change(ledger, await getTransactionRow(ledger, transactionId)),
  );
}
