import { Decimal } from '@orilla/contract/amount';
import { receiveDeposit } from '../incoming/deposits';
import { getAccount } from '../ledger/account';
import { buildTransaction, postRows } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { sendDebtNotice } from '../notices/moneyNotices';
import { closeItem, updateItem } from './suspenseRecords';
import type { SuspenseItemRow } from './tables';

/** The deposit takes over the item's key, so that a later recall finds it. */
async function creditHolder(
  ledger: Ledger,
  item: SuspenseItemRow,
  profileId: string,
): Promise<void> {
  await closeItem(ledger, item, 'assigned');
  await ledger.database
    .deleteFrom('incomingDeposits')
    .where('rail', '=', item.rail)
    .where('key', '=', item.key)
    .execute();
  await receiveDeposit(ledger, { ...item, profileId });
}

/** The money has already left, so the wallet may go below zero. */
async function debitHolder(
  ledger: Ledger,
  item: SuspenseItemRow,
  profileId: string,
): Promise<void> {
  const { currency, amount, counterparty, externalRef } = item;
  const { wallets } = await getAccount(ledger, profileId);
  const transaction = buildTransaction(
    wallets[currency],
    {
      type: 'withdrawal',
      status: 'completed',
      amount,
      counterparty,
      externalRef,
    },
    ledger.now,
  );
  await postRows(ledger, { transactions: [transaction] });
  await closeItem(ledger, item, 'assigned', transaction);
  await sendDebtNotice(ledger, transaction);
}

export async function assignItem(
  ledger: Ledger,
  item: SuspenseItemRow,
  profileId: string,
): Promise<void> {
  if (new Decimal(item.amount).gt('0')) {
    await creditHolder(ledger, item, profileId);
  } else {
    await debitHolder(ledger, item, profileId);
  }
  await updateItem(ledger.database, item.id, { profileId });
}
