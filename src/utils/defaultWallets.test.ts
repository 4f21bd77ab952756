import { buildWalletList } from '../../test/app/fixtures';
import { getDefaultExchangePair, getDefaultSource } from './defaultWallets';

const { items: wallets } = buildWalletList({
  EUR: { balance: '100', displayValue: '100.00' },
  ARS: { balance: '30000', displayValue: '20.00' },
  PEN: { balance: '0.03', displayValue: '0.00' },
  USDT: { balance: '540', displayValue: '500.00', status: 'maintenance' },
});

describe('getDefaultSource', () => {
  test('avoids a conversion when the target wallet is funded', () => {
    expect(getDefaultSource(wallets, 'ARS')).toBe('ARS');
  });

  test('takes the most valuable active wallet when the target holds only a remainder', () => {
    expect(getDefaultSource(wallets, 'PEN')).toBe('EUR');
  });

  test('converts when the target wallet does not cover a prefilled amount', () => {
    expect(getDefaultSource(wallets, 'ARS', '45000')).toBe('EUR');
  });
});

describe('getDefaultExchangePair', () => {
  test('skips a wallet in maintenance', () => {
    expect(getDefaultExchangePair(wallets, 'DE').to).toBe('USDC');
  });

  test.each([
    ['PE', undefined, { from: 'EUR', to: 'PEN' }],
    ['AR', 'ARS', { from: 'ARS', to: 'EUR' }],
  ] as const)(
    'for home country %s and source %s returns %j',
    (homeCountry, from, expected) => {
      expect(getDefaultExchangePair(wallets, homeCountry, from)).toEqual(
        expected,
      );
    },
  );
});
