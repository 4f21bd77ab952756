import type { Network } from '../currency';
import type { Account } from './account';
import { getArgentineFormat } from './cbu';

export type AccountIdentifier = Pick<Account, 'kind' | 'accountRef'> & {
  network?: Network | null;
};

export const NETWORK_NAMES: Record<Network, string> = {
  TRC20: 'Tron',
  ERC20: 'Ethereum',
};

/** Returns the name of the account's format, which is the same in every language. */
export function getAccountLabel({
  kind,
  accountRef,
}: AccountIdentifier): string {
  switch (kind) {
    case 'iban':
      return 'IBAN';
    case 'ar_cbu':
      return getArgentineFormat(accountRef);
    case 'pe_cci':
      return 'CCI';
    case 'crypto':
      return accountRef.startsWith('0x') ? 'ERC20' : 'TRC20';
  }
}

/** Returns the whole account in groups that are easy to compare. `parseAccount` accepts the result. */
export function groupAccountRef(account: AccountIdentifier): string {
  const { kind, accountRef } = account;
  if (isAlias(account)) {
    return accountRef;
  }
  return kind === 'pe_cci'
    ? accountRef.replace(/^(\d{3})(\d{3})(\d{12})/, '$1 $2 $3 ')
    : accountRef.replace(/(?:^0x)?.{4}(?!$)/g, '$& ');
}

/** Returns a short form for lists and receipts, such as `CBU ···· 5201`. */
export function maskAccount(account: AccountIdentifier): string {
  const { kind, accountRef } = account;
  const label = getAccountLabel(account);
  if (isAlias(account)) {
    return `${label} ${accountRef}`;
  }
  return kind === 'crypto'
    ? `${label} ${accountRef.slice(0, 6)}…${accountRef.slice(-4)}`
    : `${label} ···· ${accountRef.slice(-4)}`;
}

export function isAlias({ kind, accountRef }: AccountIdentifier): boolean {
  return kind === 'ar_cbu' && getArgentineFormat(accountRef) === 'Alias';
}
