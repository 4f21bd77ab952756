import {
  BILL_CURRENCIES,
  billerRoutes,
  type BillCountry,
} from '@orilla/contract/billers';
import { billRoutes, type PaymentApproval } from '@orilla/contract/bills';
import type { Currency } from '@orilla/contract/currency';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { topupRoutes, type TopupRequest } from '@orilla/contract/topups';
import { transactionRoutes } from '@orilla/contract/transactions';
import {
  findServicePayment,
  settleServicePayment,
} from '../sandbox/bills/servicePayments';
import { waitUntil } from '../waitUntil';
import type { SampleAction, SampleContext } from './SampleEvent';

export interface SampleBill {
  country: BillCountry;
  billerName: string;
  customerRef: string;
  nickname: string;
  /** For a biller that takes entered amounts. */
  amount?: string;
}

async function completePayment(
  { holder, server }: SampleContext,
  id: string,
): Promise<void> {
  await waitUntil(`the partner has payment ${id}`, () =>
    findServicePayment(server.database, id),
  );
  await settleServicePayment(server, { id });
  await waitUntil(`payment ${id} is completed`, async () => {
    const { status } = await holder.request(transactionRoutes.getReceipt, {
      params: { id },
    });
    return status === 'completed';
  });
}

/** Saves the bill and pays it, converting the whole amount if `from` is given. */
export function payBill(bill: SampleBill, from?: Currency): SampleAction {
  return async context => {
    const { request, pin } = context.holder;
    const { country, billerName, customerRef, nickname } = bill;
    const { items } = await request(billerRoutes.searchBillers, {
      query: { country, q: billerName },
    });
    const account = { billerId: items[0]!.id, customerRef };
    await request(billRoutes.saveBill, { body: { ...account, nickname } });
    const { invoices } = await request(billRoutes.enquireBill, {
      body: account,
    });
    const amount = bill.amount ?? invoices[0]!.amount;

    const approval: PaymentApproval = { confirmation: { pin } };
    if (from) {
      const quote = await request(exchangeRoutes.createQuote, {
        body: { from, to: BILL_CURRENCIES[country], toAmount: amount },
      });
      approval.quoteId = quote.id;
    }
    const { id } = await request(billRoutes.createBillPayment, {
      body: {
        ...account,
        ...approval,
        amount,
        invoiceNumber: invoices[0]?.number,
      },
    });
    await completePayment(context, id);
  };
}

export function topUpPhone(topup: TopupRequest): SampleAction {
  return async context => {
    const { request, pin } = context.holder;
    const { id } = await request(topupRoutes.createTopup, {
      body: { ...topup, confirmation: { pin } },
    });
    await completePayment(context, id);
  };
}
