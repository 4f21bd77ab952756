import { walletRoutes } from '@orilla/contract/wallets';
import { advanceTime, emitNetInfoState } from '../../test/app/actions';
import { createFakeApiClient } from '../../test/app/createFakeApiClient';
import { renderHookWithProviders } from '../../test/app/renderWithProviders';
import { NetworkError } from '../services/ApiClient';
import { useApiQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';

const DISCONNECTED = { isConnected: false, isInternetReachable: false };
const MAX_BACKOFF_MS = 10_000;

function useOnlineWallets() {
  const { data } = useApiQuery(walletRoutes.listWallets, {});
  return { isOnline: useIsOnline(), walletCount: data?.items.length };
}

test('stays online when NetInfo says unreachable but the API answers', async () => {
  const { result } = await renderHookWithProviders(useIsOnline);

  await emitNetInfoState(DISCONNECTED);

  expect(result.current).toBe(true);
});

test('goes offline when the health check after a NetInfo event fails', async () => {
  const { result, api } = await renderHookWithProviders(useIsOnline);

  api.setReachable(false);
  await emitNetInfoState(DISCONNECTED);

  expect(result.current).toBe(false);
});

test('stays online when one route fails but the health check passes', async () => {
  const api = createFakeApiClient();
  api.failNext(walletRoutes.listWallets, new NetworkError('HTTP 500'));

  const { result } = await renderHookWithProviders(useOnlineWallets, { api });

  expect(result.current.isOnline).toBe(true);
});

test('recovers and refetches without a NetInfo event', async () => {
  const api = createFakeApiClient();
  api.setReachable(false);
  const { result } = await renderHookWithProviders(useOnlineWallets, { api });
  await advanceTime(60_000);
  expect(result.current.isOnline).toBe(false);

  api.setReachable(true);
  await advanceTime(MAX_BACKOFF_MS);

  expect(result.current).toEqual({ isOnline: true, walletCount: 5 });
});
