import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CBU,
  CCI,
  CVU,
  EVM_ADDRESS,
  IBAN,
  TRON_ADDRESS,
} from '../../../test/accountFixtures';
import { buildCbu } from './cbu';
import { buildCci } from './cci';
import { buildEvmAddress, ERC20_CONTRACTS } from './evm';
import { groupAccountRef } from './format';
import { buildIban } from './iban';
import { parseAccount } from './parseAccount';
import { buildTronAddress, TRC20_USDT_CONTRACT } from './tron';

const GROUPED_IBAN = groupAccountRef({ kind: 'iban', accountRef: IBAN });

function changeDigit(text, index, increment = 1) {
  return (
    text.slice(0, index) +
    ((Number(text[index]) + increment) % 10) +
    text.slice(index + 1)
  );
}

it.each([
  [GROUPED_IBAN.toLowerCase(), 'iban', IBAN],
  [GROUPED_IBAN.replaceAll(' ', '\u00a0\u200b'), 'iban', IBAN],
  [`${IBAN.slice(0, 9)}\n${IBAN.slice(9)}`, 'iban', IBAN],
  [`IBAN${IBAN}`, 'iban', IBAN],
  [`IBAN: ${GROUPED_IBAN} BIC NTSBDEB1XXX`, 'iban', IBAN],
  [`My account is ${IBAN}, thanks`, 'iban', IBAN],
  [`CBU:${CBU}`, 'ar_cbu', CBU],
  [`CBU/CVU Nº ${CVU}`, 'ar_cbu', CVU],
  [`Te paso mi CBU ${CBU}`, 'ar_cbu', CBU],
  [
    `Rosa Ejemplo\nCUIT 20-00000001-9\n${CBU}\nAlias: casa.sol.rio`,
    'ar_cbu',
    CBU,
  ],
  [`CUIT 20000000019 ${CBU}`, 'ar_cbu', CBU],
  ['Casa.Sol.RIO', 'ar_cbu', 'casa.sol.rio'],
  ['Alias: casa.sol.rio', 'ar_cbu', 'casa.sol.rio'],
  ['Mi alias es casa.sol.rio.', 'ar_cbu', 'casa.sol.rio'],
  ['cbu.de.rosa', 'ar_cbu', 'cbu.de.rosa'],
  ['mc1985', 'ar_cbu', 'mc1985'],
  ['es22.rosa.19850', 'ar_cbu', 'es22.rosa.19850'],
  [`Código interbancario: ${CCI}`, 'pe_cci', CCI],
  [EVM_ADDRESS.toLowerCase(), 'crypto', EVM_ADDRESS],
  [EVM_ADDRESS.toUpperCase(), 'crypto', EVM_ADDRESS],
  [`USDT (ERC20): ${EVM_ADDRESS}`, 'crypto', EVM_ADDRESS],
  [`Ethereum: ${EVM_ADDRESS}`, 'crypto', EVM_ADDRESS],
  [`tron:${TRON_ADDRESS}`, 'crypto', TRON_ADDRESS],
  [`TRC20 ${TRON_ADDRESS}`, 'crypto', TRON_ADDRESS],
])('parses %j as %s', (input, kind, accountRef) => {
  expect(parseAccount(input)).toMatchObject({ account: { kind, accountRef } });
});

it.each([
  ['empty', '\u200b '],
  ['unrecognized', 'Rosa Ejemplo'],
  ['unrecognized', 'rosa@example.com'],
  ['unrecognized', 'alias: casa.del.río'],
  ['unrecognized', CCI.replace('0', 'O')],
  ['multiple_accounts', `${CBU} o ${CVU}`],
  ['multiple_accounts', `${IBAN}\n${TRON_ADDRESS}`],
  ['iban_length', IBAN.slice(0, -1)],
  ['iban_length', `${GROUPED_IBAN} 7`],
  ['iban_checksum', changeDigit(IBAN, 20)],
  ['iban_checksum', `Cuenta: ES00 ${CCI}`],
  ['iban_outside_sepa', buildIban('AE', '9990000000000012345')],
  ['digit_count', CBU.slice(1)],
  ['cbu_checksum', changeDigit(CBU, 20)],
  ['cbu_checksum', `CBU ${changeDigit(CBU, 20)}, alias casa.sol.rio`],
  ['cci_checksum', changeDigit(CCI, 10)],
  ['evm_format', EVM_ADDRESS.slice(0, -1)],
  ['evm_checksum', EVM_ADDRESS.replace('a', 'A')],
  ['tron_checksum', TRON_ADDRESS.toLowerCase()],
  ['zero_account', '0'.repeat(22)],
  ['zero_account', '0'.repeat(20)],
  ['zero_account', buildEvmAddress(new Uint8Array(20))],
  ['zero_account', buildTronAddress(new Uint8Array(20))],
  ['token_contract', ERC20_CONTRACTS.USDC.toLowerCase()],
  ['token_contract', TRC20_USDT_CONTRACT],
  ['unsupported_chain', `USDT BEP-20: ${EVM_ADDRESS}`],
  ['unsupported_chain', `polygon:${EVM_ADDRESS}`],
  ['unsupported_chain', `eip155:56:${EVM_ADDRESS}`],
  ['unsupported_chain', `${EVM_ADDRESS}@137`],
])('reports %s for %j', (problem, input) => {
  expect(parseAccount(input)).toEqual({ status: 'invalid', problem });
});

it('rejects text beyond the length limit', () => {
  expect(parseAccount(CBU.padEnd(1001))).toEqual({
    status: 'invalid',
    problem: 'unrecognized',
  });
});

describe('properties', () => {
  const generateDigits = length =>
    fc.stringMatching(new RegExp(`^\\d{${length - 1}}[1-9]$`));
  const anyBytes = fc.uint8Array({ minLength: 20, maxLength: 20, min: 1 });
  const anyBankAccount = fc.oneof(
    generateDigits(18).map(bban => buildIban('DE', bban)),
    fc
      .tuple(generateDigits(7), generateDigits(13))
      .map(blocks => buildCbu(...blocks)),
    fc
      .tuple(generateDigits(6), generateDigits(12))
      .map(blocks => buildCci(...blocks)),
  );
  const anyAccount = fc.oneof(
    anyBankAccount,
    anyBytes.map(buildEvmAddress),
    anyBytes.map(buildTronAddress),
  );

  it('parses the grouped form of any account back to the account', () => {
    fc.assert(
      fc.property(anyAccount, accountRef => {
        const grouped = groupAccountRef(parseAccount(accountRef).account);
        expect(parseAccount(grouped)).toMatchObject({
          account: { accountRef },
        });
      }),
      { numRuns: 500 },
    );
  });

  it('finds any account in a message', () => {
    fc.assert(
      fc.property(anyAccount, accountRef => {
        expect(
          parseAccount(`Hola! Mi cuenta: ${accountRef}. Gracias`),
        ).toMatchObject({ account: { accountRef } });
      }),
      { numRuns: 500 },
    );
  });

  it('detects any single wrong digit in a bank account', () => {
    fc.assert(
      fc.property(
        anyBankAccount,
        fc.nat(21),
        fc.integer({ min: 1, max: 9 }),
        (accountRef, index, increment) => {
          fc.pre(/\d/.test(accountRef.charAt(index)));
          expect(
            parseAccount(changeDigit(accountRef, index, increment)).status,
          ).toBe('invalid');
        },
      ),
      { numRuns: 500 },
    );
  });

  it('never throws', () => {
    const anyPrefix = fc.constantFrom(
      '',
      '0x',
      'T',
      'ES91',
      'ethereum:',
      'BCD\n002\n1\nSCT\n',
    );
    fc.assert(
      fc.property(
        anyPrefix,
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        (prefix, text) => {
          expect(() => parseAccount(prefix + text)).not.toThrow();
        },
      ),
    );
  });
});
