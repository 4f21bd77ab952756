import assert from 'node:assert';
import { toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import { exceedsLimit } from '@orilla/contract/planRules';
import type { PlanItem, PlanPreview } from '@orilla/contract/plans';
import type { Transaction } from '@orilla/contract/transactions';
import { startBillPayment } from '../bills/startBillPayment';
import { executeQuote } from '../exchange/executeQuote';
import type { Ledger } from '../ledger/withLedger';
import { createTransfer } from '../payouts/createPayout';
import { startTopup } from '../topups/startTopup';
import type { DueBillPayments } from './previewRun';
import { recordRun } from './runRecords';
import type { PlanRow } from './tables';

interface PreparedRun extends PlanPreview {
  billPayments: DueBillPayments;
  quoteId: string | undefined;
  /** The occurrence that the run settles, or null for an extra run. */
  dueDate: string | null;
}

interface StartedRun {
  cost: string;
  firstTransaction: Transaction;
}

/** Buys the total if the funding wallet has another currency, and returns what that wallet pays. */
async function fundRun(
  ledger: Ledger,
  { profileId, currency, fundingCurrency }: PlanRow,
  { quoteId, totalAmount }: PreparedRun,
): Promise<string> {
  if (quoteId === undefined) {
    if (fundingCurrency !== currency) {
      throw new ApiError(
        'invalid_request',
        `"quoteId" is required to pay from ${fundingCurrency}`,
      );
    }
    return totalAmount;
  }
  const { exchange, payableAmount } = await executeQuote(
    ledger,
    profileId,
    quoteId,
  );
  if (
    exchange.from !== fundingCurrency ||
    exchange.to !== currency ||
    payableAmount !== totalAmount
  ) {
    throw new ApiError(
      'invalid_request',
      `The quote must buy ${totalAmount} ${currency} with ${fundingCurrency}`,
    );
  }
  return exchange.fromAmount;
}

function assertWithinCap(
  { costCap, fundingCurrency }: PlanRow,
  cost: string,
): void {
  if (costCap && exceedsLimit(cost, costCap)) {
    throw new ApiError(
      'plan_cap_exceeded',
      `The run costs ${cost} ${fundingCurrency}, more than "costCap"`,
      {
        cost,
        costCap: toAmountString(costCap, fundingCurrency),
      },
    );
  }
}

async function startPayments(
  ledger: Ledger,
  profileId: string,
  item: PlanItem,
  billPayments: DueBillPayments,
): Promise<Transaction[]> {
  switch (item.kind) {
    case 'transfer':
      return [await createTransfer(ledger, profileId, item)];
    case 'topup':
      return [await startTopup(ledger, profileId, item)];
    case 'bill': {
      const transactions: Transaction[] = [];
      for (const payment of billPayments.get(item.savedBillId) ?? []) {
        transactions.push(await startBillPayment(ledger, profileId, payment));
      }
      return transactions;
    }
  }
}

/** Any refusal rolls back the transaction of `ledger`, so a run starts every payment or none. */
export async function startRun(
  ledger: Ledger,
  plan: PlanRow,
  run: PreparedRun,
): Promise<StartedRun> {
  const { lines, dueDate, billPayments } = run;
  const payableLines = lines.filter(line => line.omissionReason === null);
  if (payableLines.length === 0) {
    throw new ApiError('plan_nothing_due', 'Every item of the plan is omitted');
  }
  const cost = await fundRun(ledger, plan, run);
  assertWithinCap(plan, cost);

  const transactions: Transaction[] = [];
  for (const { item } of payableLines) {
    transactions.push(
      ...(await startPayments(ledger, plan.profileId, item, billPayments)),
    );
  }
  const transactionIds = transactions.map(({ id }) => id);
  await recordRun(ledger, plan, { dueDate, cost, lines, transactionIds });

  const [firstTransaction] = transactions;
  assert(firstTransaction);
  return { cost, firstTransaction };
}
