import { randomUUID } from 'node:crypto';
import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import {
  USERNAME_RESERVATION_DAYS,
  usernameRoutes,
} from '@orilla/contract/usernames';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fetchNotices } from '../../../test/server/fetchNotices';
import {
  createRecipient,
  requestInstantTransfer,
  requestUsername,
} from '../../../test/server/instantTransferRequests';
import {
  fetchReceipt,
  fetchTransactions,
  fetchWallets,
  requestQuote,
} from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { purgeReleasedUsernames } from '../usernames/usernameRecords';
import { eraseCounterparty } from './eraseCounterparty';

const server = await createMoneyTestServer();
const { context } = server;
const TEN_EUROS = { currency: 'EUR', amount: '10' } as const;

async function createParties(balance = '100') {
  const balances = { EUR: balance };
  const sender = await server.createHolder({
    balances,
    fullName: 'Sara Ejemplo',
  });
  const receiver = await server.createHolder({ balances });
  return {
    sender,
    receiver,
    recipient: await createRecipient(sender, receiver),
  };
}

function fetchEuroBalances(...holders) {
  return Promise.all(
    holders.map(async holder => (await fetchWallets(holder)).EUR.balance),
  );
}

test('a transfer posts to both holders at once', async () => {
  const { sender, receiver, recipient } = await createParties();

  const debit = await requestInstantTransfer(sender, recipient, TEN_EUROS);

  expect(debit).toMatchObject({
    status: 'completed',
    counterparty: `@${recipient.username}`,
  });
  expect(
    await fetchTransactions(receiver, { type: 'transfer_in' }),
  ).toMatchObject([{ amount: '10.00', counterparty: 'Sara Ejemplo' }]);
  expect(await fetchEuroBalances(sender, receiver)).toEqual([
    '90.00',
    '110.00',
  ]);
});

test('a quote funds a transfer in another currency', async () => {
  const { sender, receiver, recipient } = await createParties();
  const quote = await requestQuote(sender, {
    from: 'EUR',
    to: 'ARS',
    toAmount: '15000',
  });

  await requestInstantTransfer(sender, recipient, { quoteId: quote.id });

  expect(await fetchEuroBalances(sender)).toEqual(['90.00']);
  expect((await fetchWallets(receiver)).ARS.balance).toBe('15000.00');
});

test("the recipient's quote cannot fund a transfer", async () => {
  const { sender, receiver, recipient } = await createParties();
  const quote = await requestQuote(receiver, {
    from: 'EUR',
    to: 'ARS',
    fromAmount: '10',
  });

  await expect(
    requestInstantTransfer(sender, recipient, { quoteId: quote.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a transfer needs the right PIN', async () => {
  const { sender, recipient } = await createParties();

  await expect(
    requestInstantTransfer({ ...sender, pin: '905173' }, recipient, TEN_EUROS),
  ).rejects.toMatchObject({ code: 'pin_invalid' });
});

test('a holder cannot send to their own username', async () => {
  const { receiver, recipient } = await createParties();

  await expect(
    requestInstantTransfer(receiver, recipient, TEN_EUROS),
  ).rejects.toMatchObject({ code: 'recipient_is_sender' });
});

test('opposite concurrent transfers do not deadlock', async () => {
  const { sender, receiver, recipient } = await createParties();
  const reverseRecipient = await createRecipient(receiver, sender);

  const outcomes = await countOutcomes(
    Array.from({ length: 4 }).flatMap(() => [
      requestInstantTransfer(sender, recipient, TEN_EUROS),
      requestInstantTransfer(receiver, reverseRecipient, {
        currency: 'EUR',
        amount: '1',
      }),
    ]),
  );

  expect(outcomes).toEqual({ ok: 8 });
  expect(await fetchEuroBalances(sender, receiver)).toEqual([
    '64.00',
    '136.00',
  ]);
});

test('concurrent transfers cannot overdraw the wallet', async () => {
  const { sender, recipient } = await createParties('25');

  const outcomes = await countOutcomes(
    Array.from({ length: 4 }, () =>
      requestInstantTransfer(sender, recipient, TEN_EUROS),
    ),
  );

  expect(outcomes).toEqual({ ok: 2, insufficient_balance: 2 });
});

test('a repeat returns the first result, even after the username is released', async () => {
  const { sender, receiver, recipient } = await createParties();
  const key = randomUUID();
  const debit = await requestInstantTransfer(sender, recipient, TEN_EUROS, key);
  await receiver.request(usernameRoutes.releaseUsername);

  expect(
    await requestInstantTransfer(sender, recipient, TEN_EUROS, key),
  ).toEqual(debit);
  expect(await fetchEuroBalances(sender)).toEqual(['90.00']);
});

test('a reviewed recipient never resolves to a later owner of the username', async () => {
  const { sender, receiver, recipient } = await createParties();
  await receiver.request(usernameRoutes.releaseUsername);
  const purgeTime = addDays(server.clock.now(), USERNAME_RESERVATION_DAYS + 1);
  await purgeReleasedUsernames({ ...context, clock: { now: () => purgeTime } });
  await requestUsername(await server.createHolder(), recipient.username);

  await expect(
    requestInstantTransfer(sender, recipient, TEN_EUROS),
  ).rejects.toMatchObject({ code: 'recipient_not_found' });
});

test('transfers count towards the unverified limit', async () => {
  const { sender, recipient } = await createParties('2000');
  await requestInstantTransfer(sender, recipient, {
    currency: 'EUR',
    amount: '995',
  });

  await expect(
    requestInstantTransfer(sender, recipient, TEN_EUROS),
  ).rejects.toMatchObject({ code: 'unverified_limit_exceeded' });
});

test("a transfer is queued until the recipient's maintenance ends", async () => {
  const { sender, receiver, recipient } = await createParties();
  const endMaintenance = await restrictWallet(context, {
    profileId: receiver.profileId,
    currency: 'EUR',
    status: 'maintenance',
  });

  const { id } = await requestInstantTransfer(sender, recipient, TEN_EUROS);
  expect((await fetchReceipt(sender, id)).instantTransfer).toEqual({
    creditedAt: null,
    recipient,
  });
  expect(await fetchEuroBalances(sender, receiver)).toEqual([
    '90.00',
    '100.00',
  ]);

  await endMaintenance();
  await server.runJobs();
  expect(await fetchEuroBalances(sender, receiver)).toEqual([
    '90.00',
    '110.00',
  ]);
});

test('recent recipients are listed once each, newest first', async () => {
  const { sender, recipient } = await createParties();
  const otherRecipient = await createRecipient(
    sender,
    await server.createHolder(),
  );
  for (const target of [otherRecipient, recipient, otherRecipient]) {
    await requestInstantTransfer(sender, target, TEN_EUROS);
  }

  const { items } = await sender.request(
    instantTransferRoutes.listRecentRecipients,
  );

  expect(items).toEqual([otherRecipient, recipient]);
});

test("erasure removes the sender's name from the recipient's records", async () => {
  const { sender, receiver, recipient } = await createParties();
  await requestInstantTransfer(sender, recipient, TEN_EUROS);

  await eraseCounterparty(context.database, sender.profileId);

  const records = [
    await fetchTransactions(receiver),
    await fetchNotices(receiver),
  ];
  expect(JSON.stringify(records)).not.toContain('Sara');
});
