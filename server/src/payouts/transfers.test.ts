import { payoutRoutes } from '@orilla/contract/payouts';
import { expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  addBeneficiary,
  confirmQuote,
  fetchReceipt,
  fetchWallets,
  requestQuote,
} from '../../../test/server/moneyRequests';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';

const server = await createMoneyTestServer();

const TEN_EUROS = { from: 'EUR', to: 'ARS', fromAmount: '10' };

async function createSender(balances = { EUR: '100' }) {
  const holder = await server.createHolder({ balances });
  const beneficiary = await addBeneficiary(holder, 'ARS');
  const sendPesos = funding =>
    holder.request(payoutRoutes.createTransfer, {
      body: {
        ...funding,
        beneficiaryId: beneficiary.id,
        confirmation: { pin: holder.pin },
      },
    });
  return { holder, beneficiary, sendPesos };
}

test("sends an amount from the wallet of the beneficiary's currency", async () => {
  const { sendPesos } = await createSender({ ARS: '5000' });
  expect(await sendPesos({ amount: '4500' })).toMatchObject({
    type: 'transfer_out',
    currency: 'ARS',
    amount: '-4500.00',
    exchangeId: null,
  });
});

test('exchanges and holds together', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, TEN_EUROS);

  await sendPesos({ quoteId: quote.id });

  expect(await fetchWallets(holder)).toMatchObject({
    EUR: { balance: '90.00' },
    ARS: { balance: '15000.00', heldAmount: '15000.00' },
  });
});

test('pays the exact target and leaves the remainder in the wallet', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    toAmount: '100000',
  });

  const transfer = await sendPesos({ quoteId: quote.id });

  expect(transfer.amount).toBe('-100000.00');
  expect((await fetchWallets(holder)).ARS.availableBalance).toBe('5.00');
});

test('shows the conversion and the beneficiary on the receipt', async () => {
  const { holder, beneficiary, sendPesos } = await createSender();
  const quote = await requestQuote(holder, TEN_EUROS);

  const { id } = await sendPesos({ quoteId: quote.id });

  expect(await fetchReceipt(holder, id)).toMatchObject({
    beneficiary,
    conversion: {
      fromAmount: '10.00',
      toAmount: '15000.00',
      rate: '1500',
      fee: '0.00',
    },
    expectedAt: expect.any(String),
  });
});

test('keeps the converted money in its wallet if the payout fails', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, TEN_EUROS);
  const { id } = await sendPesos({ quoteId: quote.id });

  await settleOutgoingPayment(server.context, id, {
    status: 'failed',
    reason: 'account_closed',
  });

  expect(await fetchWallets(holder)).toMatchObject({
    EUR: { balance: '90.00' },
    ARS: { availableBalance: '15000.00' },
  });
});

test('a refused send undoes its exchange', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, { ...TEN_EUROS, to: 'PEN' });

  await expect(sendPesos({ quoteId: quote.id })).rejects.toMatchObject({
    code: 'currency_mismatch',
  });

  expect((await fetchWallets(holder)).EUR.balance).toBe('100.00');
});

test('refuses a quote that expired during PIN entry', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, TEN_EUROS);
  server.clock.advance({ seconds: 31 });
  await expect(sendPesos({ quoteId: quote.id })).rejects.toMatchObject({
    code: 'quote_expired',
  });
});

test("refuses another holder's quote", async () => {
  const { sendPesos } = await createSender();
  const quote = await requestQuote(await server.createHolder(), TEN_EUROS);
  await expect(sendPesos({ quoteId: quote.id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a send and an exchange cannot both use one quote', async () => {
  const { holder, sendPesos } = await createSender();
  const quote = await requestQuote(holder, TEN_EUROS);
  const outcomes = await countOutcomes([
    sendPesos({ quoteId: quote.id }),
    confirmQuote(holder, quote),
  ]);
  expect(outcomes).toEqual({ ok: 1, quote_used: 1 });
});
