import { randomUUID } from 'node:crypto';
import { overviewRoutes } from '@orilla/contract/staff/overview';
import { restrictionRoutes as routes } from '@orilla/contract/staff/restrictions';
import { addHours } from 'date-fns/addHours';
import { beforeEach, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { fundWallets } from '../../../test/server/fundWallets';
import {
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';

const server = await createMoneyTestServer();
const message = { en: 'Back soon', es: 'Volvemos pronto' };
let agent;
let holder;

beforeEach(async () => {
  agent = await server.createStaff();
  holder = await server.createHolder({
    locale: 'es',
    balances: { ARS: '1000' },
  });
});

function getTimeIn(hours) {
  return addHours(server.clock.now(), hours).toISOString();
}

function startMaintenance(details = {}) {
  return agent.request(routes.startMaintenance, {
    body: { profileId: holder.profileId, currency: 'ARS', message, ...details },
  });
}

function freezeWallets(currencies) {
  return agent.request(routes.freezeWallets, {
    params: { id: holder.profileId },
    body: { currencies, message },
  });
}

async function fetchPesoWallet() {
  return (await fetchWallets(holder)).ARS;
}

test('the holder sees maintenance in their language', async () => {
  await startMaintenance({ expectedEndAt: getTimeIn(2) });
  expect(await fetchPesoWallet()).toMatchObject({
    status: 'maintenance',
    statusMessage: message.es,
    maintenanceEndsAt: getTimeIn(2),
  });
});

test('maintenance of a currency applies to every holder', async () => {
  await startMaintenance({ profileId: null, currency: 'PEN' });
  expect((await fetchWallets(holder)).PEN.status).toBe('maintenance');
});

test('scheduled maintenance begins at its start time', async () => {
  await startMaintenance({ startsAt: getTimeIn(1) });
  expect((await fetchPesoWallet()).status).toBe('active');
  server.clock.advance({ hours: 1 });
  expect((await fetchPesoWallet()).status).toBe('maintenance');
});

test('a deposit during maintenance posts once, although the end is sent twice', async () => {
  const params = await startMaintenance();
  await fundWallets(server.context, holder.profileId, { ARS: '500' });
  expect((await fetchPesoWallet()).balance).toBe('1000.00');

  await Promise.allSettled([
    agent.request(routes.endMaintenance, { params }),
    agent.request(routes.endMaintenance, { params }),
  ]);
  await server.runJobs();
  expect((await fetchPesoWallet()).balance).toBe('1500.00');
  expect(await agent.listAuditActions()).toEqual([
    'maintenance_started',
    'maintenance_ended',
  ]);
});

test('the expected end can be postponed', async () => {
  const params = await startMaintenance({ expectedEndAt: getTimeIn(1) });
  await agent.request(routes.updateMaintenance, {
    params,
    body: { message, expectedEndAt: getTimeIn(5) },
  });
  expect((await fetchPesoWallet()).maintenanceEndsAt).toBe(getTimeIn(5));
});

test('an expected end before the start is refused', async () => {
  await expect(
    startMaintenance({ startsAt: getTimeIn(2), expectedEndAt: getTimeIn(1) }),
  ).rejects.toThrow('after the start');
});

test('a message needs both languages', async () => {
  await expect(
    startMaintenance({ message: { en: message.en } }),
  ).rejects.toThrow('message.es');
});

test('maintenance of an unknown holder is refused', async () => {
  await expect(
    startMaintenance({ profileId: randomUUID() }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('maintenance cannot start twice', async () => {
  await startMaintenance();
  await expect(startMaintenance()).rejects.toMatchObject({ code: 'conflict' });
});

test('maintenance past its expected end needs attention', async () => {
  await startMaintenance({ expectedEndAt: getTimeIn(0.1) });
  const before = await agent.request(overviewRoutes.getAttentionCounts);
  server.clock.advance({ minutes: 7 });
  const after = await agent.request(overviewRoutes.getAttentionCounts);
  expect(after.overdueMaintenance).toBe(before.overdueMaintenance + 1);
});

test('a frozen wallet refuses a withdrawal', async () => {
  await freezeWallets(['ARS']);
  await expect(requestWithdrawal(holder, '100', 'ARS')).rejects.toMatchObject({
    code: 'wallet_frozen',
  });
});

test('a freeze skips the wallets that are already frozen', async () => {
  await freezeWallets(['ARS']);
  await freezeWallets(['ARS', 'EUR', 'EUR']);
  const { items } = await agent.request(routes.listRestrictions, {
    query: { profileId: holder.profileId },
  });
  expect(items.map(item => item.currency)).toEqual(['EUR', 'ARS']);
});

test('unfreezing leaves maintenance in force', async () => {
  await startMaintenance();
  await freezeWallets(['ARS']);
  await agent.request(routes.unfreezeWallets, {
    params: { id: holder.profileId },
    body: { currencies: ['ARS'] },
  });
  expect((await fetchPesoWallet()).status).toBe('maintenance');
});
