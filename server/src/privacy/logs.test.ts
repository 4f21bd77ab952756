import { authRoutes } from '@orilla/contract/auth';
import { cardRoutes } from '@orilla/contract/cards';
import { locationRoutes } from '@orilla/contract/location';
import { payoutRoutes } from '@orilla/contract/payouts';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { AxiosError } from 'axios';
import { beforeAll, expect, test, vi } from 'vitest';
import { buildReading, LOCATIONS } from '../../../test/locations';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { fundWallets } from '../../../test/server/fundWallets';
import { submitIdentityCheck } from '../../../test/server/identityRequests';
import { addBeneficiary } from '../../../test/server/moneyRequests';
import { CARD_SECRETS, TEST_PRICES } from '../../../test/server/railFixtures';
import { generateEmail } from '../../../test/server/signIn';
import { signUp } from '../../../test/server/signUp';
import { setPrices } from '../rates/setPrices';

const PIN = '482915';
const WRONG_PIN = '730184';

// The test server logs through `createLogger`, at the most verbose level that settings allow.
const server = await createCardTestServer();
let secrets: Record<string, string[]>;

async function verifyIdentity(holder) {
  await holder.request(locationRoutes.checkLocation, { body: buildReading() });
  const { id } = await submitIdentityCheck(holder);
  const agent = await server.createStaff();
  await agent.request(staffKycRoutes.decideCheck, {
    params: { id },
    body: { status: 'approved' },
  });
}

/** The processor first fails, with an error that carries the card number as an axios error would. */
async function revealCardDetails(holder, deviceSecret) {
  const card = await server.orderCard(holder, { program: 'AR_VISA' });
  const request = {
    params: { id: card.id },
    body: { confirmation: { deviceSecret } },
  };
  await server.runJobs();
  await server.shipCard(card);
  await holder.request(cardRoutes.activateCard, request);

  server.cardRail.getDetails.mockRejectedValueOnce(
    new AxiosError(
      'Request failed',
      'ERR_BAD_RESPONSE',
      {},
      {},
      { data: CARD_SECRETS },
    ),
  );
  await expect(
    holder.request(cardRoutes.revealDetails, request),
  ).rejects.toThrow();
  await holder.request(cardRoutes.revealDetails, request);
}

/** The first PIN is wrong, and the rail fails with an error that carries the payout. */
async function sendMoney(holder) {
  await fundWallets(server.context, holder.profile.id, { ARS: '5000' });
  const { id: beneficiaryId, accountRef } = await addBeneficiary(holder, 'ARS');
  const sendWithPin = pin =>
    holder.request(payoutRoutes.createTransfer, {
      body: { beneficiaryId, amount: '5000', confirmation: { pin } },
    });
  await expect(sendWithPin(WRONG_PIN)).rejects.toThrow();
  await sendWithPin(PIN);

  server.payoutRail.submit.mockImplementationOnce(async payout => {
    throw new AxiosError('Timeout', 'ETIMEDOUT', { data: payout });
  });
  await server.runJobs({ allowErrors: true });
  return accountRef;
}

async function sendMalformedRequests({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
  };
  await server.api.inject({ url: `/unknown/${token}?pin=${PIN}`, headers });
  await server.api.inject({
    method: 'POST',
    url: '/transfers',
    headers,
    body: `{"pin": ${PIN}x}`,
  });
}

beforeAll(async () => {
  // The test server prints each 5xx, and this journey causes one on purpose.
  vi.spyOn(console, 'error').mockImplementation(() => {});
  await setPrices(server.context, TEST_PRICES);

  const holder = await signUp(server, { email: generateEmail(), pin: PIN });
  const { email, phone, fullName } = holder.profile;
  const codes = [email, phone].map(server.outbox.getLatestCode);
  const { deviceSecret } = await holder.request(authRoutes.createDeviceSecret, {
    body: { pin: PIN },
  });
  await verifyIdentity(holder);
  await revealCardDetails(holder, deviceSecret);
  const accountRef = await sendMoney(holder);
  await sendMalformedRequests(holder);
  const tokens = await server.request(authRoutes.refreshSession, {
    body: { refreshToken: holder.refreshToken },
  });

  secrets = {
    code: codes,
    PIN: [PIN, WRONG_PIN],
    token: [
      holder.token,
      holder.refreshToken,
      tokens.token,
      tokens.refreshToken,
      deviceSecret,
    ],
    'card number': [CARD_SECRETS.number],
    coordinate: Object.values(LOCATIONS.Madrid).map(String),
    'personal detail': [email, phone, fullName, accountRef],
  };
});

/** Leaves out times, process ids and UUIDs, whose digits can match a code by chance. */
function getSearchableLog() {
  return server.logLines
    .join('')
    .replace(/"(time|pid)":\d+|"hostname":"[^"]*"|[\da-f-]{36}/g, '');
}

test.each([
  '/auth/otp/verify',
  '/kyc',
  '/transfers',
  'ERR_BAD_RESPONSE',
  'Rail did not answer',
])('the log records %s', text => {
  expect(getSearchableLog()).toContain(text);
});

test.each([
  'code',
  'PIN',
  'token',
  'card number',
  'coordinate',
  'personal detail',
])('the log holds no %s', kind => {
  const log = getSearchableLog();

  expect(secrets[kind].filter(secret => log.includes(secret))).toEqual([]);
});
