import { authRoutes } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { walletRoutes } from '@orilla/contract/wallets';
import { renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import { advanceTime, pressDigits } from '../../test/app/actions';
import { PIN } from '../../test/app/createAppFixture';
import { buildTokens, buildWalletList } from '../../test/app/fixtures';
import { renderApp } from '../../test/app/renderApp';
import { createBackend } from './createBackend';
import { createTransport } from './http/createTransport';

jest.mock('./http/createTransport');

const ROUND_TRIP_MS = 1_000;
const PERSIST_DELAY_MS = 5_000;
const CACHED_BALANCE = '€100.00';
const FRESH_BALANCE = '€777.77';

function waitForRoundTrip() {
  return advanceTime(ROUND_TRIP_MS * 1.1);
}

/** Restarts the app on the real backend, with cached balances and an expired token, and enters the PIN. */
async function relaunchWithExpiredToken({
  walletsDelayMs = ROUND_TRIP_MS,
} = {}) {
  const { api, device, liveSocket } = await renderApp();
  await advanceTime(PERSIST_DELAY_MS);
  await screen.unmountAsync();

  const newTokens = buildTokens();
  api.setResponse(authRoutes.refreshSession, newTokens);
  api.setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '777.77' } }),
  );
  jest.mocked(createTransport).mockReturnValue(async (route, request) => {
    const delayMs =
      route === walletRoutes.listWallets ? walletsDelayMs : ROUND_TRIP_MS;
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (route.access !== 'public' && request.token !== newTokens.token) {
      throw new ApiError('unauthenticated', 'The token has expired');
    }
    return api.request(route, request);
  });

  const backend = createBackend('https://api.example.com', device);
  await renderAsync(
    <App {...backend} connectLive={liveSocket.connect} device={device} />,
  );
  await waitForRoundTrip();
  await pressDigits(PIN);
}

test('draws cached balances without waiting for fresh ones', async () => {
  await relaunchWithExpiredToken({ walletsDelayMs: 3 * ROUND_TRIP_MS });

  await waitForRoundTrip();

  expect(screen.getAllByText(CACHED_BALANCE)).not.toHaveLength(0);
});

test('draws fresh balances one round trip after the PIN is entered', async () => {
  await relaunchWithExpiredToken();

  await waitForRoundTrip();

  expect(screen.getAllByText(FRESH_BALANCE)).not.toHaveLength(0);
});
