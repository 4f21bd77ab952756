import { describe, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import {
  fetchReceipt,
  fetchWallets,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { restrictWallet } from '../../../test/server/restrictWallet';
import { completeDeposit, recallDeposit } from '../incoming/deposits';
import { advanceOutgoingPaymentJob } from './scheduleAttempt';
import { settleOutgoingPayment } from './settleOutgoingPayment';

const server = await createMoneyTestServer();
const { context, payoutRail } = server;

const OUTCOMES = {
  completed: { status: 'completed', externalRef: 'BANK-1' },
  failed: { status: 'failed', reason: 'account_closed' },
  reversed: { status: 'reversed', reason: 'rejected_by_recipient' },
};

/** Withdraws 30 of 100 euros. The worker has not run yet. */
async function startWithdrawal() {
  const holder = await server.createHolder({ balances: { EUR: '100' } });
  const { id } = await requestWithdrawal(holder, '30', 'EUR');
  return { holder, id };
}

async function getState({ holder, id }) {
  const { status, failureReason } = await fetchReceipt(holder, id);
  const { balance, heldAmount } = (await fetchWallets(holder)).EUR;
  const { flag } = await context.database
    .selectFrom('outgoingPayments')
    .select('flag')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const submissionCount = payoutRail.getSubmissions(id).length;
  return { status, failureReason, balance, heldAmount, flag, submissionCount };
}

async function runJobsAfter(duration) {
  await server.advanceTime(duration);
  await server.runJobs();
}

describe('submission', () => {
  test('submits the payout under the id of its transaction', async () => {
    const { holder, id } = await startWithdrawal();

    await server.runJobs();

    const receipt = await fetchReceipt(holder, id);
    expect(receipt.submittedAt).toBe(server.clock.now().toISOString());
    expect(payoutRail.getSubmissions(id)).toEqual([
      {
        id,
        currency: 'EUR',
        amount: '30.00',
        reference: receipt.reference,
        senderName: 'Ana Ejemplo',
        payee: {
          kind: 'iban',
          name: 'Marta Ejemplo',
          accountRef: receipt.beneficiary.accountRef,
          taxId: null,
        },
      },
    ]);
  });

  test('releases the hold and says why when the rail refuses', async () => {
    const withdrawal = await startWithdrawal();
    payoutRail.setResult(withdrawal.id, OUTCOMES.failed);

    await server.runJobs();

    expect(await getState(withdrawal)).toMatchObject({
      status: 'failed',
      failureReason: 'account_closed',
      balance: '100.00',
      heldAmount: '0.00',
    });
  });

  test('keeps the hold after a timeout, and settles by enquiry', async () => {
    const withdrawal = await startWithdrawal();
    payoutRail.submit.mockRejectedValueOnce(new Error('timeout'));
    await server.runJobs();
    expect(await getState(withdrawal)).toMatchObject({
      status: 'pending',
      heldAmount: '30.00',
    });

    payoutRail.setResult(withdrawal.id, OUTCOMES.completed);
    await runJobsAfter({ seconds: 15 });

    expect(await getState(withdrawal)).toMatchObject({
      status: 'completed',
      balance: '70.00',
      submissionCount: 1,
    });
  });

  test('submits again if the rail never received the first attempt', async () => {
    const withdrawal = await startWithdrawal();
    payoutRail.submit.mockRejectedValueOnce(new Error('connection refused'));
    await server.runJobs();

    await runJobsAfter({ seconds: 15 });

    const submissions = payoutRail.getSubmissions(withdrawal.id);
    expect(submissions).toEqual([submissions[0], submissions[0]]);
  });

  test('pays once if the worker stops after the rail has paid', async () => {
    const withdrawal = await startWithdrawal();
    await new Promise<void>(resolve => {
      payoutRail.submit.mockImplementationOnce(({ id }) => {
        payoutRail.setResult(id, OUTCOMES.completed);
        resolve();
        return new Promise(() => {});
      });
      void server.runJob(advanceOutgoingPaymentJob, {
        paymentId: withdrawal.id,
      });
    });

    await runJobsAfter({ seconds: 15 });

    expect(await getState(withdrawal)).toMatchObject({
      status: 'completed',
      balance: '70.00',
      submissionCount: 1,
    });
  });

  test('doubles the delay between enquiries up to 15 minutes', async () => {
    const { id } = await startWithdrawal();
    const delays = [];

    for (let attempt = 0; attempt < 8; attempt++) {
      await server.runJob(advanceOutgoingPaymentJob, { paymentId: id });
      const { rows } = await context.pool.query(
        'select extract(epoch from run_at - updated_at)::int as delay from graphile_worker.jobs where key = $1',
        [`outgoing:${id}`],
      );
      delays.push(rows[0].delay);
    }

    expect(delays).toEqual([15, 30, 60, 120, 240, 480, 900, 900]);
  });
});

describe('an unresponsive rail', () => {
  test('keeps the hold and alerts agents once after 25 hours', async () => {
    const withdrawal = await startWithdrawal();
    payoutRail.enquire.mockRejectedValue(new Error('timeout'));
    await server.runJobs();

    await runJobsAfter({ hours: 25 });
    await runJobsAfter({ hours: 1 });

    const alerts = server.logLines.filter(
      line => line.includes(withdrawal.id) && line.includes('needs an agent'),
    );
    expect(alerts).toHaveLength(1);
    expect(await getState(withdrawal)).toMatchObject({
      status: 'pending',
      heldAmount: '30.00',
      flag: 'overdue',
    });
  });

  test('debits once and clears the flag when success is reported twice', async () => {
    const withdrawal = await startWithdrawal();
    await server.runJobs();
    await runJobsAfter({ hours: 25 });

    await Promise.all(
      [1, 2].map(() =>
        settleOutgoingPayment(context, withdrawal.id, OUTCOMES.completed),
      ),
    );

    expect(await getState(withdrawal)).toMatchObject({
      balance: '70.00',
      heldAmount: '0.00',
      flag: null,
    });
  });
});

describe('settlement', () => {
  test.each([
    ['failed failed', 'failed', '100.00', null],
    ['completed reversed reversed', 'reversed', '100.00', null],
    ['completed reversed completed', 'reversed', '100.00', null],
    ['reversed completed', 'reversed', '100.00', null],
    ['failed reversed', 'failed', '100.00', null],
    ['completed failed', 'completed', '70.00', 'conflict'],
    ['failed completed', 'failed', '100.00', 'conflict'],
  ])('the reports "%s" end as %s', async (reports, status, balance, flag) => {
    const withdrawal = await startWithdrawal();
    await server.runJobs();

    for (const report of reports.split(' ')) {
      await settleOutgoingPayment(context, withdrawal.id, OUTCOMES[report]);
    }

    expect(await getState(withdrawal)).toMatchObject({
      status,
      balance,
      flag,
      heldAmount: '0.00',
    });
  });

  test('reports an unknown payment id', async () => {
    expect(
      await settleOutgoingPayment(
        context,
        crypto.randomUUID(),
        OUTCOMES.completed,
      ),
    ).toBe(false);
  });
});

describe('checks before the first submission', () => {
  function restrictEuros({ holder }, status) {
    return restrictWallet(context, {
      profileId: holder.profileId,
      currency: 'EUR',
      status,
    });
  }

  test('a freeze fails the payment', async () => {
    const withdrawal = await startWithdrawal();
    await restrictEuros(withdrawal, 'frozen');

    await server.runJobs();

    expect(await getState(withdrawal)).toMatchObject({
      failureReason: 'wallet_frozen',
      heldAmount: '0.00',
      submissionCount: 0,
    });
  });

  test('an account lock fails the payment', async () => {
    const withdrawal = await startWithdrawal();
    await context.database
      .updateTable('profiles')
      .set({ lockedAt: server.clock.now() })
      .where('id', '=', withdrawal.holder.profileId)
      .execute();

    await server.runJobs();

    expect(await getState(withdrawal)).toMatchObject({
      failureReason: 'account_locked',
      submissionCount: 0,
    });
  });

  test('a recall of the deposit that funds the payment fails it', async () => {
    const holder = await server.createHolder();
    const deposit = {
      rail: 'SEPA',
      key: 'recalled',
      profileId: holder.profileId,
      currency: 'EUR',
      amount: '30',
    };
    await completeDeposit(context, deposit);
    const { id } = await requestWithdrawal(holder, '30', 'EUR');
    await recallDeposit(context, deposit);

    await server.runJobs();

    expect(await getState({ holder, id })).toMatchObject({
      failureReason: 'account_in_debt',
      balance: '0.00',
      submissionCount: 0,
    });
  });

  test('maintenance postpones the payment until it ends', async () => {
    const withdrawal = await startWithdrawal();
    const endMaintenance = await restrictEuros(withdrawal, 'maintenance');
    await server.runJobs();
    expect(await getState(withdrawal)).toMatchObject({
      status: 'pending',
      submissionCount: 0,
    });

    await endMaintenance();
    await runJobsAfter({ seconds: 30 });

    expect(await getState(withdrawal)).toMatchObject({ submissionCount: 1 });
  });

  test('a submitted payment still settles in a frozen wallet', async () => {
    const withdrawal = await startWithdrawal();
    await server.runJobs();
    await restrictEuros(withdrawal, 'frozen');
    payoutRail.setResult(withdrawal.id, OUTCOMES.completed);

    await runJobsAfter({ seconds: 15 });

    expect(await getState(withdrawal)).toMatchObject({
      status: 'completed',
      balance: '70.00',
    });
  });
});
