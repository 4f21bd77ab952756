import {
  getPayableCurrencies,
  type Account,
} from '@orilla/contract/accounts/account';
import { normalizeCuit } from '@orilla/contract/accounts/cuit';
import { parseAccount } from '@orilla/contract/accounts/parseAccount';
import type { BeneficiaryRequest } from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';

/** Returns the canonical account. Throws if it is invalid or contradicts another field of `request`. */
export function resolveAccount(
  request: BeneficiaryRequest,
): Account & { taxId: string | null } {
  const parsed = parseAccount(request.accountRef);
  if (parsed.status === 'invalid') {
    throw createAccountError(
      parsed.problem,
      `"accountRef" is not a payable account: ${parsed.problem}`,
    );
  }

  const { account } = parsed;
  for (const field of ['kind', 'network', 'country'] as const) {
    if (request[field] && account[field] && request[field] !== account[field]) {
      throw createAccountError(
        `${field}_mismatch`,
        `"${field}" is ${request[field]}, but "accountRef" implies ${account[field]}`,
      );
    }
  }
  const currencies = getPayableCurrencies(parsed);
  if (!currencies.includes(request.currency)) {
    throw new ApiError(
      'currency_mismatch',
      `"currency" is ${request.currency}, but "accountRef" receives ${currencies.join(' or ')}`,
    );
  }
  return { ...account, taxId: resolveTaxId(request) };
}

function resolveTaxId({ kind, taxId }: BeneficiaryRequest): string | null {
  if (taxId === undefined) {
    return null;
  }
  if (kind !== 'ar_cbu') {
    throw createAccountError('tax_id', '"taxId" applies only to kind ar_cbu');
  }
  const cuit = normalizeCuit(taxId);
  if (cuit === null) {
    throw createAccountError('tax_id', '"taxId" is not a valid CUIT or CUIL');
  }
  return cuit;
}

function createAccountError(problem: string, message: string): ApiError {
  return new ApiError('account_invalid', message, { problem });
}
