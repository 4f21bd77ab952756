import { planRoutes } from '@orilla/contract/plans';
import { beforeEach, expect, test } from 'vitest';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { addBeneficiary } from '../../../test/server/moneyRequests';
import {
  createPlan,
  fetchPlan,
  PLAN_PARAMS as params,
  savePlan,
} from '../../../test/server/planRequests';

const server = await createBillTestServer();
const holder = await server.createHolder();
let plan;

beforeEach(async () => {
  await server.context.database.deleteFrom('plans').execute();
  plan = await createPlan(holder);
});

function saveUnconfirmed(changes) {
  return holder.request(planRoutes.savePlan, {
    params,
    body: { ...plan, ...changes },
  });
}

function changeItem(index: number, changes) {
  return {
    items: plan.items.with(index, { ...plan.items[index], ...changes }),
  };
}

test('normalises and names the items', () => {
  expect(plan.items).toMatchObject([
    { name: 'Marta Ejemplo', amount: '150000.00' },
    { name: 'Luz', amount: null },
    { phone: '+5491123456789', carrier: 'Claro', amount: '3000.00' },
  ]);
});

test.each([
  ['a higher amount', () => changeItem(0, { amount: '150000.01' })],
  ['another payee', () => changeItem(2, { phone: '+5491123456780' })],
  ['a higher cap', () => ({ costCap: '120.01' })],
  ['no cap', () => ({ costCap: null, schedule: null })],
  ['another wallet', () => ({ fundingCurrency: 'USDT' })],
  ['another day', () => ({ schedule: { ...plan.schedule, day: 1 } })],
])('%s needs a confirmation', async (_name, getChanges) => {
  await expect(saveUnconfirmed(getChanges())).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await fetchPlan(holder)).toEqual(plan);
});

test.each([
  ['a lower amount', () => changeItem(0, { amount: '100.00' })],
  ['a lower cap', () => ({ costCap: '50.00' })],
  ['one item fewer', () => ({ items: plan.items.slice(1) })],
  ['no schedule', () => ({ schedule: null })],
])('%s needs no confirmation', async (_name, getChanges) => {
  expect(await saveUnconfirmed(getChanges())).toMatchObject(getChanges());
});

test('refuses a wrong PIN', async () => {
  await expect(
    saveUnconfirmed({ costCap: '500', confirmation: { pin: '135790' } }),
  ).rejects.toMatchObject({
    code: 'pin_invalid',
  });
});

test.each([
  ['a schedule without a cap', () => ({ costCap: null }), 'invalid_request'],
  [
    'an unknown time zone',
    () => ({ schedule: { ...plan.schedule, timeZone: 'Europe/Nowhere' } }),
    'invalid_request',
  ],
  [
    'the same payee twice',
    () => ({ items: [plan.items[0], plan.items[0]] }),
    'invalid_request',
  ],
  [
    'an amount for a fetched bill',
    () => changeItem(1, { amount: '100' }),
    'invalid_request',
  ],
  [
    'a fraction of a cent',
    () => changeItem(0, { amount: '1.001' }),
    'amount_precision',
  ],
  [
    "a top-up above the carrier's maximum",
    () => changeItem(2, { amount: '99999999' }),
    'amount_too_large',
  ],
])('refuses %s', async (_name, getChanges, code) => {
  await expect(
    savePlan(holder, { ...plan, ...getChanges() }),
  ).rejects.toMatchObject({ code });
});

test('refuses a beneficiary in another currency', async () => {
  const { id } = await addBeneficiary(holder, 'PEN');
  await expect(
    savePlan(holder, { ...plan, ...changeItem(0, { beneficiaryId: id }) }),
  ).rejects.toMatchObject({
    code: 'currency_mismatch',
  });
});

test("refuses another holder's payees", async () => {
  await expect(
    savePlan(await server.createHolder(), plan),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a repeated skip does not skip a second run', async () => {
  const request = { params, body: { nextRunAt: plan.nextRunAt } };
  await holder.request(planRoutes.skipRun, request);
  await expect(
    holder.request(planRoutes.skipRun, request),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('an edit keeps a skip', async () => {
  const { nextRunAt } = await holder.request(planRoutes.skipRun, {
    params,
    body: { nextRunAt: plan.nextRunAt },
  });
  expect(nextRunAt).not.toBe(plan.nextRunAt);
  expect(await saveUnconfirmed({ costCap: '110' })).toMatchObject({
    nextRunAt,
  });
});

test('an edit keeps a pause', async () => {
  await holder.request(planRoutes.pausePlan, { params });
  expect(await saveUnconfirmed({ costCap: '110' })).toMatchObject({
    isPaused: true,
    nextRunAt: null,
  });
});
