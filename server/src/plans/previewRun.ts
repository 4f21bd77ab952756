import type { BillAccount } from '@orilla/contract/bills';
import { ApiError, type ErrorCode } from '@orilla/contract/errors';
import { getItemKey, sumAmounts } from '@orilla/contract/planRules';
import type { PlanItem, PlanLine, PlanPreview } from '@orilla/contract/plans';
import { enquireBill, type EnquiredBill } from '../bills/enquireBill';
import { listSavedBills } from '../bills/savedBills';
import type { NewBillPayment } from '../bills/startBillPayment';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { listCurrentItems } from './planItems';
import type { PlanRow } from './tables';

/** The payments that each saved bill needs, by its id. A bill that cannot be paid has no entry. */
export type DueBillPayments = Map<string, NewBillPayment[]>;

/** These never resolve by themselves, so they must not block the plan's other payments. */
const UNPAYABLE_BILL_CODES: ErrorCode[] = [
  'biller_delisted',
  'customer_not_found',
  'customer_ref_invalid',
];

async function findPayableBill(
  context: ServerContext,
  account: BillAccount,
): Promise<EnquiredBill | undefined> {
  try {
    return await enquireBill(context, account);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (UNPAYABLE_BILL_CODES.includes(error.code)) {
      return undefined;
    }
    // To a plan, an unreachable partner is the same as a biller that does not answer.
    throw new ApiError('biller_unavailable', error.message);
  }
}

function listBillPayments(
  bill: EnquiredBill,
  enteredAmount: string | null,
): NewBillPayment[] {
  if (enteredAmount !== null) {
    return [{ bill, amount: enteredAmount }];
  }
  return bill.invoices
    .filter(({ status }) => status === 'open')
    .map(({ number, amount }) => ({ bill, invoiceNumber: number, amount }));
}

/** Calls the bill rail, so it must run outside `withLedger`. */
export async function enquirePlanBills(
  context: ServerContext,
  plan: PlanRow,
): Promise<DueBillPayments> {
  const savedBills = await listSavedBills(context.database, plan.profileId);
  const billPayments: DueBillPayments = new Map();
  const enquiries = savedBills.map(async ({ id, biller, customerRef }) => {
    const item = plan.items.find(candidate => getItemKey(candidate) === id);
    if (!item) {
      return;
    }
    const bill = await findPayableBill(context, {
      billerId: biller.id,
      customerRef,
    });
    if (bill) {
      billPayments.set(id, listBillPayments(bill, item.amount));
    }
  });
  await Promise.all(enquiries);
  return billPayments;
}

export async function previewRun(
  database: Database,
  plan: PlanRow,
  billPayments: DueBillPayments,
): Promise<PlanPreview> {
  const { version, currency } = plan;

  function buildLine(item: PlanItem): PlanLine {
    const omittedLine = { item, amount: sumAmounts([], currency) };
    const payments =
      item.kind === 'bill' ? billPayments.get(item.savedBillId) : [item];
    if (item.isRemoved) {
      return { ...omittedLine, omissionReason: 'removed' };
    }
    if (!payments) {
      return { ...omittedLine, omissionReason: 'not_payable' };
    }
    if (payments.length === 0) {
      return { ...omittedLine, omissionReason: 'nothing_owed' };
    }
    return {
      item,
      amount: sumAmounts(payments, currency),
      omissionReason: null,
    };
  }

  const lines = (await listCurrentItems(database, plan)).map(buildLine);
  return { version, lines, totalAmount: sumAmounts(lines, currency) };
}
