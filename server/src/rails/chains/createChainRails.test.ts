import { HDKey } from '@scure/bip32';
import { TronWeb } from 'tronweb';
import { hdKeyToAccount } from 'viem/accounts';
import { describe, expect, test } from 'vitest';
import { generateKeySettings } from '../../../../test/server/chains/generateKeySettings';
import { describeDepositAddressRail } from '../../../../test/server/describeDepositAddressRail';
import { parseSettings } from '../../settings';
import { createChainRails } from './createChainRails';

const masterKey = HDKey.fromMasterSeed(new Uint8Array(32).fill(1));
const ethereumAccount = masterKey.derive("m/44'/60'/0'");
const tronAccount = masterKey.derive("m/44'/195'/0'");

function createRails(overrides = {}) {
  const settings = parseSettings({
    DATABASE_URL: 'postgres://localhost/unused',
    PUBLIC_URL: 'https://orilla.example',
    SECRET_KEY: 'k'.repeat(32),
    ERC20_NODE_URL: 'https://ethereum.example',
    ERC20_XPUB: ethereumAccount.publicExtendedKey,
    ERC20_XPRV: ethereumAccount.privateExtendedKey,
    ERC20_START_BLOCK: '100',
    TRC20_NODE_URL: 'https://tron.example',
    TRC20_XPUB: tronAccount.publicExtendedKey,
    TRC20_XPRV: tronAccount.privateExtendedKey,
    TRC20_START_BLOCK: '100',
    ...overrides,
  });
  return createChainRails({ settings });
}

const { depositAddresses } = createRails();

describeDepositAddressRail('The adapter', 'ERC20', depositAddresses.ERC20);
describeDepositAddressRail('The adapter', 'TRC20', depositAddresses.TRC20);

test('derives the Ethereum address that viem derives from the same seed', () => {
  const expected = hdKeyToAccount(masterKey, { addressIndex: 5 }).address;
  expect(depositAddresses.ERC20.deriveAddress(5)).toBe(expected);
});

test('derives the TRON address that tronweb derives from the same seed', () => {
  const { privateKey } = masterKey.derive("m/44'/195'/0'/0/5");
  const expected = TronWeb.address.fromPrivateKey(
    Buffer.from(privateKey).toString('hex'),
  );
  expect(depositAddresses.TRC20.deriveAddress(5)).toBe(expected);
});

test('offers no rail for a network without a node', () => {
  const rails = createRails({ TRC20_NODE_URL: undefined });
  expect(Object.keys(rails.payouts)).toEqual(['ERC20']);
  expect(Object.keys(rails.depositAddresses)).toEqual(['ERC20']);
});

describe('an API process without signing keys', () => {
  const rails = createRails({
    PROCESS_ROLE: 'api',
    ERC20_XPRV: undefined,
    TRC20_XPRV: undefined,
  });

  test("has the worker's addresses", () => {
    expect(rails.depositAddresses.ERC20.deriveAddress(5)).toBe(
      depositAddresses.ERC20.deriveAddress(5),
    );
    expect(rails.payouts.TRC20.senderAddress).toBe(
      createRails().payouts.TRC20.senderAddress,
    );
  });

  test('cannot sign', () => {
    expect(() => rails.chains.ERC20.keys.derivePrivateKey(null)).toThrow(
      'requires ERC20_XPRV',
    );
  });
});

test.each([
  [
    'a worker without a signing key',
    { ERC20_XPRV: undefined },
    'requires ERC20_XPRV',
  ],
  [
    'a signing key of another account',
    generateKeySettings('ERC20'),
    'is not the key of',
  ],
  [
    'a node without a start block',
    { TRC20_START_BLOCK: undefined },
    'TRC20_START_BLOCK',
  ],
  [
    'a node off loopback without TLS',
    { ERC20_NODE_URL: 'http://ethereum.example' },
    'Expected https',
  ],
  [
    'a malformed node address',
    { ERC20_NODE_URL: 'ethereum' },
    'ERC20_NODE_URL',
  ],
])('refuses %s', (_, overrides, message) => {
  const environment = {
    ...overrides,
    ERC20_XPUB: ethereumAccount.publicExtendedKey,
  };
  expect(() => createRails(environment)).toThrow(message);
});
