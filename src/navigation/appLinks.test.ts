import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton } from '../../test/app/actions';
import { PIN } from '../../test/app/createAppFixture';
import { renderApp } from '../../test/app/renderApp';
import { parseAppLink } from './parseAppLink';

const ID = '019b9d5e-7c00-7000-8000-000000000001';

async function openLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
}

function setLaunchLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

test.each([
  [
    `orilla://receipt/${ID}`,
    { name: 'Receipt', params: { transactionId: ID } },
  ],
  [
    `orilla://ticket/${ID}?source=mail`,
    { name: 'Ticket', params: { ticketId: ID } },
  ],
  [
    'Orilla://wallet/usdt/',
    { name: 'WalletDetail', params: { currency: 'USDT' } },
  ],
  ['orilla://inbox', { name: 'Inbox' }],
])('%s is parsed', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

test.each([
  'orilla://send?amount=100',
  'orilla://PayoutReview',
  'orilla://receipt/../profile',
  'orilla://receipt/1',
  'orilla://wallet/BTC',
  'https://example.com/inbox',
])('%s is ignored', url => {
  expect(parseAppLink(url)).toBeUndefined();
});

test('a link opens its screen in the running app', async () => {
  await renderApp();
  await openLink('orilla://wallet/EUR');
  expect(screen.getByText('Euro wallet')).toBeOnTheScreen();
});

test('a link that launches the app waits for the unlock', async () => {
  const { device } = await renderApp();
  await screen.unmountAsync();
  setLaunchLink('orilla://wallet/EUR');
  await renderApp({ device, stage: null });
  expect(
    screen.queryByText('Euro wallet', { includeHiddenElements: true }),
  ).toBeNull();

  await fillField('PIN', PIN);

  expect(await screen.findByText('Euro wallet')).toBeOnTheScreen();
});

test('a link waits for the end of sign-in', async () => {
  setLaunchLink('orilla://wallet/EUR');
  await renderApp({ stage: 'pin_required' });

  await fillField('PIN', PIN);

  expect(await screen.findByText('Euro wallet')).toBeOnTheScreen();
});

test('a link to Cards returns to the open tabs', async () => {
  await renderApp();
  await pressButton(/^Euro/);

  await openLink('orilla://cards');

  expect(screen.getByRole('heading', { name: 'Cards' })).toBeOnTheScreen();
  expect(
    screen.queryByText('Euro wallet', { includeHiddenElements: true }),
  ).toBeNull();
});
