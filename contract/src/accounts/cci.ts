import { acceptAccount, rejectAccount, type ParsedAccount } from './account';
import { applyWeights, getMod10CheckDigit } from './checkDigits';

export const CCI_LENGTH = 20;

/** Builds a CCI from the 6 digits of bank and branch and the 12 of the account. */
export function buildCci(bankAndBranch: string, accountNumber: string): string {
  return (
    bankAndBranch +
    accountNumber +
    getCheckDigit(bankAndBranch) +
    getCheckDigit(accountNumber)
  );
}

/** Parses the 20 digits of a Peruvian interbank account code. */
export function parseCci(digits: string): ParsedAccount {
  if (digits !== buildCci(digits.slice(0, 6), digits.slice(6, 18))) {
    return rejectAccount('cci_checksum');
  }
  if (/^0+$/.test(digits)) {
    return rejectAccount('zero_account');
  }
  return acceptAccount({
    kind: 'pe_cci',
    accountRef: digits,
    country: 'PE',
    network: null,
  });
}

function getCheckDigit(digits: string): number {
  const digitSums = applyWeights(digits, [1, 2]).map(product =>
    product > 9 ? product - 9 : product,
  );
  return getMod10CheckDigit(digitSums);
}
