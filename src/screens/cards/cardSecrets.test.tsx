import { cardRoutes } from '@orilla/contract/cards';
import { ApiError } from '@orilla/contract/errors';
import { MutationCache, QueryCache } from '@tanstack/react-query';
import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {
  advanceTime,
  emitAppState,
  fillField,
  pressButton,
} from '../../../test/app/actions';
import { createDeferred } from '../../../test/app/createDeferred';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { renderApp } from '../../../test/app/renderApp';

const CARD = {
  id: '0194f000-0000-7000-8000-000000004821',
  program: 'EU_VISA',
  status: 'active',
  isBlocked: false,
  last4: '4821',
  expiry: '01/31',
  fundingCurrency: 'EUR',
};
const DETAILS = { number: '4111111190374821', cvv: '737' };
const GROUPED_NUMBER = '4111 1111 9037 4821';

async function openCardsTab(
  detailsResponse = DETAILS,
  { isBiometricsEnabled = true } = {},
) {
  const api = createFakeApiClient();
  api.setResponse(cardRoutes.listCards, { items: [CARD], nextCursor: null });
  api.setResponse(cardRoutes.listTransactions, { items: [], nextCursor: null });
  api.setResponse(cardRoutes.revealDetails, detailsResponse);
  api.setResponse(cardRoutes.revealPin, { pin: '9046' });
  await renderApp({ api, isBiometricsEnabled });
  await fireEventAsync.press(await screen.findByText('Cards'));
  return api;
}

function queryCardNumber() {
  return screen.queryByText(GROUPED_NUMBER, { includeHiddenElements: true });
}

async function revealDetails() {
  await pressButton('Details');
  await screen.findByText(GROUPED_NUMBER);
}

test('details are masked again after 30 seconds', async () => {
  await openCardsTab();
  await revealDetails();

  await advanceTime(29_000);
  expect(queryCardNumber()).toBeOnTheScreen();

  await advanceTime(1200);
  expect(queryCardNumber()).toBeNull();
});

test('details are absent from the app switcher and stay masked on return', async () => {
  await openCardsTab();
  await revealDetails();

  await emitAppState('inactive');
  expect(queryCardNumber()).toBeNull();

  await emitAppState('active');
  expect(queryCardNumber()).toBeNull();
});

test.each([
  ['inactive', true],
  ['background', false],
])(
  'details that arrive while the app is %s show on return: %s',
  async (appState, isShown) => {
    const response = createDeferred();
    await openCardsTab(() => response.promise);
    // `pressButton` would wait for the response.
    fireEvent.press(await screen.findByRole('button', { name: 'Details' }));

    await emitAppState(appState);
    response.resolve(DETAILS);
    await advanceTime(0);
    await emitAppState('active');
    await advanceTime(500);

    expect(queryCardNumber() !== null).toBe(isShown);
  },
);

test('no secret enters the query cache or the mutation cache', async () => {
  const spies = [QueryCache, MutationCache].map(cache =>
    jest.spyOn(cache.prototype, 'add'),
  );
  await openCardsTab();
  await revealDetails();
  await pressButton('Close');
  await advanceTime(500);
  await pressButton('PIN');
  await screen.findByText('9 0 4 6');

  const cachedText = JSON.stringify(
    spies.flatMap(spy => spy.mock.calls.map(([entry]) => entry.state)),
  );

  expect(cachedText).toContain(CARD.id);
  expect(cachedText).not.toMatch(/4111111190374821|"737"|"9046"/);
});

test('a locked PIN still offers to freeze the cards', async () => {
  const api = await openCardsTab(DETAILS, { isBiometricsEnabled: false });
  api.setResponse(cardRoutes.freezeAllCards, {});
  api.failNext(cardRoutes.revealDetails, new ApiError('pin_locked', 'Locked'));
  fireEvent.press(await screen.findByRole('button', { name: 'Details' }));
  await fillField('PIN', '000001');

  await pressButton(/Freeze my cards/);
  await pressButton('Freeze cards');

  expect(api.getRequests(cardRoutes.freezeAllCards)).toHaveLength(1);
});
