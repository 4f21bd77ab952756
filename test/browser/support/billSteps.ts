import { transactionRoutes } from '@orilla/contract/transactions';
import type { Page } from '@playwright/test';
import {
  generateCustomerRef,
  type BillScenario,
} from '../../../dev/sandbox/bills/scenarios';
import type { AppDriver } from './createAppDriver';
import type { Holder } from './createSandboxDriver';
import { getButton } from './moneySteps';

export async function openBills(
  app: AppDriver,
  page: Page,
  balances: Record<string, string> = { ARS: '10000' },
) {
  const holder = await app.openAsNewHolder({ homeCountry: 'AR', balances });
  await getButton(page, 'Pay bills').click();
  return holder;
}

export async function findElectricityBill(page: Page, scenario: BillScenario) {
  await page.getByRole('searchbox').fill('energia');
  await getButton(page, /^Energía del Ceibo/).click();
  await page
    .getByRole('textbox', { name: 'Número de suministro' })
    .fill(generateCustomerRef(scenario));
  await getButton(page, 'Continue').click();
}

export async function confirmPayment(app: AppDriver, page: Page) {
  await getButton(page, 'Confirm and pay').click();
  await app.enterPin();
}

export async function listBillPayments(holder: Holder) {
  const { items } = await holder.request(transactionRoutes.listTransactions, {
    query: { type: 'bill' },
  });
  return items;
}
