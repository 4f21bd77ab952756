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

describe('matching', () => {
  test('one deposit pays only the oldest matching request', async () => {
    const holder = await server.createHolder();
    await createRequest(holder);
    await createRequest(holder);
    const deposit = buildDeposit(holder);

    await Promise.all([
      completeDeposit(context, deposit),
      completeDeposit(context, deposit),
    ]);

    expect(await fetchStatuses(holder)).toEqual(['paid', 'open']);
  });

  test('concurrent deposits pay one request each', async () => {
    const holder = await server.createHolder();
    await createRequest(holder);
    await createRequest(holder);

    await Promise.all([
      completeDeposit(context, buildDeposit(holder)),
      completeDeposit(context, buildDeposit(holder)),
    ]);

    expect(await fetchStatuses(holder)).toEqual(['paid', 'paid']);
  });

  test('another amount, currency or holder does not match', async () => {
    const holder = await server.createHolder();
    await createRequest(holder);

    await completeDeposit(context, buildDeposit(holder, { amount: '39.99' }));
    await completeDeposit(context, buildDeposit(holder, { currency: 'PEN' }));
    await completeDeposit(context, buildDeposit(await server.createHolder()));

    expect(await fetchStatuses(holder)).toEqual(['open']);
  });

  test('a deposit first seen before the request does not pay it', async () => {
    const holder = await server.createHolder();
    const deposit = buildDeposit(holder);
    await recordDeposit(context, deposit);
    server.clock.advance({ seconds: 1 });
    await createRequest(holder);

    await completeDeposit(context, deposit);

    expect(await fetchStatuses(holder)).toEqual(['open']);
  });

  test('a cancelled request is not paid', async () => {
    const holder = await server.createHolder();
    const { id } = await createRequest(holder);
    await holder.request(routes.revokePaymentRequest, { params: { id } });

    await completeDeposit(context, buildDeposit(holder));

    expect(await fetchStatuses(holder)).toEqual(['cancelled']);
  });

  test('an instant transfer pays a request', async () => {
    const holder = await server.createHolder();
    const sender = await server.createHolder({ balances: { EUR: '40' } });
    await createRequest(holder);

    await requestInstantTransfer(
      sender,
      await createRecipient(sender, holder),
      { currency: 'EUR', amount: '40' },
    );

    expect(await fetchStatuses(holder)).toEqual(['paid']);
  });

  test('a recall reopens the request and tells the holder', async () => {
    const holder = await server.createHolder();
    await createRequest(holder);
    const deposit = buildDeposit(holder);
    await completeDeposit(context, deposit);

    await recallDeposit(context, deposit);

    expect(await fetchStatuses(holder)).toEqual(['open']);
    expect(await fetchNoticeKinds(holder)).toContain('request_reopened');
  });
});

describe('reopening', () => {
  async function createPaidRequest(holder) {
    const params = { id: (await createRequest(holder)).id };
    await completeDeposit(context, buildDeposit(holder));
    const { transactionId } = await holder.request(routes.getPaymentRequest, {
      params,
    });
    return { params, body: { transactionId } };
  }

  test('the holder can reopen a paid request', async () => {
    const holder = await server.createHolder();
    const input = await createPaidRequest(holder);

    const request = await holder.request(routes.reopenPaymentRequest, input);

    expect(request).toMatchObject({ status: 'open', transactionId: null });
  });

  test('a repeat does not undo the next payment', async () => {
    const holder = await server.createHolder();
    const input = await createPaidRequest(holder);
    await holder.request(routes.reopenPaymentRequest, input);
    await completeDeposit(context, buildDeposit(holder));

    await holder.request(routes.reopenPaymentRequest, input);

    expect(await fetchStatuses(holder)).toEqual(['paid']);
  });

  test('another holder is refused', async () => {
    const input = await createPaidRequest(await server.createHolder());
    const otherHolder = await server.createHolder();

    await expect(
      otherHolder.request(routes.reopenPaymentRequest, input),
    ).rejects.toMatchObject({ code: 'not_found' });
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
    const { url } = await createRequest(holder);
    expect((await server.api.inject(url)).body).toContain(
      collectionAccount.iban,
    );

    await completeDeposit(context, buildDeposit(holder));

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
