import { describe, expect, it } from 'vitest';
import { EVM_ADDRESS, IBAN } from '../../../test/accountFixtures';
import { ERC20_CONTRACTS } from './evm';
import { parseAccount } from './parseAccount';

describe('an EIP-681 URI', () => {
  const { USDC, USDT } = ERC20_CONTRACTS;
  const TRANSFER = `ethereum:${USDC}@1/transfer?address=${EVM_ADDRESS}`;

  it.each([
    ['&uint256=2.5e6', '2.500000'],
    ['&uint256=1', '0.000001'],
    ['&uint256=0', undefined],
    ['', undefined],
  ])('gives the payee, the coin and for %j the amount %s', (query, amount) => {
    expect(parseAccount(TRANSFER + query)).toEqual({
      status: 'valid',
      account: {
        kind: 'crypto',
        accountRef: EVM_ADDRESS,
        country: null,
        network: 'ERC20',
      },
      currency: 'USDC',
      amount,
    });
  });

  it.each([
    `ethereum:${EVM_ADDRESS}`,
    `ethereum:pay-${EVM_ADDRESS}@1`,
    `ethereum:${EVM_ADDRESS}@0x1`,
  ])('gives the address in %s', uri => {
    expect(parseAccount(uri)).toMatchObject({
      account: { accountRef: EVM_ADDRESS },
    });
  });

  it.each([
    ['token_contract', `ethereum:${USDT}`],
    ['token_contract', TRANSFER.replace(EVM_ADDRESS, USDT)],
    ['zero_account', TRANSFER.replace(EVM_ADDRESS, `0x${'0'.repeat(40)}`)],
    ['unsupported_chain', TRANSFER.replace('@1', '@137')],
    ['unsupported_token', TRANSFER.replace(USDC, `0x${'1'.repeat(40)}`)],
    ['unsupported_token', `ethereum:${EVM_ADDRESS}?value=1e18`],
    ['invalid_payment_request', TRANSFER.replace('transfer', 'approve')],
    ['invalid_payment_request', `${TRANSFER}&address=0x${'1'.repeat(40)}`],
    ['invalid_payment_request', `${TRANSFER}&uint256=2.5`],
    ['invalid_payment_request', `${TRANSFER}&uint256=-1`],
    ['invalid_payment_request', `${TRANSFER}&uint256=1e30`],
    ['invalid_payment_request', `${TRANSFER}&uint256=1e999999999`],
  ])('reports %s for %s', (problem, uri) => {
    expect(parseAccount(uri)).toEqual({ status: 'invalid', problem });
  });
});

describe('an EPC QR code', () => {
  const PAYEE = `BCD\r\n002\r\n1\r\nSCT\r\n\r\nRosa Ejemplo\r\n${IBAN}`;

  it.each(['\n', '\r'])('may end its lines with %j', lineBreak => {
    expect(parseAccount(PAYEE.replaceAll('\r\n', lineBreak))).toEqual(
      parseAccount(PAYEE),
    );
  });

  it.each([
    ['\r\nEUR650.5\r\n\r\n\r\nRent', '650.50'],
    ['\r\nEUR0.00', undefined],
    ['', undefined],
  ])('gives the payee and for %j the amount %s', (lines, amount) => {
    expect(parseAccount(PAYEE + lines)).toMatchObject({
      account: { accountRef: IBAN },
      name: 'Rosa Ejemplo',
      amount,
    });
  });

  it('rejects an amount in another currency', () => {
    expect(parseAccount(`${PAYEE}\r\nCHF20`)).toMatchObject({
      problem: 'invalid_payment_request',
    });
  });
});
