import { Decimal, toAmountString } from '@orilla/contract/amount';
import type { SessionStage, SessionTokens } from '@orilla/contract/auth';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import {
  QUOTE_VALIDITY_SECONDS,
  type Quote,
  type QuoteRequest,
} from '@orilla/contract/exchange';
import type { Profile } from '@orilla/contract/profile';
import type { Receipt, Transaction } from '@orilla/contract/transactions';
import type { Wallet, WalletList } from '@orilla/contract/wallets';
import { addSeconds } from 'date-fns';
import { v7 as createUuid } from 'uuid';

const PROFILE_ID = createUuid();
/** The rate of every canned quote, whatever its currencies. */
const QUOTE_RATE = '1.08';

export function buildTokens(stage: SessionStage = 'active'): SessionTokens {
  return { token: createUuid(), refreshToken: createUuid(), stage };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    authUserId: PROFILE_ID,
    email: 'ana@example.com',
    fullName: 'Ana Ejemplo',
    birthDate: '1990-05-17',
    residenceCountry: 'ES',
    homeCountry: 'AR',
    phone: '+34612345678',
    phoneVerified: true,
    kycStatus: 'none',
    kycRejectReason: null,
    locationConsent: false,
    displayCurrency: 'EUR',
    locale: 'en',
    deletionRequestedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function buildWallet(
  currency: Currency,
  overrides: Partial<Wallet> = {},
): Wallet {
  const balance = toAmountString(overrides.balance ?? '0', currency);
  return {
    id: createUuid(),
    profileId: PROFILE_ID,
    currency,
    heldAmount: toAmountString('0', currency),
    availableBalance: balance,
    displayValue: null,
    status: 'active',
    statusMessage: null,
    statusStartedAt: null,
    maintenanceEndsAt: null,
    ...overrides,
    balance,
  };
}

export function buildWalletList(
  overrides: Partial<Record<Currency, Partial<Wallet>>> = {},
): WalletList {
  return {
    items: CURRENCIES.map(currency =>
      buildWallet(currency, overrides[currency]),
    ),
    nextCursor: null,
    displayCurrency: 'EUR',
    totalValue: toAmountString(overrides.EUR?.balance ?? '0', 'EUR'),
  };
}

export function buildQuote({ from, to, ...amounts }: QuoteRequest): Quote {
  const fromAmount =
    amounts.fromAmount ?? new Decimal(amounts.toAmount!).div(QUOTE_RATE);
  const toAmount = toAmountString(
    amounts.toAmount ?? new Decimal(fromAmount).times(QUOTE_RATE),
    to,
  );
  return {
    id: createUuid(),
    from,
    to,
    fromAmount: toAmountString(fromAmount, from),
    toAmount,
    targetAmount: amounts.toAmount ? toAmount : null,
    rate: QUOTE_RATE,
    fee: toAmountString('0', from),
    expiresAt: addSeconds(new Date(), QUOTE_VALIDITY_SECONDS).toISOString(),
    used: false,
  };
}

export function buildTransaction(
  overrides: Partial<Transaction> = {},
): Transaction {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    profileId: PROFILE_ID,
    walletId: createUuid(),
    type: 'deposit',
    amount: '100.00',
    currency: 'EUR',
    status: 'completed',
    queued: false,
    failureReason: null,
    counterparty: null,
    reference: '7K2M-Q9XD',
    externalRef: null,
    exchangeId: null,
    createdAt: now,
    completedAt: now,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    ...buildTransaction(),
    submittedAt: null,
    expectedAt: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}
