import { authRoutes } from '@orilla/contract/auth';
import { localeSchema } from '@orilla/contract/common';
import { securityRoutes } from '@orilla/contract/security';
import { expect } from '@playwright/test';
import { messageCalls } from '../../dev/sandbox/messages/contract';
import { payoutCalls } from '../../dev/sandbox/payouts/contract';
import { createPendingTransfer } from '../browser/support/createPendingTransfer';
import { test } from './support/pageTest';

test('a code, a security alert and a notice', async ({
  page,
  sandbox,
  capture,
  locale: browserLocale,
}) => {
  const locale = localeSchema.parse(new Intl.Locale(browserLocale!).language);
  const holder = await sandbox.createHolder({
    locale,
    balances: { ARS: '10000' },
  });
  const { email, pin } = holder;
  async function listMails() {
    const query = { to: email };
    return (await sandbox.request(messageCalls.listMessages, { query })).items;
  }
  async function captureMail(name: string, causeMail: () => Promise<unknown>) {
    const previousCount = (await listMails()).length;
    await causeMail();
    await expect.poll(listMails).toHaveLength(previousCount + 1);
    await page.setContent((await listMails())[0]!.html!);
    await capture(name);
  }

  await captureMail('code', () =>
    holder.request(authRoutes.requestCode, { body: { email, locale } }),
  );
  await captureMail('security-alert', () =>
    holder.request(securityRoutes.createLockCode, {
      body: { confirmation: { pin } },
    }),
  );
  const { id } = await createPendingTransfer(sandbox, holder);
  await captureMail('notice', () =>
    sandbox.request(payoutCalls.settlePayout, {
      params: { id },
      body: { status: 'failed' },
    }),
  );
});
