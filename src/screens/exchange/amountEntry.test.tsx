import { exchangeRoutes } from '@orilla/contract/exchange';
import { walletRoutes } from '@orilla/contract/wallets';
import Clipboard from '@react-native-clipboard/clipboard';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getNumberFormatSettings } from 'react-native-localize';
import {
  advanceTime,
  pressButton,
  pressDigits,
} from '../../../test/app/actions';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { buildWalletList } from '../../../test/app/fixtures';
import {
  enterAmount,
  getConfirmButton,
  openExchange,
} from '../../../test/app/openExchange';

function openExchangeWithWallets(
  wallets: Parameters<typeof buildWalletList>[0],
) {
  const api = createFakeApiClient();
  api.setResponse(walletRoutes.listWallets, buildWalletList(wallets));
  return openExchange(api);
}

function getTypedAmount() {
  return screen.getByLabelText(/^Amount:/);
}

function setSeparators(decimalSeparator: string, groupingSeparator: string) {
  jest
    .mocked(getNumberFormatSettings)
    .mockReturnValue({ decimalSeparator, groupingSeparator });
}

async function pasteText(text: string) {
  jest.mocked(Clipboard.getString).mockResolvedValueOnce(text);
  await pressButton('Paste amount');
}

beforeEach(() => setSeparators('.', ','));

describe('keypad', () => {
  test('uses the separators of the region', async () => {
    setSeparators(',', '.');
    await openExchange();

    await pressDigits('1500');
    await pressButton('Decimal separator');
    await pressDigits('50');

    expect(getTypedAmount()).toHaveTextContent('1.500,50');
  });

  test("ignores digits beyond the currency's decimal places", async () => {
    await openExchange();

    await pressButton('Decimal separator');
    await pressDigits('129');
    await pressButton('Delete');

    expect(getTypedAmount()).toHaveTextContent('0.1');
  });

  test('ignores a thirteenth integer digit', async () => {
    await openExchange();

    await pressDigits('1234567890123');

    expect(getTypedAmount()).toHaveTextContent('123,456,789,012');
  });
});

describe('paste', () => {
  test.each([
    ['12,50', 'EUR', '12.50'],
    ['12.50', 'EUR', '12.50'],
    ['1.500,50', 'EUR', '1500.50'],
    ['1,500.50', 'EUR', '1500.50'],
    ['0.001', 'USDT', '0.001000'],
  ])('reads %s %s as %s', async (text, currency, expectedAmount) => {
    const { api } = await openExchangeWithWallets({
      [currency]: { balance: '2000' },
    });

    await pasteText(text);
    await advanceTime(300);

    expect(
      api.getRequests(exchangeRoutes.createQuote).at(-1)?.body.fromAmount,
    ).toBe(expectedAmount);
  });

  test('asks which amount is meant when there are two readings', async () => {
    await openExchangeWithWallets({ USDT: { balance: '2000' } });

    await pasteText('1.500');
    expect(
      await screen.findByRole('radio', { name: '1.50 USDT' }),
    ).toBeOnTheScreen();
    await fireEventAsync.press(
      screen.getByRole('radio', { name: '1,500.00 USDT' }),
    );

    expect(getTypedAmount()).toHaveTextContent('1,500');
  });

  test('keeps the typed amount when the pasted one is in another currency', async () => {
    await openExchange();
    await pressDigits('7');

    await pasteText('S/ 20');

    expect(
      await screen.findByText('That amount isn’t in EUR.'),
    ).toBeOnTheScreen();
    expect(getTypedAmount()).toHaveTextContent('7');
  });
});

describe('balance', () => {
  test('Max enters every digit of the balance that is not held', async () => {
    await openExchangeWithWallets({
      USDT: {
        balance: '20.999999',
        heldAmount: '5.000000',
        availableBalance: '15.999999',
      },
    });

    await pressButton('Max');
    await advanceTime(300);

    expect(getTypedAmount()).toHaveTextContent('15.999999');
    expect(getConfirmButton()).toBeEnabled();
  });

  test('blocks a target amount whose quoted cost exceeds the balance', async () => {
    await openExchange();

    await fireEventAsync.press(screen.getByRole('radio', { name: 'You get' }));
    await enterAmount('109');

    expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});

describe('restrictions', () => {
  test.each(['maintenance', 'frozen'] as const)(
    'turns off when the target wallet status becomes %s',
    async status => {
      const { api, liveSocket } = await openExchange();
      await enterAmount('50');

      api.setResponse(
        walletRoutes.listWallets,
        buildWalletList({ EUR: { balance: '100' }, ARS: { status } }),
      );
      await liveSocket.emitEvent({ type: 'changed', paths: ['/wallets'] });

      expect(
        await screen.findByText(new RegExp(`Your ARS wallet is .*${status}`)),
      ).toBeOnTheScreen();
      expect(getConfirmButton()).toBeDisabled();
    },
  );

  test('turns off while offline', async () => {
    const { api } = await openExchange();
    await enterAmount('50');

    api.setReachable(false);
    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByText(/You can move money again/)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});
