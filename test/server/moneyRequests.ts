import { buildCbu } from '@orilla/contract/accounts/cbu';
import { buildCci } from '@orilla/contract/accounts/cci';
import { buildEvmAddress } from '@orilla/contract/accounts/evm';
import { buildIban } from '@orilla/contract/accounts/iban';
import { buildTronAddress } from '@orilla/contract/accounts/tron';
import {
  beneficiaryRoutes,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import {
  exchangeRoutes,
  type Exchange,
  type Quote,
  type QuoteRequest,
} from '@orilla/contract/exchange';
import { payoutRoutes } from '@orilla/contract/payouts';
import {
  transactionRoutes,
  type Receipt,
  type Transaction,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import { walletRoutes, type Wallet } from '@orilla/contract/wallets';
import type { TestHolder } from './createTestHolder';

const ADDRESS_BYTES = new Uint8Array(20).fill(0xab);

const PAYEE_ACCOUNTS = {
  EUR: { kind: 'iban', accountRef: buildIban('DE', '999999990000000001') },
  ARS: { kind: 'ar_cbu', accountRef: buildCbu('0079999', '9999999999999') },
  PEN: { kind: 'pe_cci', accountRef: buildCci('002999', '999999999999') },
  USDT: {
    kind: 'crypto',
    network: 'TRC20',
    accountRef: buildTronAddress(ADDRESS_BYTES),
  },
  USDC: {
    kind: 'crypto',
    network: 'ERC20',
    accountRef: buildEvmAddress(ADDRESS_BYTES),
  },
} as const;

export async function fetchWallets(
  holder: TestHolder,
): Promise<Record<Currency, Wallet>> {
  const { items } = await holder.request(walletRoutes.listWallets);
  return Object.fromEntries(
    items.map(wallet => [wallet.currency, wallet]),
  ) as Record<Currency, Wallet>;
}

export async function fetchTransactions(
  holder: TestHolder,
  query: TransactionFilter = {},
): Promise<Transaction[]> {
  const { items } = await holder.request(transactionRoutes.listTransactions, {
    query,
  });
  return items;
}

export function fetchReceipt(holder: TestHolder, id: string): Promise<Receipt> {
  return holder.request(transactionRoutes.getReceipt, { params: { id } });
}

export function addBeneficiary(
  holder: TestHolder,
  currency: Currency,
): Promise<Beneficiary> {
  return holder.request(beneficiaryRoutes.createBeneficiary, {
    body: { name: 'Marta Ejemplo', currency, ...PAYEE_ACCOUNTS[currency] },
  });
}

export function requestQuote(
  holder: TestHolder,
  body: QuoteRequest,
): Promise<Quote> {
  return holder.request(exchangeRoutes.createQuote, { body });
}

export function confirmQuote(
  holder: TestHolder,
  quote: Quote,
  idempotencyKey?: string,
): Promise<Exchange> {
  return holder.request(exchangeRoutes.createExchange, {
    body: { quoteId: quote.id },
    idempotencyKey,
  });
}

export async function requestExchange(
  holder: TestHolder,
  body: QuoteRequest,
): Promise<Exchange> {
  return confirmQuote(holder, await requestQuote(holder, body));
}

export async function requestWithdrawal(
  holder: TestHolder,
  amount: string,
  currency: Currency,
  idempotencyKey?: string,
): Promise<Transaction> {
  const beneficiary = await addBeneficiary(holder, currency);
  return holder.request(payoutRoutes.createWithdrawal, {
    body: {
      currency,
      amount,
      beneficiaryId: beneficiary.id,
      confirmation: { pin: holder.pin },
    },
    idempotencyKey,
  });
}
