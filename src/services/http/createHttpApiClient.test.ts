import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { walletRoutes } from '@orilla/contract/wallets';
import { createDeferred } from '../../../test/app/createDeferred';
import { createFakeDevice } from '../../../test/app/createFakeDevice';
import { buildTokens } from '../../../test/app/fixtures';
import { createSessionStore } from '../../stores/sessionStore';
import { NetworkError } from '../ApiClient';
import { createHttpApiClient } from './createHttpApiClient';
import { createTokenRefresher } from './createTokenRefresher';
import type { Transport } from './createTransport';

const UNAUTHENTICATED = new ApiError('unauthenticated', 'Token expired');

async function createClientWithExpiredToken() {
  const { secureStorage } = createFakeDevice();
  const sessionStore = createSessionStore(secureStorage);
  await sessionStore.getState().startSession(buildTokens());

  const newTokens = buildTokens();
  const handleRefresh = jest.fn(async () => newTokens);
  const handleRead = jest.fn(async (token?: string) => {
    if (token !== newTokens.token) {
      throw UNAUTHENTICATED;
    }
    return 'wallets';
  });
  const transport = ((route, { token }) =>
    route.path === authRoutes.refreshSession.path
      ? handleRefresh()
      : handleRead(token)) as Transport;
  const api = createHttpApiClient(
    { request: transport },
    sessionStore,
    createTokenRefresher(transport, sessionStore),
  );

  return {
    ...sessionStore.getState(),
    secureStorage,
    newTokens,
    handleRefresh,
    handleRead,
    getSession: () => sessionStore.getState().session,
    listWallets: () => api.request(walletRoutes.listWallets, {}),
  };
}

test('three simultaneous 401s cause one refresh and three retries', async () => {
  const client = await createClientWithExpiredToken();

  const responses = await Promise.all([1, 2, 3].map(client.listWallets));

  expect(responses).toEqual(['wallets', 'wallets', 'wallets']);
  expect(client.handleRefresh).toHaveBeenCalledTimes(1);
  expect(client.handleRead).toHaveBeenCalledTimes(6);
  expect(client.getSession()).toMatchObject(client.newTokens);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  const client = await createClientWithExpiredToken();
  const lateResponse = createDeferred<void>();
  client.handleRead.mockReturnValueOnce(
    lateResponse.promise.then(() => Promise.reject(UNAUTHENTICATED)),
  );
  const lateRequest = client.listWallets();
  await client.listWallets();

  lateResponse.resolve();

  await expect(lateRequest).resolves.toBe('wallets');
  expect(client.handleRefresh).toHaveBeenCalledTimes(1);
});

test('stores rotated tokens in the keychain', async () => {
  const client = await createClientWithExpiredToken();

  await client.listWallets();

  expect(client.secureStorage.items.get('session')).toContain(
    client.newTokens.refreshToken,
  );
});

test('a refused refresh ends the session', async () => {
  const client = await createClientWithExpiredToken();
  client.handleRefresh.mockRejectedValue(UNAUTHENTICATED);

  await expect(client.listWallets()).rejects.toThrow(ApiError);

  expect(client.getSession()).toBeNull();
});

test('a refresh with no response keeps the session for the next request', async () => {
  const client = await createClientWithExpiredToken();
  client.handleRefresh.mockRejectedValueOnce(new NetworkError('timeout'));

  await expect(client.listWallets()).rejects.toThrow(NetworkError);

  await expect(client.listWallets()).resolves.toBe('wallets');
});

test("a previous holder's request neither replaces nor uses the next session", async () => {
  const client = await createClientWithExpiredToken();
  const nextHolderTokens = buildTokens();
  client.handleRefresh.mockImplementation(async () => {
    await client.endSession();
    await client.startSession(nextHolderTokens);
    return client.newTokens;
  });

  await expect(client.listWallets()).rejects.toThrow('The session has ended');

  expect(client.handleRead).toHaveBeenCalledTimes(1);
  expect(client.getSession()).toMatchObject(nextHolderTokens);
});
