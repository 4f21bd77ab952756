import { authRoutes } from '@orilla/contract/auth';
import { walletRoutes, type WalletList } from '@orilla/contract/wallets';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../test/app/actions';
import { createDeferred } from '../../test/app/createDeferred';
import {
  createFakeApiClient,
  type FakeApiClient,
} from '../../test/app/createFakeApiClient';
import type { FakeDevice } from '../../test/app/createFakeDevice';
import { buildTokens, buildWalletList } from '../../test/app/fixtures';
import { renderApp } from '../../test/app/renderApp';
import { holderStorage } from '../services/holderStorage';

const PERSIST_DELAY_MS = 5_000;
const WALLETS = buildWalletList({ EUR: { balance: '777.77' } });

async function launchWithCachedWallets() {
  const api = createFakeApiClient();
  api.setResponse(walletRoutes.listWallets, WALLETS);
  const app = await renderApp({ api, isBiometricsEnabled: true });
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

async function restartApp(api: FakeApiClient, device: FakeDevice) {
  await screen.unmountAsync();
  await renderApp({ api, device, stage: null });
  await advanceTime(PERSIST_DELAY_MS);
}

async function signOut() {
  await fireEventAsync.press(screen.getByLabelText('Account'));
  await pressButton('Sign out');
  await fireEventAsync.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!,
  );
  await advanceTime(PERSIST_DELAY_MS);
}

test('draws cached balances before the wallets are fetched', async () => {
  const { api, device } = await launchWithCachedWallets();
  api.setResponse(walletRoutes.listWallets, () => new Promise(() => {}));

  await restartApp(api, device);

  expect(screen.getAllByText('€777.77')).not.toHaveLength(0);
});

test('keeps cached balances across two offline launches', async () => {
  const { api, device } = await launchWithCachedWallets();
  api.setReachable(false);

  await restartApp(api, device);
  await restartApp(api, device);

  expect(screen.getAllByText('€777.77')).not.toHaveLength(0);
});

test('discards a session that survived a reinstall in the keychain', async () => {
  const { api, device } = await launchWithCachedWallets();
  await holderStorage.clear();

  await restartApp(api, device);

  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  expect(device.secureStorage.items.size).toBe(0);
});

test('shows Welcome when the keychain read throws', async () => {
  const { api, device } = await launchWithCachedWallets();
  device.secureStorage.getItem.mockRejectedValue(new Error('Keystore failure'));

  await restartApp(api, device);

  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
});

test('sign-out erases the tokens, the device secret and the cache without a response', async () => {
  const { api, device } = await launchWithCachedWallets();
  api.setResponse(authRoutes.signOut, () => new Promise(() => {}));

  await signOut();

  expect(api.getRequests(authRoutes.signOut)).toHaveLength(1);
  expect(device.secureStorage.items.size).toBe(0);
  expect(device.biometrics.removeSecret).toHaveBeenCalled();
  expect(await holderStorage.getAllKeys()).toEqual([]);
});

test("a previous holder's late response is neither shown nor cached", async () => {
  const { api, liveSocket, sessionStore } = await launchWithCachedWallets();
  const lateResponse = createDeferred<WalletList>();
  api.setResponse(walletRoutes.listWallets, () => lateResponse.promise);
  await liveSocket.emitEvent({ type: 'ready' });
  await signOut();

  api.setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '11.11' } }),
  );
  await act(() => sessionStore.getState().startSession(buildTokens()));
  await screen.findAllByText('€11.11');
  lateResponse.resolve(WALLETS);
  await advanceTime(PERSIST_DELAY_MS);

  const storedCache = await holderStorage.getItem('queryCache');
  expect(screen.queryAllByText('€777.77')).toHaveLength(0);
  expect(storedCache).toContain('"11.11"');
  expect(storedCache).not.toContain('777.77');
});
