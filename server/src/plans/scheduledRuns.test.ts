import { ApiError } from '@orilla/contract/errors';
import { planRoutes } from '@orilla/contract/plans';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitUntil } from '../../../dev/waitUntil';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { fetchNotices } from '../../../test/server/fetchNotices';
import { incurDebt } from '../../../test/server/incurDebt';
import {
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import {
  countPayments,
  createPlan,
  fetchPlan,
  PLAN_PARAMS as params,
  prepareRun,
  savePlan,
} from '../../../test/server/planRequests';
import { TEST_PRICES } from '../../../test/server/railFixtures';
import { closeAccount } from '../deletion/closeAccount';
import { withLedger } from '../ledger/withLedger';
import { setPrices } from '../rates/setPrices';
import { advancePlan, enqueueDuePlansJob } from './advancePlans';
import { MAX_RETRY_COUNT } from './attemptScheduledRun';
import { getPlanRow } from './planRecords';

const FEBRUARY_RUN = '2037-02-28T08:00:00.000Z';
const MARCH_RUN = '2037-03-31T07:00:00.000Z';

const server = await createBillTestServer();
const { context, clock } = server;
const { database, pool } = context;
let holder;
let plan;

async function setTime(time: string) {
  clock.set(time);
  await database.deleteFrom('prices').execute();
  await setPrices(context, TEST_PRICES);
}

async function runScheduler() {
  await server.runJob(enqueueDuePlansJob, {});
  await server.runJobs();
}

async function runSchedulerAt(time: string) {
  await setTime(time);
  await runScheduler();
}

async function getJobPayload() {
  const { id } = await getPlanRow(database, {
    profileId: holder.profileId,
    ...params,
  });
  return { planId: id };
}

async function fetchPlanNotices() {
  return (await fetchNotices(holder)).filter(({ kind }) =>
    kind.startsWith('plan_'),
  );
}

function failNextEnquiry() {
  server.billRail.getCustomer.mockRejectedValueOnce(
    new ApiError('rail_unavailable', 'Timeout'),
  );
}

beforeEach(async () => {
  await database.deleteFrom('plans').execute();
  await setTime('2037-02-10T12:00:00Z');
  holder = await server.createHolder({ balances: { EUR: '2000' } });
  plan = await createPlan(holder);
});

test('a plan on the 31st runs on 28 February, then 31 March', async () => {
  await runSchedulerAt('2037-02-28T07:59:59Z');
  expect(await countPayments(holder)).toBe(0);

  await runSchedulerAt(FEBRUARY_RUN);
  expect(await countPayments(holder)).toBe(3);
  expect(await fetchPlan(holder)).toMatchObject({
    nextRunAt: MARCH_RUN,
    lastRun: { stopReason: null },
  });
});

test('the notice of a run names a bill that had nothing owed', async () => {
  await runSchedulerAt(FEBRUARY_RUN);
  await runSchedulerAt(MARCH_RUN);
  expect(await fetchPlanNotices()).toMatchObject([
    { kind: 'plan_started', params: { cost: '105.00', omittedNames: [] } },
    { kind: 'plan_started', params: { cost: '102.00', omittedNames: ['Luz'] } },
  ]);
});

test('one reminder comes the day before', async () => {
  await runSchedulerAt('2037-02-27T07:59:00Z');
  expect(await fetchPlanNotices()).toEqual([]);

  await runSchedulerAt('2037-02-27T08:00:00Z');
  await runSchedulerAt('2037-02-27T08:01:00Z');
  expect(await fetchPlanNotices()).toMatchObject([
    {
      kind: 'plan_due_soon',
      params: { dueAt: FEBRUARY_RUN, costCap: '120.00' },
    },
  ]);
});

test.each([
  [
    'a skip',
    () =>
      holder.request(planRoutes.skipRun, {
        params,
        body: { nextRunAt: FEBRUARY_RUN },
      }),
  ],
  ['a pause', () => holder.request(planRoutes.pausePlan, { params })],
  [
    'deleting the plan',
    () => holder.request(planRoutes.deletePlan, { params }),
  ],
])(
  '%s stops a run that is already asking its billers',
  async (_name, cancelRun) => {
    server.billRail.getCustomer.mockImplementationOnce(
      async (_id, customerRef) => {
        await cancelRun();
        return { customerRef, customerName: null, invoices: [] };
      },
    );
    await runSchedulerAt(FEBRUARY_RUN);
    expect(server.billRail.getCustomer).toHaveResolvedTimes(1);
    expect(await countPayments(holder)).toBe(0);
  },
);

test('resuming does not pay what the pause missed', async () => {
  await holder.request(planRoutes.pausePlan, { params });
  await setTime('2037-03-02T12:00:00Z');
  const resumedPlan = await holder.request(planRoutes.resumePlan, {
    params,
    body: { confirmation: { pin: holder.pin } },
  });
  expect(resumedPlan).toMatchObject({ isPaused: false, nextRunAt: MARCH_RUN });
});

test('closing the account pauses the plan', async () => {
  const { profileId } = holder;
  await withLedger(context, [profileId], ledger =>
    closeAccount(ledger, profileId),
  );
  expect(await getPlanRow(database, { profileId, ...params })).toMatchObject({
    dueDate: null,
  });
});

describe('each due payment is made exactly once', () => {
  async function expectSingleRun() {
    expect(await countPayments(holder)).toBe(3);
    expect(await fetchWallets(holder)).toMatchObject({
      EUR: { balance: '1895.00' },
    });
  }

  test('with two workers', async () => {
    const contexts = [context, (await server.addInstance()).context];
    const payload = await getJobPayload();
    await setTime(FEBRUARY_RUN);
    await Promise.all(
      [...contexts, ...contexts].map(workerContext =>
        advancePlan(workerContext, payload),
      ),
    );
    await expectSingleRun();
    expect(await fetchPlanNotices()).toHaveLength(1);
  });

  test('when the worker loses its connection between two payments', async () => {
    await setTime(FEBRUARY_RUN);
    const lockingClient = await pool.connect();
    await lockingClient.query('begin; lock table topups');
    const attempt = advancePlan(context, await getJobPayload());
    await waitUntil('the run waits to store its top-up', async () => {
      const { rowCount } = await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and wait_event = 'relation' and query like 'insert into "topups"%'`,
      );
      return rowCount;
    });
    await attempt;
    await lockingClient.query('rollback');
    lockingClient.release();
    expect(await countPayments(holder)).toBe(0);

    await runSchedulerAt('2037-02-28T08:15:00Z');
    await expectSingleRun();
  });

  test('when the job is delivered again after its commit', async () => {
    await runSchedulerAt(FEBRUARY_RUN);
    await advancePlan(context, await getJobPayload());
    await expectSingleRun();
  });

  test('when the clock steps back and the schedule is restarted', async () => {
    await runSchedulerAt(FEBRUARY_RUN);
    await runSchedulerAt('2037-02-27T20:00:00Z');
    await holder.request(planRoutes.pausePlan, { params });
    await holder.request(planRoutes.resumePlan, {
      params,
      body: { confirmation: { pin: holder.pin } },
    });
    await runSchedulerAt(FEBRUARY_RUN);
    await expectSingleRun();
  });

  test('when the holder moves to a zone where the run time is still ahead', async () => {
    await runSchedulerAt(FEBRUARY_RUN);
    await savePlan(holder, {
      ...plan,
      schedule: { ...plan.schedule, timeZone: 'America/Lima' },
    });
    await runSchedulerAt('2037-02-28T14:00:00Z');
    await expectSingleRun();
  });

  test("after a day's outage that left the prices stale", async () => {
    clock.set('2037-03-01T09:00:00Z');
    await runScheduler();
    expect(await fetchPlan(holder)).toMatchObject({ isDelayed: true });

    await runSchedulerAt('2037-03-01T09:15:00Z');
    await expectSingleRun();
    expect(await fetchPlan(holder)).toMatchObject({
      isDelayed: false,
      nextRunAt: MARCH_RUN,
    });
  });

  test('when the holder pays a delayed run before its retry', async () => {
    failNextEnquiry();
    await runSchedulerAt(FEBRUARY_RUN);
    await holder.request(planRoutes.createRun, {
      params,
      body: await prepareRun(holder),
    });
    await runSchedulerAt('2037-02-28T08:15:00Z');
    await expectSingleRun();
  });
});

test.each([
  ['plan_cap_exceeded', () => savePlan(holder, { ...plan, costCap: '104.99' })],
  [
    'insufficient_balance',
    () => savePlan(holder, { ...plan, fundingCurrency: 'USDT' }),
  ],
  [
    'account_locked',
    () =>
      database
        .updateTable('profiles')
        .set({ lockedAt: clock.now() })
        .where('id', '=', holder.profileId)
        .execute(),
  ],
  ['account_in_debt', () => incurDebt(context, holder)],
  // The transfer and the bill fit in the remaining 104 EUR, and the top-up does not.
  ['unverified_limit_exceeded', () => requestWithdrawal(holder, '896', 'EUR')],
  [
    'plan_nothing_due',
    () => {
      server.billRail.getCustomer.mockResolvedValue({
        customerRef: '1',
        customerName: null,
        invoices: [],
      });
      return savePlan(holder, { ...plan, items: [plan.items[1]] });
    },
  ],
  [
    'biller_unavailable',
    () => {
      failNextEnquiry();
      return database
        .updateTable('plans')
        .set({ retryCount: MAX_RETRY_COUNT })
        .execute();
    },
  ],
])(
  '%s stops the whole run, and the plan and a notice say so',
  async (reason, arrange) => {
    await arrange();
    await server.runJobs();
    const expectedWallets = await fetchWallets(holder);

    await runSchedulerAt(FEBRUARY_RUN);

    expect(await fetchWallets(holder)).toEqual(expectedWallets);
    expect(await fetchPlan(holder)).toMatchObject({
      nextRunAt: MARCH_RUN,
      lastRun: { stopReason: reason },
    });
    expect(await fetchPlanNotices()).toMatchObject([
      { kind: 'plan_stopped', params: { reason } },
    ]);
  },
);

test('a run that is due on a restored database is not paid after the pause', async () => {
  await database
    .updateTable('databaseEpochs')
    .set({ resumedAt: null })
    .execute();
  await runSchedulerAt(FEBRUARY_RUN);
  await database
    .updateTable('databaseEpochs')
    .set({ resumedAt: clock.now() })
    .execute();
  await runSchedulerAt('2037-02-28T09:00:00Z');

  expect(await countPayments(holder)).toBe(0);
  expect(await fetchPlan(holder)).toMatchObject({
    lastRun: { stopReason: 'other' },
  });
});
