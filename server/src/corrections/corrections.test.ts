import { correctionRoutes } from '@orilla/contract/staff/corrections';
import { uuidv7 } from 'uuidv7';
import { beforeEach, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchNoticeKinds } from '../../../test/server/fetchNotices';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { requestAndApprove } from '../../../test/server/requestAndApprove';

const server = await createMoneyTestServer();
const staff = await server.createStaff();

let holder;
beforeEach(async () => {
  holder = await server.createHolder({ balances: { EUR: '100' } });
});

function buildInput(overrides = {}) {
  return {
    body: {
      profileId: holder.profileId,
      currency: 'EUR',
      direction: 'increase',
      amount: '12,50',
      offsetAccount: 'house',
      evidence: 'Case 1',
      ...overrides,
    },
  };
}

test('a correction changes nothing before its approval', async () => {
  await staff.request(correctionRoutes.correctWallet, buildInput());
  expect((await fetchWallets(holder)).EUR.balance).toBe('100.00');
});

test.each([
  ['increase', '12,50', '112.50', ['correction_credited']],
  ['decrease', '130', '-30.00', ['correction_debited', 'wallet_in_debt']],
])(
  'an approved %s of %s leaves %s and tells the holder',
  async (direction, amount, balance, noticeKinds) => {
    await requestAndApprove(
      server,
      correctionRoutes.correctWallet,
      buildInput({ direction, amount }),
    );
    expect((await fetchWallets(holder)).EUR.balance).toBe(balance);
    expect(await fetchNoticeKinds(holder)).toEqual([
      'money_received',
      ...noticeKinds,
    ]);
  },
);

test.each([
  ['amount_precision', { amount: '0.0001' }],
  ['invalid_request', { amount: '1.500' }],
  ['invalid_request', { evidence: ' ' }],
  ['not_found', { profileId: uuidv7() }],
])('%s refuses %j', async (code, overrides) => {
  await expect(
    staff.request(correctionRoutes.correctWallet, buildInput(overrides)),
  ).rejects.toMatchObject({ code });
});
