import { randomInt } from 'node:crypto';
import { billRoutes } from '@orilla/contract/bills';
import {
  planRoutes,
  type Plan,
  type PlanRunRequest,
  type PlanTerms,
} from '@orilla/contract/plans';
import type { TestHolder } from './createTestHolder';
import { findBiller } from './findBiller';
import {
  addBeneficiary,
  fetchTransactions,
  requestQuote,
} from './moneyRequests';

export const PLAN_PARAMS = { currency: 'ARS' } as const;

export function savePlan(holder: TestHolder, terms: PlanTerms): Promise<Plan> {
  return holder.request(planRoutes.savePlan, {
    params: PLAN_PARAMS,
    body: { ...terms, confirmation: { pin: holder.pin } },
  });
}

/** With `TEST_INVOICE` and `TEST_PRICES` its three payments total 157,500 ARS and cost 105 EUR. */
export async function preparePlanTerms(holder: TestHolder): Promise<PlanTerms> {
  const beneficiary = await addBeneficiary(holder, 'ARS');
  const biller = await findBiller(holder, 'Energía del Ceibo');
  const savedBill = await holder.request(billRoutes.saveBill, {
    // An invoice can be paid once across all holders.
    body: {
      billerId: biller.id,
      customerRef: String(randomInt(1e9, 1e10)),
      nickname: 'Luz',
    },
  });
  return {
    items: [
      { kind: 'transfer', beneficiaryId: beneficiary.id, amount: '150000' },
      { kind: 'bill', savedBillId: savedBill.id, amount: null },
      {
        kind: 'topup',
        phone: '011 15-2345-6789',
        carrier: 'claro',
        amount: '3000',
      },
    ],
    fundingCurrency: 'EUR',
    costCap: '120',
    schedule: { frequency: 'monthly', day: 31, timeZone: 'Europe/Madrid' },
  };
}

export async function createPlan(
  holder: TestHolder,
  terms: Partial<PlanTerms> = {},
): Promise<Plan> {
  return savePlan(holder, { ...(await preparePlanTerms(holder)), ...terms });
}

export async function fetchPlan(holder: TestHolder): Promise<Plan> {
  const { items } = await holder.request(planRoutes.listPlans);
  return items[0]!;
}

/** Previews and quotes a plan that euros fund. */
export async function prepareRun(holder: TestHolder): Promise<PlanRunRequest> {
  const { version, totalAmount } = await holder.request(planRoutes.previewRun, {
    params: PLAN_PARAMS,
  });
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    toAmount: totalAmount,
  });
  return {
    version,
    totalAmount,
    quoteId: quote.id,
    confirmation: { pin: holder.pin },
  };
}

export async function countPayments(holder: TestHolder): Promise<number> {
  const transactions = await fetchTransactions(holder);
  return transactions.filter(({ type }) =>
    ['transfer_out', 'bill', 'topup'].includes(type),
  ).length;
}
