import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes, type Quote } from '@orilla/contract/exchange';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import {
  advanceTime,
  emitAppState,
  pressButton,
  pressDigits,
} from '../../../test/app/actions';
import { createDeferred } from '../../../test/app/createDeferred';
import { buildQuote } from '../../../test/app/fixtures';
import {
  enterAmount,
  getConfirmButton,
  openExchange,
} from '../../../test/app/openExchange';
import { trackRenders } from '../../../test/app/trackRenders';

function buildEuroQuote(fromAmount: string) {
  return buildQuote({ from: 'EUR', to: 'ARS', fromAmount });
}

test('requests one quote for digits typed in quick succession', async () => {
  const { api } = await openExchange();
  const earlierCount = api.getRequests(exchangeRoutes.createQuote).length;

  await enterAmount('75');

  expect(
    api.getRequests(exchangeRoutes.createQuote).slice(earlierCount),
  ).toEqual([{ body: { from: 'EUR', to: 'ARS', fromAmount: '75.00' } }]);
});

test('confirms the quote for 50 when the quote for 5 arrives last', async () => {
  const { api } = await openExchange();
  const lateQuote = createDeferred<Quote>();
  const expectedQuote = buildEuroQuote('50');
  api.setResponse(exchangeRoutes.createQuote, ({ body }) =>
    body.fromAmount === '5.00' ? lateQuote.promise : expectedQuote,
  );

  await enterAmount('5');
  await enterAmount('0');
  lateQuote.resolve(buildEuroQuote('5'));
  await advanceTime(10);
  await pressButton('Confirm exchange');

  expect(api.getRequests(exchangeRoutes.createExchange)).toMatchObject([
    { body: { quoteId: expectedQuote.id } },
  ]);
});

test('disables Confirm as soon as the quoted amount is edited', async () => {
  await openExchange();
  await enterAmount('5');
  expect(getConfirmButton()).toBeEnabled();

  await pressDigits('0');

  expect(getConfirmButton()).toBeDisabled();
});

test.each([-5, 5])(
  'counts down from 30 s when the clocks differ by %i minutes',
  async skewMinutes => {
    const { api } = await openExchange();
    const quote = buildEuroQuote('50');
    api.setResponse(exchangeRoutes.createQuote, {
      ...quote,
      expiresAt: addMinutes(quote.expiresAt, skewMinutes).toISOString(),
    });

    await enterAmount('50');

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Rate held for 30 s',
    );
  },
);

test('disables Confirm after 31 s of sleep, during which no timer ran', async () => {
  await openExchange();
  await enterAmount('50');

  jest.setSystemTime(Date.now() + 31_000);
  await emitAppState('active');

  expect(getConfirmButton()).toBeDisabled();
});

test('expires a quote on time when the clock is set back', async () => {
  await openExchange();
  await enterAmount('50');

  jest.setSystemTime(addMinutes(Date.now(), -5));
  await advanceTime(30_500);

  expect(getConfirmButton()).toBeDisabled();
});

test('replaces an expired quote', async () => {
  const { api } = await openExchange();
  await enterAmount('50');
  api.setResponse(exchangeRoutes.createQuote, {
    ...buildEuroQuote('50'),
    toAmount: '55.00',
  });

  await advanceTime(31_000);

  expect(await screen.findByText('ARS 55.00')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeEnabled();
});

test('the countdown re-renders no view but its own', async () => {
  await openExchange();
  await enterAmount('50');
  const countRenderedViews = trackRenders();

  await advanceTime(10_000);

  const timer = screen.getByRole('timer');
  expect(timer).toHaveAccessibleName(/2[01] s/);
  expect(countRenderedViews(screen.root)).toBe(countRenderedViews(timer));
});

test('a key press re-renders the amount and no key', async () => {
  await openExchange();
  const countRenderedViews = trackRenders();

  await enterAmount('5');

  expect(countRenderedViews(screen.getByRole('status'))).toBeGreaterThan(0);
  expect(countRenderedViews(screen.getByRole('button', { name: '7' }))).toBe(0);
});

test('explains a refused quote and requests another on demand', async () => {
  const { api } = await openExchange();
  api.failNext(
    exchangeRoutes.createQuote,
    new ApiError('rate_unavailable', 'The ARS price is stale'),
  );
  await enterAmount('50');
  expect(screen.getByText(/don’t have a live rate/)).toBeOnTheScreen();

  await pressButton('Get a new rate');

  expect(await screen.findByText('ARS 54.00')).toBeOnTheScreen();
});

test('quotes the target amount under "You get"', async () => {
  await openExchange();

  await fireEventAsync.press(screen.getByRole('radio', { name: 'You get' }));
  await enterAmount('54');

  expect(screen.getByText('€50.00')).toBeOnTheScreen();
});
