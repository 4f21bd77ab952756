import { randomUUID } from 'node:crypto';
import type { Currency } from '@orilla/contract/currency';
import type { StatementQuery } from '@orilla/contract/statements';
import { completeDeposit } from '../../server/src/incoming/deposits';
import type { TestHolder } from './createTestHolder';
import type { TestServer } from './createTestServer';

export function buildStatementUrl(
  format: 'pdf' | 'csv',
  query: Partial<StatementQuery> = {},
): string {
  const parameters = new URLSearchParams({
    from: '2020-01-01',
    to: '2999-12-31',
    timeZone: 'Europe/Madrid',
    locale: 'en',
    ...query,
  });
  return `/statements/${format}?${parameters}`;
}

export function downloadFile(
  server: TestServer,
  holder: TestHolder,
  url: string,
) {
  return server.api.inject({
    url,
    headers: { authorization: `Bearer ${holder.token}` },
  });
}

export async function receiveDeposit(
  { context }: TestServer,
  { profileId }: TestHolder,
  deposit: {
    amount: string;
    currency?: Currency;
    counterparty?: string;
    externalRef?: string;
  },
): Promise<void> {
  await completeDeposit(context, {
    rail: 'test',
    key: randomUUID(),
    profileId,
    currency: 'EUR',
    ...deposit,
  });
}
