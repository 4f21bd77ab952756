import { randomUUID } from 'node:crypto';
import { parseEpcQr } from '@orilla/contract/accounts/epcQr';
import { buildIban } from '@orilla/contract/accounts/iban';
import {
  paymentRequestRoutes as routes,
  REQUEST_VALIDITY_DAYS,
} from '@orilla/contract/paymentRequests';
import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchNoticeKinds } from '../../../test/server/fetchNotices';
import {
  createRecipient,
  requestInstantTransfer,
} from '../../../test/server/instantTransferRequests';
import { closeAccount } from '../deletion/closeAccount';
import {
  completeDeposit,
  recallDeposit,
  recordDeposit,
} from '../incoming/deposits';
import { withLedger } from '../ledger/withLedger';
import { buildQrText } from './buildQrText';

const collectionAccount = {
  holderName: 'Orilla',
  iban: buildIban('DE', '999999990000000002'),
  bic: 'TESTDE20',
};
const server = await createMoneyTestServer({ rails: { collectionAccount } });
const { context } = server;

function createRequest(holder, details = {}) {
  return holder.request(routes.createPaymentRequest, {
    body: { currency: 'EUR', amount: '40', ...details },
  });
}

function buildDeposit({ profileId }, details = {}) {
  return {
    rail: 'SEPA',
    key: randomUUID(),
    profileId,
    currency: 'EUR',
    amount: '40.00',
    ...details,
  };
}

/** Oldest first. */
async function fetchStatuses(holder) {
  const { items } = await holder.request(routes.listPaymentRequests, {
    query: {},
  });
  return items.map(request => request.status).toReversed();
}

async function fetchMatchIds(holder, { id }) {
  const { items } = await holder.request(routes.listMatchingPayments, {
    params: { id },
    query: {},
  });
  return items.map(payment => payment.id);
}

function markPaid(holder, { id }, payment) {
  return holder.request(routes.markRequestPaid, {
    params: { id },
    body: { transactionId: payment.id },
  });
}

describe('matching', () => {
  test('a deposit of the same amount is announced, and leaves the request open', async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);

    const payment = await completeDeposit(context, buildDeposit(holder));

    expect(await fetchStatuses(holder)).toEqual(['open']);
    expect(await fetchMatchIds(holder, request)).toEqual([payment.id]);
    expect(await fetchNoticeKinds(holder)).toContain('request_paid');
  });

  test('another amount, currency or holder does not match', async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);

    await completeDeposit(context, buildDeposit(holder, { amount: '39.99' }));
    await completeDeposit(context, buildDeposit(holder, { currency: 'PEN' }));
    await completeDeposit(context, buildDeposit(await server.createHolder()));

    expect(await fetchMatchIds(holder, request)).toEqual([]);
    expect(await fetchNoticeKinds(holder)).not.toContain('request_paid');
  });

  test('a deposit first seen before the request does not match', async () => {
    const holder = await server.createHolder();
    const deposit = buildDeposit(holder);
    await recordDeposit(context, deposit);
    server.clock.advance({ seconds: 1 });
    const request = await createRequest(holder);

    await completeDeposit(context, deposit);

    expect(await fetchMatchIds(holder, request)).toEqual([]);
  });

  test('a deposit after the cancellation does not match', async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);
    await holder.request(routes.revokePaymentRequest, {
      params: { id: request.id },
    });

    await completeDeposit(context, buildDeposit(holder));

    expect(await fetchMatchIds(holder, request)).toEqual([]);
  });

  test('an instant transfer matches', async () => {
    const holder = await server.createHolder();
    const sender = await server.createHolder({ balances: { EUR: '40' } });
    const request = await createRequest(holder);

    await requestInstantTransfer(
      sender,
      await createRecipient(sender, holder),
      { currency: 'EUR', amount: '40' },
    );

    expect(await fetchMatchIds(holder, request)).toHaveLength(1);
  });
});

describe('marking as paid', () => {
  test('pays the request that the holder chose, not the oldest', async () => {
    const holder = await server.createHolder();
    await createRequest(holder);
    const request = await createRequest(holder);
    const payment = await completeDeposit(context, buildDeposit(holder));

    await markPaid(holder, request, payment);

    expect(await fetchStatuses(holder)).toEqual(['open', 'paid']);
  });

  test('can be repeated after a lost reply', async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);
    const payment = await completeDeposit(context, buildDeposit(holder));

    const paidRequest = await markPaid(holder, request, payment);

    expect(await markPaid(holder, request, payment)).toEqual(paidRequest);
  });

  test('lets one payment pay one request', async () => {
    const holder = await server.createHolder();
    const requests = [await createRequest(holder), await createRequest(holder)];
    const payment = await completeDeposit(context, buildDeposit(holder));

    const outcomes = await countOutcomes(
      requests.map(request => markPaid(holder, request, payment)),
    );

    expect(outcomes).toEqual({ ok: 1, not_found: 1 });
  });

  test("refuses another holder's payment", async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);
    const otherHolder = await server.createHolder();
    const payment = await completeDeposit(context, buildDeposit(otherHolder));

    await expect(markPaid(holder, request, payment)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('is undone by a recall, and the holder is told', async () => {
    const holder = await server.createHolder();
    const request = await createRequest(holder);
    const deposit = buildDeposit(holder);
    await markPaid(holder, request, await completeDeposit(context, deposit));

    await recallDeposit(context, deposit);

    expect(await fetchStatuses(holder)).toEqual(['open']);
    expect(await fetchMatchIds(holder, request)).toEqual([]);
    expect(await fetchNoticeKinds(holder)).toContain('request_reopened');
  });
});

test("a holder can neither read nor revoke another holder's request", async () => {
  const { id } = await createRequest(await server.createHolder());
  const otherHolder = await server.createHolder();

  const outcomes = await countOutcomes([
    otherHolder.request(routes.getPaymentRequest, { params: { id } }),
    otherHolder.request(routes.revokePaymentRequest, { params: { id } }),
  ]);

  expect(outcomes).toEqual({ not_found: 2 });
});

test("a euro request's QR code is an EPC payment with the reference", () => {
  const instructions = {
    kind: 'iban',
    ...collectionAccount,
    reference: 'RF18539007547034',
  };

  const text = buildQrText(instructions, '40.00', 'https://orilla.example');

  expect(parseEpcQr(text)).toMatchObject({ name: 'Orilla', amount: '40.00' });
  expect(text.split('\n')[9]).toBe(instructions.reference);
});

describe('the public page', () => {
  test('keeps a name and a note with markup as text', async () => {
    const holder = await server.createHolder({ fullName: '<b>Ana Ejemplo' });
    const { url } = await createRequest(holder, { note: '<script>1</script>' });

    const { body } = await server.api.inject(url);

    expect(body).toContain('&lt;b&gt;Ana E.');
    expect(body).toContain('&lt;script&gt;1&lt;/script&gt;');
  });

  test('is not indexed or cached, and sends no referrer', async () => {
    const { url } = await createRequest(await server.createHolder());

    expect((await server.api.inject(url)).headers).toMatchObject({
      'x-robots-tag': 'noindex',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  test('keeps its token out of the log', async () => {
    const { url } = await createRequest(await server.createHolder());

    await server.api.inject(url);

    const log = server.logLines.join();
    expect(log).toContain('/pay/:token');
    expect(log).not.toContain(url.split('/').at(-1));
  });

  test('shows the deposit details only until the request is paid', async () => {
    const holder = await server.createHolder();
    const { id, url } = await createRequest(holder);
    expect((await server.api.inject(url)).body).toContain(
      collectionAccount.iban,
    );

    const payment = await completeDeposit(context, buildDeposit(holder));
    await markPaid(holder, { id }, payment);

    const { body } = await server.api.inject(`${url}?lang=es`);
    expect(body).toContain('Pagada');
    expect(body).not.toContain(collectionAccount.iban);
  });

  test('is unavailable once the account is closed', async () => {
    const holder = await server.createHolder();
    const { url } = await createRequest(holder);

    await withLedger(context, [holder.profileId], ledger =>
      closeAccount(ledger, holder.profileId),
    );

    expect((await server.api.inject(url)).statusCode).toBe(404);
  });

  test('is unavailable once the request has expired', async () => {
    const { url } = await createRequest(await server.createHolder());

    server.clock.advance({ days: REQUEST_VALIDITY_DAYS + 1 });

    expect((await server.api.inject(url)).statusCode).toBe(404);
  });
});
