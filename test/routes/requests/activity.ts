import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import { monthlyTotalsRoutes } from '@orilla/contract/monthlyTotals';
import { holderRoutes } from '@orilla/contract/staff/holders';
import { statementRoutes } from '@orilla/contract/statements';
import { transactionRoutes } from '@orilla/contract/transactions';
import { walletRoutes } from '@orilla/contract/wallets';
import { subDays } from 'date-fns/subDays';
import { toUtcDate } from '../../../server/src/calendar/calendarDates';
import type { TestHolder } from '../../server/createTestHolder';
import type { TestServer } from '../../server/createTestServer';
import { fetchTransactions } from '../../server/moneyRequests';
import { createVerifiedHolder } from '../createVerifiedHolder';
import {
  defineHolderRequest,
  defineLinkRequest,
  defineStaffRequest,
} from '../defineRequest';

const TIME_ZONE = 'Europe/Madrid';
const LETTER_OPTIONS = { locale: 'en', timeZone: TIME_ZONE } as const;

function createLetter({ request }: TestHolder) {
  return request(balanceLetterRoutes.createLetter, { body: LETTER_OPTIONS });
}

async function selectNewLetter(holder: TestHolder) {
  return { params: { id: (await createLetter(holder)).id } };
}

async function selectTransaction(holder: TestHolder) {
  const [transaction] = await fetchTransactions(holder);
  return { params: { id: transaction!.id } };
}

function buildStatementInput(_holder: TestHolder, { clock }: TestServer) {
  const from = toUtcDate(subDays(clock.now(), 30));
  return {
    query: {
      from,
      to: toUtcDate(clock.now()),
      timeZone: 'UTC',
      locale: 'en',
    } as const,
  };
}

export const ACTIVITY_REQUESTS = [
  defineHolderRequest(walletRoutes.listWallets),
  defineHolderRequest(transactionRoutes.listTransactions),
  defineHolderRequest(transactionRoutes.getReceipt, selectTransaction),
  defineHolderRequest(transactionRoutes.resolveIdempotencyKey, () => ({
    body: { key: 'key-1' },
  })),
  defineHolderRequest(monthlyTotalsRoutes.getMonthlyTotals, () => ({
    query: { currency: 'EUR', timeZone: TIME_ZONE } as const,
  })),
  defineHolderRequest(statementRoutes.downloadPdf, buildStatementInput),
  defineHolderRequest(statementRoutes.downloadCsv, buildStatementInput),

  defineHolderRequest(balanceLetterRoutes.listLetters),
  defineHolderRequest(balanceLetterRoutes.createLetter, () => ({
    body: LETTER_OPTIONS,
  })),
  defineHolderRequest(balanceLetterRoutes.downloadLetter, selectNewLetter),
  defineHolderRequest(balanceLetterRoutes.revokeLetter, selectNewLetter),
  defineLinkRequest('/letters/:token', createLetter),

  defineStaffRequest(holderRoutes.listTransactions, async server => ({
    query: { profileId: (await createVerifiedHolder(server)).profileId },
  })),
  defineStaffRequest(holderRoutes.getReceipt, async server =>
    selectTransaction(await createVerifiedHolder(server)),
  ),
];
