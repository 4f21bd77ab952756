import {
  beneficiaryRoutes,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { payoutRoutes } from '@orilla/contract/payouts';
import { walletRoutes } from '@orilla/contract/wallets';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { v7 as createUuid } from 'uuid';
import { CBU } from '../../../test/accountFixtures';
import {
  advanceTime,
  pressButton,
  pressDigits,
} from '../../../test/app/actions';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import {
  buildQuote,
  buildTransaction,
  buildWalletList,
} from '../../../test/app/fixtures';
import { enterAmount } from '../../../test/app/openExchange';
import { renderApp } from '../../../test/app/renderApp';
import { holderStorage } from '../../services/holderStorage';

const PIN = '258046';
const BENEFICIARY: Beneficiary = {
  id: createUuid(),
  profileId: createUuid(),
  name: 'Rosa',
  kind: 'ar_cbu',
  accountRef: CBU,
  country: 'AR',
  network: null,
  currency: 'ARS',
  nickname: null,
  taxId: null,
  bankName: 'Banco Galicia',
};

function createPayoutApi({ isRailAvailable = true } = {}) {
  const api = createFakeApiClient();
  api.setResponse(beneficiaryRoutes.listBeneficiaries, {
    items: [BENEFICIARY],
    nextCursor: null,
  });
  api.setResponse(beneficiaryRoutes.checkPayee, {
    result: 'match',
    holderName: null,
    bankName: null,
  });
  api.setResponse(payoutRoutes.listPayoutMethods, {
    items: [
      {
        currency: 'ARS',
        network: null,
        available: isRailAvailable,
        minimumAmount: '0.01',
        expectedMinutes: 10,
      },
    ],
    nextCursor: null,
  });
  return api;
}

async function openAmountStep(api = createPayoutApi()) {
  await renderApp({ api });
  await pressButton('Send');
  await pressButton(/Rosa/);
  return api;
}

async function openReview(api = createPayoutApi()) {
  await openAmountStep(api);
  await enterAmount('50');
  await pressButton('Continue');
  await advanceTime(300);
  return api;
}

test('shows the review again when the quote expires during PIN entry', async () => {
  const api = createPayoutApi();
  const reviewedQuote = buildQuote({
    from: 'EUR',
    to: 'ARS',
    fromAmount: '50',
  });
  api.setResponse(exchangeRoutes.createQuote, reviewedQuote);
  await openReview(api);
  await pressButton('Confirm and send');
  api.setResponse(exchangeRoutes.createQuote, {
    ...reviewedQuote,
    id: createUuid(),
    toAmount: '51.00',
  });
  api.failNext(
    payoutRoutes.createTransfer,
    new ApiError('quote_expired', 'The quote has expired'),
  );

  await advanceTime(40_000);
  await pressDigits(PIN);

  expect(await screen.findByText('ARS 51.00')).toBeOnTheScreen();
  expect(
    screen.getByText(/The rate expired and nothing was sent/),
  ).toBeOnTheScreen();
  expect(api.getRequests(payoutRoutes.createTransfer)).toMatchObject([
    { body: { quoteId: reviewedQuote.id } },
  ]);
});

test('stores no PIN while a request is in flight', async () => {
  const api = await openReview();
  let storedText = '';
  api.setResponse(payoutRoutes.createTransfer, async () => {
    const keys = await holderStorage.getAllKeys();
    storedText = JSON.stringify(await holderStorage.getMany(keys));
    return buildTransaction();
  });

  await pressButton('Confirm and send');
  await pressDigits(PIN);

  const [request] = api.getRequests(payoutRoutes.createTransfer);
  expect(storedText).toContain(request?.idempotencyKey);
  expect(storedText).not.toContain(PIN);
});

test('can be confirmed again after the PIN sheet is dismissed', async () => {
  const api = await openReview();
  await pressButton('Confirm and send');
  await pressButton('Close');
  await advanceTime(1000);

  await pressButton('Confirm and send');
  await pressDigits(PIN);

  expect(api.getRequests(payoutRoutes.createTransfer)).toHaveLength(1);
});

test('keeps what the beneficiary gets when a conversion is added', async () => {
  const api = createPayoutApi();
  api.setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '100' }, ARS: { balance: '50000' } }),
  );
  await openAmountStep(api);
  await pressDigits('54');

  await pressButton('Change currency, ARS');
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: /Euro/ }),
  );

  expect(await screen.findByText('€50.00')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'They get' })).toBeChecked();
});

test('explains an unavailable rail before an amount is typed', async () => {
  await openAmountStep(createPayoutApi({ isRailAvailable: false }));

  expect(await screen.findByText(/can’t pay out ARS/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
});

test('cannot be confirmed when the bank does not know the account', async () => {
  const api = createPayoutApi();
  api.setResponse(beneficiaryRoutes.checkPayee, {
    result: 'account_not_found',
    holderName: null,
    bankName: null,
  });

  await openReview(api);

  expect(screen.getByText('ARS 54.00')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm and send' }),
  ).toBeDisabled();
});
