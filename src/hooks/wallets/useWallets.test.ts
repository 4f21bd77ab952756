import { walletRoutes } from '@orilla/contract/wallets';
import { advanceTime, pressButton } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import { MAX_AGE_ON_MOUNT_MS } from './useWallets';

test.each([
  [0, 0],
  [MAX_AGE_ON_MOUNT_MS, 1],
])(
  'a screen that opens after %i ms makes %i requests for the balances',
  async (elapsedMs, expectedCount) => {
    const { api } = await renderApp();
    const getRequestCount = () =>
      api.getRequests(walletRoutes.listWallets).length;
    await advanceTime(elapsedMs);
    const initialCount = getRequestCount();

    await pressButton(/^Euro/);
    await advanceTime(0);

    expect(getRequestCount() - initialCount).toBe(expectedCount);
  },
);
