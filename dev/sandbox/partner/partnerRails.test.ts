import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/server/createTestDatabase';
import { startStack } from '../../startStack';
import { generateCustomerRef } from '../bills/scenarios';
import { settleServicePayment } from '../bills/servicePayments';
import { SAMPLE_ADDRESS } from '../cards/createActiveCard';

// The contract of the partner's rails: the production adapters, with the sandbox at the far end.
const database = await createTestDatabase();
const { context, stop } = await startStack({
  environment: {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '10',
    LOG_LEVEL: 'silent',
  },
});
afterAll(async () => {
  await stop();
  await database.drop();
});
const { balances, bills, cards, ibans, localDeposits } = context.rails;
const holder = { holderId: uuidv7(), holderName: 'Ana Ejemplo' };

describe('local deposits', () => {
  const accountRequest = { ...holder, currency: 'ARS' };

  test('a repeated request returns the same account', async () => {
    const account = await localDeposits.openAccount(accountRequest);
    expect(await localDeposits.openAccount(accountRequest)).toEqual(account);
  });

  test('a repeated checkout id returns the same page', async () => {
    const { accountRef } = await localDeposits.openAccount(accountRequest);
    const request = {
      id: uuidv7(),
      accountRef,
      currency: 'ARS',
      amount: '100',
      returnUrl: 'https://orilla.example/return',
    };
    const checkout = await localDeposits.createCheckout(request);
    expect(await localDeposits.createCheckout(request)).toEqual(checkout);
  });
});

describe('IBANs', () => {
  test('a request can be repeated', async () => {
    const request = {
      ...holder,
      id: uuidv7(),
      birthDate: '1990-05-17',
      residenceCountry: 'ES',
    };
    await ibans.requestIban(request);
    expect(await ibans.requestIban(request)).toEqual({});
  });

  test('an id can be closed before it is requested', async () => {
    expect(await ibans.closeIban(uuidv7())).toEqual({});
  });
});

describe('cards', () => {
  const request = {
    id: uuidv7(),
    program: 'EU_VISA',
    holderName: holder.holderName,
    deliveryAddress: SAMPLE_ADDRESS,
  };

  test('a repeated id returns the same card', async () => {
    const card = await cards.issueCard(request);
    expect(await cards.issueCard(request)).toEqual(card);
  });

  test('a cancellation can be repeated', async () => {
    await cards.issueCard(request);
    await cards.cancelCard(request.id);
    expect(await cards.cancelCard(request.id)).toEqual({});
  });
});

describe('bills and top-ups', () => {
  test('an id that was never submitted is unknown', async () => {
    expect(await bills.enquire(uuidv7())).toEqual({ status: 'unknown' });
  });

  test('concurrent submissions debit the settlement account once', async () => {
    const payment = {
      id: uuidv7(),
      currency: 'ARS',
      amount: '2000',
      service: { type: 'topup', phone: '+5491123456789', carrier: 'Claro' },
    };
    await Promise.all([bills.submit(payment), bills.submit(payment)]);
    await settleServicePayment(context, payment);
    expect(await bills.enquire(payment.id)).toMatchObject({
      status: 'completed',
    });
    expect(await balances.bills.listBalances(context)).toEqual([
      { currency: 'ARS', amount: '-2000' },
    ]);
  });

  test.each([
    ['unknownCustomer', 'customer_not_found'],
    ['billerDown', 'biller_unavailable'],
  ])('the enquiry for %s is refused with %s', async (scenario, code) => {
    const { items } = await bills.listBillers(undefined);
    await expect(
      bills.getCustomer(items[0].id, generateCustomerRef(scenario)),
    ).rejects.toMatchObject({ code });
  });
});
