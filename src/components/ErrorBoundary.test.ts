import { walletRoutes, type WalletList } from '@orilla/contract/wallets';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../test/app/actions';
import { createFakeApiClient } from '../../test/app/createFakeApiClient';
import { buildProfile, buildWalletList } from '../../test/app/fixtures';
import { renderApp } from '../../test/app/renderApp';

async function crashApp() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const api = createFakeApiClient();
  api.setResponse(walletRoutes.listWallets, {} as WalletList);
  const app = await renderApp({ api });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  return app;
}

test('a render error is reported', async () => {
  const { device } = await crashApp();

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(
    expect.any(Error),
  );
});

test('the way back does not reuse the response that caused the error', async () => {
  const { api } = await crashApp();
  api.setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '12.34' } }),
  );

  await pressButton('Back to the start');

  expect(await screen.findAllByText('€12.34')).not.toHaveLength(0);
});

test('crash reports carry the profile id until sign-out', async () => {
  const { device, sessionStore } = await renderApp();
  await screen.findAllByText('€100.00');

  await act(() => sessionStore.getState().endSession());

  expect(device.crashReporter.setProfileId.mock.calls).toEqual([
    [buildProfile().id],
    [null],
  ]);
});
