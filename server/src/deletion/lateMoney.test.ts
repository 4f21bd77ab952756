import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@orilla/contract/cards';
import { depositRoutes } from '@orilla/contract/deposits';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { expect, test } from 'vitest';
import { createPrivacyTestServer } from '../../../test/server/createPrivacyTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import {
  confirmDeletion,
  endGracePeriod,
  eraseHolder,
} from '../../../test/server/deletionRequests';
import { requestWithdrawal } from '../../../test/server/moneyRequests';
import { resolveSuspenseItem } from '../../../test/server/resolveSuspenseItem';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { getHolder } from '../holders/getHolder';
import {
  completeDeposit,
  dropDeposit,
  recallDeposit,
  recordDeposit,
} from '../incoming/deposits';
import { settleOutgoingPayment } from '../outgoing/settleOutgoingPayment';
import { listItems } from '../suspense/listItems';
import { listTransactions } from '../transactions/listTransactions';

const server = await createPrivacyTestServer();
const { context } = server;

function buildDeposit({ profileId }, amount: string) {
  return {
    rail: 'SEPA',
    key: randomUUID(),
    profileId,
    currency: 'EUR',
    amount,
    counterparty: 'Ana Ejemplo',
  };
}

async function createErasedHolder() {
  const holder = await server.createHolder();
  await eraseHolder(server, holder);
  return holder;
}

async function getLatestItem() {
  return (await listItems(context, { limit: 1 })).items[0];
}

/** Returns the holder's EUR balance, and the amounts that moved from their wallets to suspense. */
async function locateMoney({ profileId }) {
  const { wallets, erasedAt } = await getHolder(context, profileId);
  const { items } = await listItems(context, { limit: 100 });
  return {
    isErased: erasedAt !== null,
    balance: wallets.find(wallet => wallet.currency === 'EUR').balance,
    suspense: items
      .filter(item => item.description.includes(profileId))
      .map(item => item.amount),
  };
}

function buildSweptState(amount: string) {
  return { isErased: true, balance: '0.00', suspense: [amount] };
}

test('a deposit that was matched before the erasure goes to suspense once', async () => {
  const holder = await createErasedHolder();
  const deposit = buildDeposit(holder, '11');

  await completeDeposit(context, deposit);
  await completeDeposit(context, deposit);

  expect(await locateMoney(holder)).toEqual(buildSweptState('11.00'));
});

test('a late deposit stores no name', async () => {
  const holder = await createErasedHolder();

  await completeDeposit(context, buildDeposit(holder, '12'));

  const { items } = await listTransactions(context.database, holder.profileId, {
    type: 'deposit',
    limit: 1,
  });
  expect(items).toMatchObject([{ counterparty: null }]);
});

test('a late deposit sends no mail', async () => {
  const holder = await createErasedHolder();
  const mailCount = server.outbox.mails.length;

  await completeDeposit(context, buildDeposit(holder, '13'));
  await server.runJobs();

  expect(server.outbox.mails).toHaveLength(mailCount);
});

test('a deposit during maintenance goes to suspense when it ends', async () => {
  const holder = await createErasedHolder();
  const endMaintenance = await restrictWallet(context, {
    profileId: null,
    currency: 'EUR',
    status: 'maintenance',
  });

  await completeDeposit(context, buildDeposit(holder, '14'));
  await endMaintenance();
  await server.runJobs();

  expect(await locateMoney(holder)).toEqual(buildSweptState('14.00'));
});

test('a returned payout goes to suspense', async () => {
  const holder = await server.createHolder({ balances: { EUR: '15' } });
  const { id } = await requestWithdrawal(holder, '15', 'EUR');
  await settleOutgoingPayment(context, id, { status: 'completed' });
  await eraseHolder(server, holder);

  await settleOutgoingPayment(context, id, {
    status: 'reversed',
    reason: 'account_closed',
  });

  expect(await locateMoney(holder)).toEqual(buildSweptState('15.00'));
});

test('a recalled deposit is a debit in suspense', async () => {
  const holder = await server.createHolder();
  const deposit = buildDeposit(holder, '16');
  await completeDeposit(context, deposit);
  const { id } = await requestWithdrawal(holder, '16', 'EUR');
  await settleOutgoingPayment(context, id, { status: 'completed' });
  await eraseHolder(server, holder);

  await recallDeposit(context, deposit);

  expect(await locateMoney(holder)).toEqual(buildSweptState('-16.00'));
});

test.each([
  ['refund', '17.00'],
  ['clearing', '-17.00'],
])('a card %s goes to suspense', async (kind, expectedAmount) => {
  const { holder, card, params } = await server.createActiveCard({
    balances: {},
  });
  await holder.request(cardRoutes.freezeCard, { params });
  await eraseHolder(server, holder);

  await server.sendEvent(createPurchase(card)(kind, '17'));

  expect(await locateMoney(holder)).toEqual(buildSweptState(expectedAmount));
});

test.each([
  ['a new transfer', false, '18.00'],
  ['a transfer that was seen and dropped before the erasure', true, '19.00'],
])(
  '%s to the local account goes to suspense',
  async (_label, isSeenBefore, amount) => {
    const holder = await server.createHolder();
    const { accountRef } = await holder.request(
      depositRoutes.getDepositInstructions,
      { query: { currency: 'ARS' } },
    );
    const deposit = {
      ...buildDeposit(holder, amount),
      rail: 'AR',
      currency: 'ARS',
    };
    if (isSeenBefore) {
      await recordDeposit(context, deposit);
      await dropDeposit(context, deposit);
    }
    await eraseHolder(server, holder);

    await server.sendEvent({
      id: randomUUID(),
      type: depositReceivedEvent.type,
      data: {
        id: deposit.key,
        accountRef,
        currency: 'ARS',
        amount,
        senderName: null,
      },
    });

    expect(await getLatestItem()).toMatchObject({
      rail: 'AR',
      amount,
      status: 'held',
    });
  },
);

test('a chain address stays on record with no holder', async () => {
  const holder = await server.createHolder();
  const { address } = await holder.request(
    depositRoutes.getDepositInstructions,
    { query: { currency: 'USDT', network: 'TRC20' } },
  );

  await eraseHolder(server, holder);

  const rows = await context.database
    .selectFrom('depositAddresses')
    .select('profileId')
    .where('address', '=', address)
    .execute();
  expect(rows).toEqual([{ profileId: null }]);
});

test('staff cannot assign money to an erased holder', async () => {
  const holder = await createErasedHolder();
  await completeDeposit(context, buildDeposit(holder, '20'));

  await expect(
    resolveSuspenseItem(server, (await getLatestItem()).id, {
      action: 'assign',
      profileId: holder.profileId,
    }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a deposit that races the erasure either stops it or goes to suspense', async () => {
  const holders = [];
  for (let count = 0; count < 8; count++) {
    holders.push(await server.createHolder());
    await confirmDeletion(holders.at(-1));
  }

  // The job and the deposits start from opposite ends of the list, so they meet.
  const erasure = endGracePeriod(server);
  for (const holder of holders.toReversed()) {
    await completeDeposit(context, buildDeposit(holder, '21'));
  }
  await erasure;

  for (const holder of holders) {
    expect([
      { isErased: false, balance: '21.00', suspense: [] },
      buildSweptState('21.00'),
    ]).toContainEqual(await locateMoney(holder));
  }
});
