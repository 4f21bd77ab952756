import type { Currency } from '@orilla/contract/currency';
import { walletRoutes } from '@orilla/contract/wallets';
import type { Page } from '@playwright/test';
import type { Holder } from './createSandboxDriver';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function readWallet(holder: Holder, currency: Currency) {
  const { items } = await holder.request(walletRoutes.listWallets, {});
  return items.find(wallet => wallet.currency === currency);
}
