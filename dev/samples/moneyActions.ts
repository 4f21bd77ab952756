import {
  beneficiaryRoutes,
  type BeneficiaryRequest,
} from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { payoutRoutes } from '@orilla/contract/payouts';
import { transactionRoutes } from '@orilla/contract/transactions';
import { depositCalls } from '../sandbox/deposits/contract';
import { payoutCalls, type SettledStatus } from '../sandbox/payouts/contract';
import { findPayout } from '../sandbox/payouts/payoutState';
import { waitUntil } from '../waitUntil';
import type { SampleAction, SampleContext } from './SampleEvent';

async function savePayee(
  { holder }: SampleContext,
  body: BeneficiaryRequest,
): Promise<string> {
  const { id } = await holder.request(beneficiaryRoutes.createBeneficiary, {
    body,
  });
  return id;
}

async function settlePayout(
  { holder, sandbox, server }: SampleContext,
  id: string,
  status: SettledStatus,
): Promise<void> {
  const params = { id };
  await waitUntil(`a rail has payout ${id}`, () =>
    findPayout(server.database, id),
  );
  await sandbox.request(payoutCalls.settlePayout, { params, body: { status } });
  await waitUntil(`payout ${id} is ${status}`, async () => {
    const receipt = await holder.request(transactionRoutes.getReceipt, {
      params,
    });
    return receipt.status === status;
  });
}

export function receiveMoney(
  amount: string,
  currency: Currency,
  senderName?: string,
): SampleAction {
  return ({ holder: { email }, sandbox }) =>
    sandbox.request(depositCalls.sendDeposit, {
      body: { email, currency, amount, senderName, finalitySeconds: 0 },
    });
}

export function exchangeMoney(
  fromAmount: string,
  from: Currency,
  to: Currency,
): SampleAction {
  return async ({ holder }) => {
    const { id: quoteId } = await holder.request(exchangeRoutes.createQuote, {
      body: { from, to, fromAmount },
    });
    await holder.request(exchangeRoutes.createExchange, { body: { quoteId } });
  };
}

/** `toAmount` is in the payee's currency and is converted from the wallet of `from`. */
export function sendMoney(
  toAmount: string,
  payee: BeneficiaryRequest,
  from: Currency,
  status: SettledStatus = 'completed',
): SampleAction {
  return async context => {
    const { request, pin } = context.holder;
    const beneficiaryId = await savePayee(context, payee);
    const { id: quoteId } = await request(exchangeRoutes.createQuote, {
      body: { from, to: payee.currency, toAmount },
    });
    const { id } = await request(payoutRoutes.createTransfer, {
      body: { beneficiaryId, quoteId, confirmation: { pin } },
    });
    await settlePayout(context, id, status);
  };
}

export function withdrawMoney(
  amount: string,
  payee: BeneficiaryRequest,
): SampleAction {
  return async context => {
    const { request, pin } = context.holder;
    const { id } = await request(payoutRoutes.createWithdrawal, {
      body: {
        beneficiaryId: await savePayee(context, payee),
        currency: payee.currency,
        amount,
        confirmation: { pin },
      },
    });
    await settlePayout(context, id, 'completed');
  };
}
