import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import { securityRoutes } from '@orilla/contract/security';
import { trackingRoutes } from '@orilla/contract/tracking';
import { expect } from '@playwright/test';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
import { test } from './support/pageTest';

async function reloadUntilVisible(page, selector) {
  await expect(async () => {
    await page.reload();
    expect(await page.locator(selector).count()).toBe(1);
  }).toPass();
}

test('payment requests', async ({ page, sandbox, capture }) => {
  const { email, request } = await sandbox.createHolder();
  for (const body of [
    { currency: 'USDT', amount: '1250.125' },
    { currency: 'ARS', amount: '640000' },
    { currency: 'EUR', amount: '42.50', note: 'Cena del viernes' },
  ] as const) {
    const { url } = await request(paymentRequestRoutes.createPaymentRequest, {
      body,
    });
    await page.goto(url!);
    await capture(`request-${body.currency}`);
  }

  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '42.50' },
  });
  await reloadUntilVisible(page, '.badge.success');
  await capture('request-paid');
});

test('a tracked payment', async ({ page, sandbox, capture }) => {
  const holder = await sandbox.createHolder({ balances: { ARS: '10000' } });
  const params = { id: (await createPendingTransfer(sandbox, holder)).id };
  const { url } = await holder.request(trackingRoutes.ensureTrackingLink, {
    params,
  });
  await page.goto(url);
  await capture('tracking-pending');

  for (const [status, badge] of [
    ['completed', '.badge.success'],
    ['reversed', '.badge.error'],
  ] as const) {
    await sandbox.request(payoutCalls.settlePayout, {
      params,
      body: { status },
    });
    await reloadUntilVisible(page, badge);
    await capture(`tracking-${status}`);
  }
});

test('a balance letter, and a link that is not available', async ({
  page,
  sandbox,
  capture,
}) => {
  const { request } = await sandbox.createHolder({
    kycStatus: 'approved',
    balances: { EUR: '12500', ARS: '640000' },
  });
  const { url } = await request(balanceLetterRoutes.createLetter, {
    body: { locale: 'en', timeZone: 'Europe/Madrid' },
  });
  await page.goto(url);
  await capture('letter');
  await page.goto(url.slice(0, -1));
  await capture('unavailable');
});

test('locking an account', async ({ page, sandbox, urls, capture }) => {
  const { request, pin } = await sandbox.createHolder();
  const { lockCode } = await request(securityRoutes.createLockCode, {
    body: { confirmation: { pin } },
  });
  async function submitCode(code: string) {
    await page.goto(`${urls.api}/lock`);
    await page.getByRole('textbox').fill(code);
    await page.getByRole('button').click();
  }

  await page.goto(`${urls.api}/lock`);
  await capture('lock');
  await submitCode('ABCD-EFGH');
  await capture('lock-refused');
  // A body over the size limit is the one error that does not affect the other flows.
  await submitCode('A'.repeat(70_000));
  await capture('error');
  await submitCode(lockCode);
  await capture('locked');
});
