import {
  balanceLetterRoutes,
  LETTER_VALIDITY_DAYS,
} from '@orilla/contract/balanceLetters';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import type { TestHolder } from '../../../test/server/createTestHolder';
import { requestWithdrawal } from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { receiveDeposit } from '../../../test/server/statementRequests';

const server = await createMoneyTestServer();

function createHolder(fullName = 'Ana Ejemplo') {
  return server.createHolder({
    fullName,
    kycStatus: 'approved',
    balances: { EUR: '1200', ARS: '150000' },
  });
}

function createLetter(holder: TestHolder) {
  return holder.request(balanceLetterRoutes.createLetter, {
    body: { locale: 'en', timeZone: 'Europe/Madrid' },
  });
}

function openPage({ url }: { url: string }) {
  return server.api.inject(new URL(url).pathname);
}

test('the page keeps the balances of the time of issue', async () => {
  const holder = await createHolder();
  const letter = await createLetter(holder);
  await receiveDeposit(server, holder, { amount: '5' });

  const { body } = await openPage(letter);

  expect(body).toContain(letter.reference);
  expect(body).toMatch(/€1\.200,00.*ARS\s150\.000,00.*€1\.300,00/s);
});

test('money held for a pending payment is not stated', async () => {
  const holder = await createHolder();
  await requestWithdrawal(holder, '700', 'EUR');

  expect((await openPage(await createLetter(holder))).body).toContain(
    '€500,00',
  );
});

test('markup in a name stays text on the page', async () => {
  const letter = await createLetter(await createHolder('<b>Ana</b> Ejemplo'));

  expect((await openPage(letter)).body).toContain('&lt;b&gt;Ana&lt;/b&gt;');
});

test('a revoked letter is not confirmed', async () => {
  const holder = await createHolder();
  const letter = await createLetter(holder);

  await holder.request(balanceLetterRoutes.revokeLetter, { params: letter });

  expect((await openPage(letter)).statusCode).toBe(404);
});

test('an expired letter is not confirmed', async () => {
  const letter = await createLetter(await createHolder());

  server.clock.advance({ days: LETTER_VALIDITY_DAYS + 1 });

  expect((await openPage(letter)).statusCode).toBe(404);
});

test("a holder can neither download nor revoke another's letter", async () => {
  const letter = await createLetter(await createHolder());
  const otherHolder = await createHolder();

  await otherHolder.request(balanceLetterRoutes.revokeLetter, {
    params: letter,
  });

  expect((await openPage(letter)).statusCode).toBe(200);
  await expect(
    otherHolder.request(balanceLetterRoutes.downloadLetter, { params: letter }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('an unverified holder gets no letter', async () => {
  await expect(createLetter(await server.createHolder())).rejects.toMatchObject(
    {
      code: 'kyc_required',
    },
  );
});

test('a holder with a frozen wallet gets no letter', async () => {
  const holder = await createHolder();
  await restrictWallet(server.context, {
    profileId: holder.profileId,
    currency: 'EUR',
    status: 'frozen',
  });

  await expect(createLetter(holder)).rejects.toMatchObject({
    code: 'letter_unavailable',
  });
});
