import { ApiError } from '@orilla/contract/errors';
import { walletRoutes } from '@orilla/contract/wallets';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/app/actions';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { buildWalletList } from '../../../test/app/fixtures';
import { renderApp } from '../../../test/app/renderApp';

const MAINTENANCE_WALLETS = buildWalletList({
  ARS: {
    balance: '184300',
    status: 'maintenance',
    statusMessage: 'The bank is updating its systems.',
    statusStartedAt: '2027-01-08T08:30:00.000Z',
  },
});

async function renderHome(walletList) {
  const api = createFakeApiClient();
  api.setResponse(walletRoutes.listWallets, walletList);
  await renderApp({ api });
}

test('a wallet in maintenance keeps its balance visible', async () => {
  await renderHome(MAINTENANCE_WALLETS);

  expect(await screen.findByText(/^ARS\s184,300.00$/)).toBeOnTheScreen();
});

test('"More information" gives the status message and says that funds are safe', async () => {
  await renderHome(MAINTENANCE_WALLETS);

  await pressButton('More information');

  expect(
    await screen.findByText('The bank is updating its systems.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Your funds are safe')).toBeOnTheScreen();
});

test('a wallet in maintenance has Withdraw disabled', async () => {
  await renderHome(MAINTENANCE_WALLETS);

  await pressButton(/Argentine peso/);

  expect(
    await screen.findByRole('button', { name: 'Withdraw' }),
  ).toBeDisabled();
});

test('a stablecoin balance loses trailing zeros but is never rounded', async () => {
  await renderHome(buildWalletList({ USDT: { balance: '20.99990' } }));

  expect(await screen.findByText('20.9999')).toBeOnTheScreen();
});

test('a total without a price is shown as unavailable', async () => {
  await renderHome({ ...buildWalletList(), totalValue: null });

  expect(await screen.findByText('Not available now')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFakeApiClient();
  api.failNext(
    walletRoutes.listWallets,
    new ApiError('internal_error', 'Internal error'),
  );
  await renderApp({ api });

  await pressButton('Try again');

  expect(await screen.findByText('Total value')).toBeOnTheScreen();
});
