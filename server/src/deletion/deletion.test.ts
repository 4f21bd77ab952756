import { deletionRoutes } from '@orilla/contract/deletion';
import { profileRoutes } from '@orilla/contract/profile';
import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createPrivacyTestServer } from '../../../test/server/createPrivacyTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import {
  confirmDeletion,
  endGracePeriod,
} from '../../../test/server/deletionRequests';
import { fundWallets } from '../../../test/server/fundWallets';
import {
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import {
  createLockCode,
  generatePhone,
  readMessages,
  signInWithPin,
  submitLockCode,
} from '../../../test/server/securityRequests';
import { listCardRows } from '../cards/cardRecords';
import { findLatestIban } from '../iban/findLatestIban';
import { getProfileRow } from '../profiles/getProfile';
import { eraseDueHoldersJob } from './eraseDueHolders';

const server = await createPrivacyTestServer();
const { database, settings } = server.context;

const readProfile = holder => getProfileRow(database, holder.profileId);
const signInAgain = holder => signInWithPin(server, holder.email, holder.pin);

async function fetchBlockers(holder) {
  const error = await confirmDeletion(holder).catch(reason => reason);
  expect(error.code).toBe('deletion_blocked');
  return error.details.blockers;
}

describe('blockers', () => {
  test('each wallet with money is listed', async () => {
    const holder = await server.createHolder({
      balances: { EUR: '100', USDC: '0.000001' },
    });

    expect(await fetchBlockers(holder)).toMatchObject([
      {
        kind: 'balance',
        currency: 'EUR',
        amount: '100.00',
        isWithdrawable: true,
        isExchangeable: true,
      },
      {
        kind: 'balance',
        currency: 'USDC',
        amount: '0.000001',
        isWithdrawable: false,
        isExchangeable: false,
      },
    ]);
  });

  test('a pending payment is listed in place of the money it holds', async () => {
    const holder = await server.createHolder({ balances: { EUR: '100' } });
    const { id } = await requestWithdrawal(holder, '100', 'EUR');

    expect(await fetchBlockers(holder)).toMatchObject([
      { kind: 'pending', transaction: { id } },
    ]);
  });

  test('an active card is listed', async () => {
    const { holder, card } = await server.createActiveCard({ balances: {} });

    expect(await fetchBlockers(holder)).toMatchObject([
      { kind: 'card', cardId: card.id },
    ]);
  });

  test('a debt is listed', async () => {
    const { holder, card } = await server.createActiveCard({ balances: {} });
    await server.sendEvent(createPurchase(card)('clearing', '12.50'));

    expect(await fetchBlockers(holder)).toContainEqual({
      kind: 'debt',
      currency: 'EUR',
      amount: '12.50',
    });
  });

  test('they are reported before the PIN is checked', async () => {
    const holder = await server.createHolder({ balances: { EUR: '1' } });

    expect(await fetchBlockers({ ...holder, pin: '000000' })).toHaveLength(1);
  });
});

describe('an incomplete request is still recorded', () => {
  test.each([
    ['blocked', { EUR: '1' }, { confirmation: { pin: '482915' } }],
    ['a wrong PIN', {}, { confirmation: { pin: '000000' } }],
    ['no confirmation', {}, {}],
    ['no body', {}, undefined],
  ])('%s', async (_label, balances, body) => {
    const holder = await server.createHolder({ balances, pin: '482915' });
    await holder
      .request(deletionRoutes.requestDeletion, { body })
      .catch(() => {});

    await endGracePeriod(server);

    expect(await holder.request(deletionRoutes.getDeletion)).toMatchObject({
      deletionRequestedAt: expect.any(String),
      erasureDueAt: null,
    });
  });
});

describe('a confirmed request', () => {
  test('cancels a card that is not active, at the processor too', async () => {
    const holder = await server.createEligibleHolder({ balances: {} });
    const card = await server.orderCard(holder);

    await confirmDeletion(holder);
    await server.runJobs();

    expect(server.cardRail.cancelCard).toHaveBeenCalledWith(card.id);
  });

  test('closes the IBAN, at the partner too', async () => {
    const holder = await server.createEligibleHolder({ balances: {} });

    await confirmDeletion(holder);
    await server.runJobs();

    const iban = await findLatestIban(database, holder.profileId);
    expect(iban.status).toBe('closed');
    expect(server.ibanRail.closeIban).toHaveBeenCalledWith(iban.id);
  });

  test('ends every sign-in', async () => {
    const holder = await server.createHolder();
    const otherDevice = await signInAgain(holder);

    await confirmDeletion(holder);

    const requests = [holder, otherDevice].map(({ request }) =>
      request(profileRoutes.getProfile),
    );
    expect(await countOutcomes(requests)).toEqual({ unauthenticated: 2 });
  });

  test.each(['email', 'phone'])("is told to the holder's %s", async contact => {
    const holder = await server.createHolder({ phone: generatePhone() });

    await confirmDeletion(holder);

    expect(await readMessages(server, holder.profile[contact])).toContain(
      'Keep my account',
    );
  });
});

describe('the grace period', () => {
  test('must end before anything is erased', async () => {
    const holder = await server.createHolder();
    await confirmDeletion(holder);

    server.clock.advance({ days: settings.DELETION_GRACE_DAYS - 1 });
    await server.runJob(eraseDueHoldersJob, {});

    expect((await readProfile(holder)).erasedAt).toBeNull();
  });

  test('lets the holder sign in and withdraw the request', async () => {
    const holder = await server.createHolder();
    await confirmDeletion(holder);

    await (await signInAgain(holder)).request(deletionRoutes.withdrawDeletion);
    await endGracePeriod(server);

    expect(await readProfile(holder)).toMatchObject({
      deletionRequestedAt: null,
      erasedAt: null,
    });
  });

  test('lets the lock code withdraw the request', async () => {
    const holder = await server.createHolder();
    const lockCode = await createLockCode(holder);
    await confirmDeletion(holder);

    await submitLockCode(server, lockCode);
    await endGracePeriod(server);

    expect((await readProfile(holder)).erasedAt).toBeNull();
  });

  test('ends with no erasure if money arrived, and the holder is told', async () => {
    const holder = await server.createHolder();
    await confirmDeletion(holder);

    await fundWallets(server.context, holder.profileId, { USDT: '25' });
    await endGracePeriod(server);

    expect(await readMessages(server, holder.email)).toContain(
      'It isn’t empty any more',
    );
    expect((await fetchWallets(await signInAgain(holder))).USDT.balance).toBe(
      '25.000000',
    );
  });

  test('ends by cancelling a card that was ordered during it', async () => {
    const holder = await server.createHolder({ kycStatus: 'approved' });
    await confirmDeletion(holder);
    await server.orderCard(
      { ...holder, ...(await signInAgain(holder)) },
      { program: 'AR_VISA' },
    );

    await endGracePeriod(server);

    expect(await listCardRows(database, holder.profileId)).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});

describe('giving up a remainder', () => {
  async function createBlockedHolder(balances) {
    const holder = await server.createHolder({ balances });
    await fetchBlockers(holder);
    return holder;
  }

  function forfeitRemainder({ request, pin }, amount, currency) {
    return request(deletionRoutes.forfeitRemainder, {
      body: { currency, amount, confirmation: { pin } },
    });
  }

  test.each([
    ['9.999999', 'USDT'],
    ['14.99', 'ARS'],
  ])(
    '%s %s posts as an adjustment and unblocks the deletion',
    async (amount, currency) => {
      const holder = await createBlockedHolder({ [currency]: amount });

      const transaction = await forfeitRemainder(holder, amount, currency);

      expect(transaction).toMatchObject({
        type: 'adjustment',
        amount: `-${amount}`,
      });
      expect(
        (await holder.request(deletionRoutes.getDeletion)).blockers,
      ).toEqual([]);
    },
  );

  test.each([
    ['10', 'USDT'],
    ['15', 'ARS'],
    ['0.01', 'EUR'],
  ])('%s %s is too much', async (amount, currency) => {
    const holder = await createBlockedHolder({ [currency]: amount });

    await expect(forfeitRemainder(holder, amount, currency)).rejects.toThrow(
      'can be withdrawn',
    );
  });

  test('is refused if the balance grew after the holder saw it', async () => {
    const holder = await createBlockedHolder({ USDT: '1' });
    await fundWallets(server.context, holder.profileId, { USDT: '2' });

    await expect(forfeitRemainder(holder, '1', 'USDT')).rejects.toThrow(
      'not the available',
    );
  });

  test('needs a deletion request', async () => {
    const holder = await server.createHolder({ balances: { USDT: '1' } });

    await expect(forfeitRemainder(holder, '1', 'USDT')).rejects.toThrow(
      'No deletion',
    );
  });

  test('is refused in a frozen wallet', async () => {
    const holder = await createBlockedHolder({ USDT: '1' });
    await restrictWallet(server.context, {
      profileId: holder.profileId,
      currency: 'USDT',
      status: 'frozen',
    });

    await expect(forfeitRemainder(holder, '1', 'USDT')).rejects.toMatchObject({
      code: 'wallet_frozen',
    });
  });

  test('two requests at once debit it once', async () => {
    const holder = await createBlockedHolder({ USDT: '1' });

    await Promise.allSettled([
      forfeitRemainder(holder, '1', 'USDT'),
      forfeitRemainder(holder, '1', 'USDT'),
    ]);

    expect((await fetchWallets(holder)).USDT.balance).toBe('0.000000');
  });
});
