import assert from 'node:assert/strict';
import { billRoutes } from '@orilla/contract/bills';
import type { ErrorCode } from '@orilla/contract/errors';
import { payoutRoutes } from '@orilla/contract/payouts';
import type { Route } from '@orilla/contract/route';
import { topupRoutes } from '@orilla/contract/topups';
import type { TransactionStatus } from '@orilla/contract/transactions';
import { TEST_INVOICE } from '../../../server/railFixtures';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawMoney } from '../drawMoney';
import { findOutflowRefusal, getAvailable, type Money } from '../model';
import { sendMoneyRequest } from '../sendMoneyRequest';
import { fundPayment, type Funding } from './exchanges';

export interface Payment extends Money {
  id: string;
  status: TransactionStatus;
  isSubmitted: boolean;
  /** Set for a bill. Each customer has one invoice. */
  customerRef?: string;
}

interface PaymentRequest {
  route: Route;
  body: object;
  funding: Funding;
  /** A refusal that precedes those of the wallet. */
  refusal?: ErrorCode;
}

export function holdPayment(
  { payments }: Simulation,
  id: string,
  money: Money,
) {
  money.holder.wallets[money.currency].held += money.amount;
  payments.set(id, { ...money, id, status: 'pending', isSubmitted: false });
}

async function startPayment(
  simulation: Simulation,
  money: Money,
  { route, body, funding, refusal }: PaymentRequest,
) {
  const { holder, currency, amount } = money;
  const { outcome, response } = await sendMoneyRequest(simulation, {
    holder,
    route,
    body: { ...body, quoteId: funding.quoteId },
    expectedRefusal:
      funding.refusal ??
      refusal ??
      findOutflowRefusal(funding.wallets, currency, amount),
  });
  if (response) {
    holder.wallets = funding.wallets;
    holdPayment(simulation, response.id, money);
  }
  return outcome;
}

function buildPayoutBody({ holder, currency, amount }: Money) {
  return {
    currency,
    amount: formatUnits(amount, currency),
    beneficiaryId: holder.beneficiaryIds[currency],
    confirmation: holder.confirmation,
  };
}

export async function withdrawMoney(simulation: Simulation) {
  const money = drawMoney(simulation);
  return startPayment(simulation, money, {
    route: payoutRoutes.createWithdrawal,
    body: buildPayoutBody(money),
    funding: { wallets: money.holder.wallets },
  });
}

export async function sendMoney(simulation: Simulation) {
  const money = drawMoney(simulation);
  const { beneficiaryId, amount } = buildPayoutBody(money);
  const funding = await fundPayment(simulation, money);
  return startPayment(simulation, money, {
    route: payoutRoutes.createTransfer,
    body: funding.quoteId ? { beneficiaryId } : { beneficiaryId, amount },
    funding,
  });
}

export async function payBill(simulation: Simulation) {
  const { random, holders, biller, payments } = simulation;
  const { number: invoiceNumber, amount } = TEST_INVOICE;
  // A narrow, moving range makes holders meet on one invoice.
  const customerRef = String(
    1e9 + Math.floor(payments.size / 20) * 10 + random.drawInteger(0, 5),
  );
  const isPaid = [...payments.values()].some(
    payment =>
      payment.customerRef === customerRef &&
      ['pending', 'completed'].includes(payment.status),
  );
  const money = {
    holder: random.drawItem(holders),
    currency: 'ARS',
    amount: BigInt(amount) * 100n,
    customerRef,
  };
  return startPayment(simulation, money, {
    route: billRoutes.createBillPayment,
    body: { billerId: biller.id, customerRef, invoiceNumber, amount },
    funding: await fundPayment(simulation, money),
    refusal: isPaid ? 'invoice_already_paid' : undefined,
  });
}

export async function topUpPhone(simulation: Simulation) {
  const { random, holders } = simulation;
  const amount = BigInt(random.drawInteger(3_00, 200_00));
  const money = { holder: random.drawItem(holders), currency: 'PEN', amount };
  return startPayment(simulation, money, {
    route: topupRoutes.createTopup,
    body: {
      phone: '+51912345678',
      carrier: 'Claro',
      amount: formatUnits(amount, 'PEN'),
    },
    funding: await fundPayment(simulation, money),
  });
}

/** The two withdrawals are equal, so the result does not depend on which one wins. */
export async function raceWithdrawals(simulation: Simulation) {
  const { holder, currency } = drawMoney(simulation);
  const amount = getAvailable(holder.wallets[currency]) / 2n + 1n;
  if (findOutflowRefusal(holder.wallets, currency, amount)) {
    return 'skipped';
  }
  const money = { holder, currency, amount };
  const requestWithdrawal = () =>
    holder
      .request(payoutRoutes.createWithdrawal, { body: buildPayoutBody(money) })
      .then(
        ({ id }) => holdPayment(simulation, id, money),
        error => error.code,
      );
  const refusals = await Promise.all([
    requestWithdrawal(),
    requestWithdrawal(),
  ]);
  assert.deepEqual(refusals.sort(), ['insufficient_balance', undefined]);
}
