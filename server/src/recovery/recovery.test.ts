import { profileRoutes } from '@orilla/contract/profile';
import {
  RECOVERY_DELAY_HOURS,
  recoveryRoutes,
} from '@orilla/contract/recovery';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import { describe, expect, test } from 'vitest';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { createRecoveryRequests } from '../../../test/server/createRecoveryRequests';
import { submitIdentityCheck } from '../../../test/server/identityRequests';
import {
  addBeneficiary,
  requestWithdrawal,
} from '../../../test/server/moneyRequests';
import { fetchPlan, savePlan } from '../../../test/server/planRequests';
import {
  createLockCode,
  generatePhone,
  NEW_PIN,
  readMessages,
  signInWithPin,
  submitLockCode,
} from '../../../test/server/securityRequests';
import { generateEmail } from '../../../test/server/signIn';
import { completeRecoveriesJob } from './completeRecoveries';
import { MAX_RECOVERIES_PER_DAY } from './submitRecovery';

const server = await createMoneyTestServer();
const agent = await server.createStaff();
const secondAgent = await server.createStaff();
const { verifyNewContacts, submitRecovery, createRecovery } =
  createRecoveryRequests(server);

const fetchRecovery = ({ id }) =>
  agent.request(staffRecoveryRoutes.getRecovery, { params: { id } });
const approveRecovery = ({ id }, staff = agent) =>
  staff.request(staffRecoveryRoutes.approveRecovery, { params: { id } });
const rejectRecovery = ({ id }) =>
  agent.request(staffRecoveryRoutes.rejectRecovery, { params: { id } });

async function createApprovedRecovery() {
  const holder = await server.createHolder({
    phone: generatePhone(),
    balances: { EUR: '100' },
  });
  const check = await submitIdentityCheck(holder);
  await agent.request(staffKycRoutes.decideCheck, {
    params: { id: check.id },
    body: { status: 'approved' },
  });
  const lockCode = await createLockCode(holder);
  const recovery = await createRecovery(holder.email);
  await approveRecovery(recovery);
  return { holder, check, lockCode, recovery };
}

async function runJobAfter(hours = RECOVERY_DELAY_HOURS) {
  server.clock.advance({ hours });
  await server.runJob(completeRecoveriesJob, {});
}

describe('a request', () => {
  test('gets the same response for an unknown account', async () => {
    const { email } = await server.createHolder();
    const contacts = await verifyNewContacts();

    expect(await submitRecovery(generateEmail(), contacts)).toEqual(
      await submitRecovery(email, contacts),
    );
  });

  test('gets the same rejection for an unknown account', async () => {
    const rejectionTexts = [];
    for (const accountEmail of [
      (await server.createHolder()).email,
      generateEmail(),
    ]) {
      const recovery = await createRecovery(accountEmail);
      await rejectRecovery(recovery);
      await server.runJobs();
      rejectionTexts.push(
        server.outbox.mails.findLast(mail => mail.to === recovery.email).text,
      );
    }

    expect(rejectionTexts[0]).toContain('We couldn’t approve');
    expect(rejectionTexts[1]).toBe(rejectionTexts[0]);
  });

  test('for an unknown account loses its photos when it is rejected', async () => {
    const recovery = await createRecovery(generateEmail());

    await rejectRecovery(recovery);

    await expect(
      agent.request(staffKycRoutes.getImage, {
        params: { id: recovery.passportImageId },
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['email', generateEmail()],
    ['phone', generatePhone()],
  ])('is refused with an unverified %s', async (field, value) => {
    const contacts = { ...(await verifyNewContacts()), [field]: value };

    await expect(
      submitRecovery(generateEmail(), contacts),
    ).rejects.toMatchObject({ code: 'proof_expired' });
  });

  test('replaces the pending one that it repeats', async () => {
    const accountEmail = generateEmail();
    const contacts = await verifyNewContacts();
    await submitRecovery(accountEmail, contacts);

    await submitRecovery(accountEmail, contacts);

    const { items } = await agent.request(staffRecoveryRoutes.listRecoveries, {
      query: {},
    });
    expect(
      items.filter(item => item.accountEmail === accountEmail),
    ).toHaveLength(1);
  });

  test('is limited for one requester', async () => {
    const contacts = await verifyNewContacts();

    const outcomes = await countOutcomes(
      Array.from({ length: MAX_RECOVERIES_PER_DAY + 1 }, () =>
        submitRecovery(generateEmail(), contacts),
      ),
    );

    expect(outcomes).toEqual({ ok: MAX_RECOVERIES_PER_DAY, rate_limited: 1 });
  });
});

describe('without a first identity check', () => {
  async function createHalfApprovedRecovery() {
    const recovery = await createRecovery((await server.createHolder()).email);
    await approveRecovery(recovery);
    return recovery;
  }

  test('one approval has no effect', async () => {
    const recovery = await createHalfApprovedRecovery();

    await runJobAfter();

    expect((await fetchRecovery(recovery)).status).toBe('pending');
  });

  test('one agent cannot approve twice', async () => {
    await expect(
      approveRecovery(await createHalfApprovedRecovery()),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('a second agent completes the approval', async () => {
    const recovery = await createHalfApprovedRecovery();

    await approveRecovery(recovery, secondAgent);

    expect((await fetchRecovery(recovery)).status).toBe('approved');
  });
});

describe('an approved recovery', () => {
  test('shows the first check beside the new photos', async () => {
    const { recovery, check } = await createApprovedRecovery();

    expect((await fetchRecovery(recovery)).firstCheckPhotos).toEqual({
      passport: check.passportImagePath,
      selfie: check.selfiePath,
    });
  });

  test('is told to the old contacts and the requester', async () => {
    const { holder, recovery } = await createApprovedRecovery();

    for (const recipient of [
      holder.email,
      holder.profile.phone,
      recovery.email,
    ]) {
      expect(await readMessages(server, recipient)).toContain(
        'A recovery of your account was approved',
      );
    }
  });

  test('changes nothing during the delay', async () => {
    const { holder } = await createApprovedRecovery();

    await runJobAfter(RECOVERY_DELAY_HOURS - 1);

    expect((await holder.request(profileRoutes.getProfile)).email).toBe(
      holder.email,
    );
  });

  test('replaces the contacts and the PIN after the delay', async () => {
    const { holder, recovery } = await createApprovedRecovery();

    await runJobAfter();

    const { request } = await signInWithPin(server, recovery.email, NEW_PIN);
    expect(await request(profileRoutes.getProfile)).toMatchObject({
      id: holder.profileId,
      phone: recovery.phone,
    });
  });

  test('revokes the old sessions and lock code', async () => {
    const { holder, lockCode } = await createApprovedRecovery();

    await runJobAfter();

    await expect(
      holder.request(profileRoutes.getProfile),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect((await submitLockCode(server, lockCode)).statusCode).toBe(422);
  });

  test('is cancelled by the PIN', async () => {
    const { holder, recovery } = await createApprovedRecovery();

    await holder.request(recoveryRoutes.cancelRecovery, {
      body: { pin: holder.pin },
    });
    await runJobAfter();

    expect((await fetchRecovery(recovery)).status).toBe('cancelled');
  });

  test('is cancelled by the lock code', async () => {
    const { lockCode, recovery } = await createApprovedRecovery();

    await submitLockCode(server, lockCode);
    await runJobAfter();

    expect((await fetchRecovery(recovery)).status).toBe('cancelled');
  });

  test('lifts the lock of a code that has already cancelled one recovery', async () => {
    const { holder, lockCode } = await createApprovedRecovery();
    await submitLockCode(server, lockCode);
    const recovery = await createRecovery(holder.email);
    await approveRecovery(recovery);

    await submitLockCode(server, lockCode);
    await runJobAfter();

    const { request } = await signInWithPin(server, recovery.email, NEW_PIN);
    const withdrawal = await requestWithdrawal(
      { ...holder, request, pin: NEW_PIN },
      '60',
      'EUR',
    );
    expect(withdrawal.status).toBe('pending');
  });

  test('is cancelled if its address signs up during the delay', async () => {
    const { recovery } = await createApprovedRecovery();
    await server.createHolder({ email: recovery.email });

    await runJobAfter();

    expect((await fetchRecovery(recovery)).status).toBe('cancelled');
  });

  test('blocks the approval of another', async () => {
    const { holder } = await createApprovedRecovery();

    await expect(
      approveRecovery(await createRecovery(holder.email)),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

test('a completed recovery pauses a plan that was scheduled before it', async () => {
  const { holder, recovery } = await createApprovedRecovery();
  const { id: beneficiaryId } = await addBeneficiary(holder, 'ARS');
  await savePlan(holder, {
    items: [{ kind: 'transfer', beneficiaryId, amount: '1500' }],
    fundingCurrency: 'EUR',
    costCap: '10',
    schedule: { frequency: 'weekly', day: 1, timeZone: 'Europe/Madrid' },
  });

  await runJobAfter();

  const session = await signInWithPin(server, recovery.email, NEW_PIN);
  expect(await fetchPlan(session)).toMatchObject({
    isPaused: true,
    nextRunAt: null,
  });
});
