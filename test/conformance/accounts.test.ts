import { getBankName } from '@orilla/contract/accounts/bankNames';
import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import { getAccountLabel } from '@orilla/contract/accounts/format';
import { parseAccount } from '@orilla/contract/accounts/parseAccount';
import { toAmountString } from '@orilla/contract/amount';
import { isEuPhone, parsePhone } from '@orilla/contract/phone';
import { describe, expect, it } from 'vitest';
import { readJsonData } from './dataFiles';

/** A flagged vector has no single right answer. */
function readVectors(fileName) {
  return readJsonData(`accounts/${fileName}`).filter(vector => !vector.flag);
}

/** Returns null unless `input` is a valid account with one of `labels`. */
function getCanonicalRef(input, labels) {
  const { account } = parseAccount(input);
  return account && labels.includes(getAccountLabel(account))
    ? account.accountRef
    : null;
}

/** Whether a well-formed vector is refused all the same: an IBAN outside SEPA, or a request for another coin. */
function isUnsupported({ valid, sepa, amount }) {
  return valid && (sepa === false || Boolean(amount));
}

describe.each([
  ['iban.json', ['IBAN']],
  ['ar_cbu.json', ['CBU', 'CVU']],
  ['pe_cci.json', ['CCI']],
  ['evm.json', ['ERC20']],
  ['tron.json', ['TRC20']],
])('%s', (fileName, labels) => {
  it.each(readVectors(fileName).filter(vector => !isUnsupported(vector)))(
    '$input gives $canonical',
    ({ input, canonical }) => {
      expect(getCanonicalRef(input, labels)).toBe(canonical);
    },
  );
});

it.each(readVectors('iban.json').filter(isUnsupported))(
  '$input is well formed but outside SEPA',
  ({ input }) => {
    expect(parseAccount(input)).toMatchObject({ problem: 'iban_outside_sepa' });
  },
);

it.each(readVectors('ar_cbu.json').filter(vector => vector.valid))(
  '$input is a $kind',
  ({ input, kind }) => {
    expect(getAccountLabel(parseAccount(input).account)).toBe(
      kind.toUpperCase(),
    );
  },
);

it.each(readVectors('evm.json').filter(isUnsupported))(
  '$input is well formed but requests another coin',
  ({ input }) => {
    expect(parseAccount(input)).toMatchObject({ problem: 'unsupported_token' });
  },
);

it.each(readVectors('evm.json').filter(vector => vector.token))(
  '$input gives its payee and amount with USDT as the token',
  ({ input, token, canonical, amount }) => {
    expect(
      parseAccount(input.replace(token, ERC20_CONTRACTS.USDT)),
    ).toMatchObject({
      account: { accountRef: canonical },
      amount: toAmountString(`${amount}e-6`, 'USDT'),
    });
  },
);

describe('phone.json', () => {
  const vectors = readVectors('phone.json');

  it.each(vectors)(
    '$input in $defaultCountry gives $e164',
    ({ input, defaultCountry, valid, e164, country, mobile }) => {
      expect(parsePhone(input, defaultCountry)).toEqual(
        valid ? { e164, country, isMobile: mobile } : null,
      );
    },
  );

  it.each(vectors.filter(vector => vector.valid))(
    'isEuPhone($e164) is $eu',
    ({ e164, eu }) => {
      expect(isEuPhone(e164)).toBe(eu);
    },
  );
});

// The app shows short trade names, so only the coverage of the codes is compared.
it.each([
  ['banks_ar.json', 'ar_cbu', 22],
  ['banks_pe.json', 'pe_cci', 20],
])('every code in %s has a bank name', (fileName, kind, length) => {
  const unnamedBanks = readVectors(fileName).filter(
    ({ code }) =>
      getBankName({ kind, accountRef: code.padEnd(length, '0') }) === null,
  );
  expect(unnamedBanks).toEqual([]);
});
