import { profileRoutes } from '@orilla/contract/profile';
import { walletRoutes } from '@orilla/contract/wallets';
import { screen } from '@testing-library/react-native';
import { advanceTime, emitAppState } from '../../test/app/actions';
import { buildTransaction, buildWalletList } from '../../test/app/fixtures';
import { renderApp } from '../../test/app/renderApp';
import { usePreferencesStore } from '../stores/preferencesStore';

const DEPOSIT = buildTransaction({ amount: '25.50', counterparty: 'Acme' });

test('a deposit updates the balance and shows a toast', async () => {
  const { api, liveSocket } = await renderApp();
  api.setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '125.50' } }),
  );

  await liveSocket.emitEvent({ type: 'transaction', transaction: DEPOSIT });

  expect(screen.getByText('€25.50 · Acme')).toBeOnTheScreen();
  expect(await screen.findAllByText('€125.50')).not.toHaveLength(0);
});

test('a toast omits the amount while balances are hidden', async () => {
  usePreferencesStore.setState({ hideBalances: true });
  const { liveSocket } = await renderApp();

  await liveSocket.emitEvent({ type: 'transaction', transaction: DEPOSIT });

  expect(screen.getByText('EUR · Acme')).toBeOnTheScreen();
});

test('a `changed` event refetches only the paths that it names', async () => {
  const { api, liveSocket } = await renderApp();

  await liveSocket.emitEvent({ type: 'changed', paths: ['/wallets'] });
  await advanceTime(0);

  expect(api.getRequests(walletRoutes.listWallets)).toHaveLength(2);
  expect(api.getRequests(profileRoutes.getProfile)).toHaveLength(1);
});

test('the socket is connected only in the foreground', async () => {
  const { liveSocket } = await renderApp();

  await emitAppState('background');
  expect(liveSocket.isConnected()).toBe(false);

  await emitAppState('active');
  expect(liveSocket.isConnected()).toBe(true);
});
