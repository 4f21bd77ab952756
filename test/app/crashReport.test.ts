import { authRoutes } from '@orilla/contract/auth';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { cardRoutes } from '@orilla/contract/cards';
import { kycRoutes } from '@orilla/contract/kyc';
import { locationRoutes } from '@orilla/contract/location';
import { payoutRoutes } from '@orilla/contract/payouts';
import { profileRoutes } from '@orilla/contract/profile';
import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { startCrashReporter } from '../../src/services/native/startCrashReporter';
import { CBU } from '../accountFixtures';
import { LOCATIONS } from '../locations';
import { advanceTime, fillField, pressButton, pressDigits } from './actions';
import { PIN } from './createAppFixture';
import { createFakeApiClient } from './createFakeApiClient';
import { createFakeDevice } from './createFakeDevice';
import { buildProfile, buildTokens, buildTransaction } from './fixtures';
import { submitDetails, submitPhone } from './onboardingSteps';
import { enterAmount } from './openExchange';
import { renderApp } from './renderApp';

const CODES = { email: '918273', sms: '564738' };
const TOKENS = buildTokens('onboarding');
const CARD_NUMBER = '4111111190374821';
const SECRETS = [
  ...Object.values(CODES),
  PIN,
  TOKENS.token,
  TOKENS.refreshToken,
  CARD_NUMBER,
  ...Object.values(LOCATIONS.Madrid).map(String),
];

// The real SDK runs; only its native module is a stand-in.
const nativeClient = NativeModules.BugsnagReactNative;

function createJourneyApi() {
  const api = createFakeApiClient();
  const setItems = (route, ...items) =>
    api.setResponse(route, { items, nextCursor: null });
  const setKycStatus = kycStatus =>
    api.setResponse(profileRoutes.getProfile, buildProfile({ kycStatus }));

  api.setResponse(authRoutes.verifyCode, TOKENS);
  setKycStatus('none');
  api.setResponse(locationRoutes.checkLocation, { country: 'ES' });
  api.setResponse(kycRoutes.submitCheck, () => setKycStatus('pending'));
  setItems(cardRoutes.listCards, {
    id: 'card',
    program: 'EU_VISA',
    status: 'active',
    last4: '4821',
    expiry: '01/31',
    fundingCurrency: 'EUR',
  });
  setItems(cardRoutes.listTransactions);
  api.setResponse(cardRoutes.revealDetails, {
    number: CARD_NUMBER,
    cvv: '737',
  });
  setItems(beneficiaryRoutes.listBeneficiaries, {
    id: 'beneficiary',
    name: 'Rosa',
    kind: 'ar_cbu',
    accountRef: CBU,
    network: null,
    currency: 'ARS',
  });
  api.setResponse(beneficiaryRoutes.checkPayee, { result: 'match' });
  setItems(payoutRoutes.listPayoutMethods, {
    currency: 'ARS',
    network: null,
    available: true,
    minimumAmount: '0.01',
    expectedMinutes: 10,
  });
  api.setResponse(payoutRoutes.createTransfer, buildTransaction());
  return api;
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** `pressButton` would await the handler, which itself waits for the PIN. */
async function pressAndEnterPin(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await pressDigits(PIN);
}

async function signUp() {
  await pressButton('Continue with email');
  await fillField('Email', 'ana@example.com');
  await pressButton('Send code');
  await fillField('Verification code', CODES.email);
  await advanceTime(1000);
  await submitDetails();
  await submitPhone('+34 612 34 56 78');
  await fillField('Verification code', CODES.sms);
  await fillField('PIN', PIN);
  await fillField('PIN', PIN);
}

async function verifyIdentity() {
  await pressButtons(/^Verify your identity/, 'Start');
  await pressButtons('Take photo', 'Continue', 'Take photo', 'Continue');
  await pressButtons('Allow location check', 'Send for review', 'Done');
}

async function revealCardDetails() {
  await fireEventAsync.press(await screen.findByText('Cards'));
  await pressAndEnterPin('Details');
  await advanceTime(1000);
}

async function sendMoney() {
  await fireEventAsync.press(await screen.findByText('Home'));
  await pressButtons('Send', /Rosa/);
  await enterAmount('50');
  await pressButton('Continue');
  await advanceTime(300);
  await pressAndEnterPin('Confirm and send');
}

function findSecrets(value: unknown) {
  return SECRETS.filter(secret => JSON.stringify(value).includes(secret));
}

test('a crash after a whole journey reports no code, PIN, token, card number or coordinate', async () => {
  nativeClient.configure.mockReturnValue({
    apiKey: 'a'.repeat(32),
    autoTrackSessions: false,
    logger: null,
  });
  nativeClient.getPayloadInfoAsync.mockResolvedValue({});
  const crashReporter = startCrashReporter(true);
  const api = createJourneyApi();
  const { mock } = jest.spyOn(api, 'request');
  await renderApp({
    api,
    device: { ...createFakeDevice(), crashReporter },
    stage: null,
  });
  await signUp();
  await verifyIdentity();
  await revealCardDetails();
  await sendMoney();
  expect(api.getRequests(payoutRoutes.createTransfer)).toHaveLength(1);

  // The worst case is an error that quotes every request and response.
  const responses = await Promise.allSettled(
    mock.results.map(({ value }) => value),
  );
  const traffic = {
    requests: mock.calls.map(([, options]) => options),
    responses,
  };
  crashReporter.reportError(
    new Error(JSON.stringify(traffic), { cause: traffic }),
  );
  await advanceTime(1000);

  const nativeCalls = Object.values(nativeClient).map(
    method => method.mock.calls,
  );
  expect(findSecrets(traffic)).toEqual(SECRETS);
  expect(nativeClient.dispatchAsync).toHaveBeenCalledTimes(1);
  expect(findSecrets(nativeCalls)).toEqual([]);
});
