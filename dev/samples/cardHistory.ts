import type { CardProgram } from '@orilla/contract/cardPrograms';
import { cardRoutes } from '@orilla/contract/cards';
import type { Currency } from '@orilla/contract/currency';
import type { PurchaseEventKind } from '@orilla/contract/partner/cards';
import { cardCalls } from '../sandbox/cards/contract';
import { createActiveCard } from '../sandbox/cards/createActiveCard';
import type { MerchantId } from '../sandbox/cards/merchants';
import type { SampleAction, SampleContext, SampleHistory } from './SampleEvent';

async function getCardParams({
  holder,
}: SampleContext): Promise<{ id: string }> {
  const { items } = await holder.request(cardRoutes.listCards);
  return { id: items[0]!.id };
}

function addCard(
  program: CardProgram,
  fundingCurrency: Currency,
): SampleAction {
  return ({ sandbox, holder }) =>
    createActiveCard(sandbox, holder, program, fundingCurrency);
}

function payMerchant(
  merchantId: MerchantId,
  amount: string,
  kinds: PurchaseEventKind[] = ['authorization', 'clearing'],
): SampleAction {
  return async context => {
    const params = await getCardParams(context);
    let purchaseId: string | undefined;
    for (const kind of kinds) {
      const purchase = await context.sandbox.request(cardCalls.sendEvent, {
        params,
        body: { kind, merchantId, amount, purchaseId },
      });
      purchaseId = purchase.id;
    }
  };
}

function runWhileFrozen(action: SampleAction): SampleAction {
  return async context => {
    const { request, pin } = context.holder;
    const params = await getCardParams(context);
    await request(cardRoutes.freezeCard, { params });
    await action(context);
    await request(cardRoutes.unfreezeCard, {
      params,
      body: { confirmation: { pin } },
    });
  };
}

export const CARD_HISTORY: SampleHistory = {
  lucia: [
    [35, addCard('EU_VISA', 'EUR')],
    [30, payMerchant('supermarket', '41.85')],
    [25, payMerchant('hotel', '96')],
    [
      18,
      payMerchant('bookshop', '18.99', ['authorization', 'clearing', 'refund']),
    ],
    [5, payMerchant('metro', '12.20')],
    [4, runWhileFrozen(payMerchant('airline', '310', ['authorization']))],
    [3, payMerchant('limaAtm', '200', ['cash_withdrawal'])],
    [1, payMerchant('supermarket', '23.40', ['authorization'])],
  ],
  mateo: [
    [26, addCard('PE_MC', 'USDT')],
    [22, payMerchant('cevicheria', '86')],
    [11, payMerchant('tokyoAtm', '10000', ['cash_withdrawal'])],
    [10, payMerchant('ramen', '4800')],
  ],
};
