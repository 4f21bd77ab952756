import argentineBanks from './banks/ar.json';
import argentineProviders from './banks/arProviders.json';
import ibanBanks from './banks/iban.json';
import peruvianBanks from './banks/pe.json';
import { getArgentineFormat } from './cbu';
import type { AccountIdentifier } from './format';

type NamesByPrefix = Record<string, string>;

const IBAN_BANKS_BY_COUNTRY: Record<string, NamesByPrefix> = ibanBanks;

/** Returns null for an unlisted bank. The lists are incomplete, so that is no reason to refuse an account. */
export function getBankName({
  kind,
  accountRef,
}: AccountIdentifier): string | null {
  switch (kind) {
    case 'iban':
      return getIbanBankName(accountRef);
    case 'ar_cbu':
      return getArgentineBankName(accountRef);
    case 'pe_cci':
      return findByPrefix(peruvianBanks, accountRef);
    case 'crypto':
      return null;
  }
}

function getIbanBankName(iban: string): string | null {
  const country = iban.slice(0, 2);
  // An Italian BBAN has a check letter before the bank code.
  const bankCodeIndex = country === 'IT' ? 5 : 4;
  return findByPrefix(
    IBAN_BANKS_BY_COUNTRY[country] ?? {},
    iban.slice(bankCodeIndex),
  );
}

function getArgentineBankName(accountRef: string): string | null {
  switch (getArgentineFormat(accountRef)) {
    case 'CBU':
      return findByPrefix(argentineBanks, accountRef);
    case 'CVU':
      return findByPrefix(argentineProviders, accountRef);
    case 'Alias':
      return null;
  }
}

function findByPrefix(names: NamesByPrefix, text: string): string | null {
  const entry = Object.entries(names).find(([prefix]) =>
    text.startsWith(prefix),
  );
  return entry?.[1] ?? null;
}
