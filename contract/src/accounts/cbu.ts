import { acceptAccount, rejectAccount, type ParsedAccount } from './account';
import { applyWeights, getMod10CheckDigit } from './checkDigits';

export const CBU_LENGTH = 22;

const ALIAS_PATTERN = /^(?=.*[a-z])[a-z0-9.-]{6,20}$/i;

/** Builds a CBU or CVU from the 7 digits of bank and branch and the 13 of the account. */
export function buildCbu(bankAndBranch: string, accountNumber: string): string {
  return (
    bankAndBranch +
    getMod10CheckDigit(applyWeights(bankAndBranch, [7, 1, 3, 9])) +
    accountNumber +
    getMod10CheckDigit(applyWeights(accountNumber, [3, 9, 7, 1]))
  );
}

/** Parses the 22 digits of a CBU or CVU. */
export function parseCbu(digits: string): ParsedAccount {
  if (digits !== buildCbu(digits.slice(0, 7), digits.slice(8, 21))) {
    return rejectAccount('cbu_checksum');
  }
  return /^0+$/.test(digits)
    ? rejectAccount('zero_account')
    : acceptArgentineAccount(digits);
}

export function parseAlias(text: string): ParsedAccount {
  return ALIAS_PATTERN.test(text)
    ? acceptArgentineAccount(text.toLowerCase())
    : rejectAccount('unrecognized');
}

export function getArgentineFormat(
  accountRef: string,
): 'CBU' | 'CVU' | 'Alias' {
  if (accountRef.length !== CBU_LENGTH) {
    return 'Alias';
  }
  return accountRef.startsWith('000') ? 'CVU' : 'CBU';
}

function acceptArgentineAccount(accountRef: string): ParsedAccount {
  return acceptAccount({
    kind: 'ar_cbu',
    accountRef,
    country: 'AR',
    network: null,
  });
}
