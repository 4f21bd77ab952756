import { profileRoutes } from '@orilla/contract/profile';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { overviewRoutes } from '@orilla/contract/staff/overview';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildReading, LOCATIONS } from '../../../test/locations';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { submitIdentityCheck } from '../../../test/server/identityRequests';
import { CLAIM_MINUTES } from './claimNextCheck';
import { MAX_SUBMISSIONS_PER_HOUR } from './submitCheck';

const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'passport_expired' };

const server = await createTestServer();
afterAll(server.close);
const { database } = server.context;
const agent = await server.createStaff({ fullName: 'Bruno Muestra' });
const colleague = await server.createStaff();

async function createPendingCheck() {
  const holder = await server.createHolder();
  const { id } = await submitIdentityCheck(holder);
  return { holder, id };
}

function decideCheck(id, body, staff = agent) {
  return staff.request(staffKycRoutes.decideCheck, { params: { id }, body });
}

async function claimNextCheck(staff) {
  return (await staff.request(staffKycRoutes.claimNextCheck)).checkId;
}

describe('submitting', () => {
  test('makes the profile pending', async () => {
    const { holder } = await createPendingCheck();

    expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
      kycStatus: 'pending',
    });
  });

  test('keeps the country, also outside the EU', async () => {
    const check = await submitIdentityCheck(await server.createHolder(), {
      body: buildReading('Geneva'),
    });

    expect(check.locationCountry).toBe('CH');
  });

  test('neither stores nor logs the coordinates', async () => {
    await createPendingCheck();

    const { rows } = await server.context.pool.query(
      "select database_to_xml(true, false, '')::text as content",
    );

    expect(rows[0].content).toContain('<location_country>ES');
    expect(rows[0].content + server.logLines.join()).not.toContain(
      String(LOCATIONS.Madrid.longitude),
    );
  });

  test('accepts one of two concurrent submissions', async () => {
    const holder = await server.createHolder();

    expect(
      await countOutcomes([
        submitIdentityCheck(holder),
        submitIdentityCheck(holder),
      ]),
    ).toEqual({ ok: 1, kyc_already_submitted: 1 });
  });

  test('is refused once the identity is approved', async () => {
    const holder = await server.createHolder({ kycStatus: 'approved' });

    await expect(submitIdentityCheck(holder)).rejects.toMatchObject({
      code: 'kyc_already_submitted',
    });
  });

  test('after a rejection clears the reason', async () => {
    const { holder, id } = await createPendingCheck();
    await decideCheck(id, REJECTION);

    await submitIdentityCheck(holder);

    expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
      kycStatus: 'pending',
      kycRejectReason: null,
    });
  });

  test('is rate limited', async () => {
    const holder = await server.createHolder();

    const attempts = Array.from({ length: MAX_SUBMISSIONS_PER_HOUR + 1 }, () =>
      submitIdentityCheck(holder, { passport: Buffer.from('text') }),
    );

    expect((await countOutcomes(attempts)).rate_limited).toBe(1);
  });
});

describe('deciding', () => {
  test.each([
    [APPROVAL, null],
    [REJECTION, 'passport_expired'],
  ])('copies %j to the profile', async (decision, kycRejectReason) => {
    const { holder, id } = await createPendingCheck();

    await decideCheck(id, decision);

    expect(await holder.request(profileRoutes.getProfile)).toMatchObject({
      kycStatus: decision.status,
      kycRejectReason,
    });
  });

  test('sends the holder a notice', async () => {
    const { holder, id } = await createPendingCheck();

    await decideCheck(id, REJECTION);

    const notices = await database
      .selectFrom('notices')
      .select('kind')
      .where('profileId', '=', holder.profileId)
      .execute();
    expect(notices).toContainEqual({ kind: 'identity_rejected' });
  });

  test('requires a reason for a rejection', async () => {
    const { id } = await createPendingCheck();

    await expect(decideCheck(id, { status: 'rejected' })).rejects.toMatchObject(
      { code: 'invalid_request' },
    );
  });

  test('accepts one of two concurrent decisions', async () => {
    const { id } = await createPendingCheck();

    expect(
      await countOutcomes([
        decideCheck(id, APPROVAL, agent),
        decideCheck(id, REJECTION, colleague),
      ]),
    ).toEqual({ ok: 1, conflict: 1 });
  });
});

describe('the queue', () => {
  let ids;
  beforeEach(async () => {
    await database.deleteFrom('kycChecks').execute();
    ids = [(await createPendingCheck()).id, (await createPendingCheck()).id];
  });

  test('lists pending checks oldest first', async () => {
    const { items } = await agent.request(staffKycRoutes.listChecks, {
      query: { status: 'pending' },
    });

    expect(items.map(check => check.id)).toEqual(ids);
  });

  test('counts only pending checks as needing attention', async () => {
    await decideCheck(ids[0], APPROVAL);

    const counts = await agent.request(overviewRoutes.getAttentionCounts);

    expect(counts.identityChecks).toBe(1);
  });

  test('gives concurrent agents different checks', async () => {
    const claimedIds = await Promise.all(
      [agent, colleague].map(claimNextCheck),
    );

    expect(claimedIds.toSorted()).toEqual(ids);
  });

  test('names the agent who holds a claim', async () => {
    const id = await claimNextCheck(agent);

    const check = await colleague.request(staffKycRoutes.getCheck, {
      params: { id },
    });

    expect(check.reviewerName).toBe('Bruno Muestra');
  });

  test('offers a check again when its claim expires', async () => {
    await claimNextCheck(agent);
    server.clock.advance({ minutes: CLAIM_MINUTES });

    expect(await claimNextCheck(colleague)).toBe(ids[0]);
  });
});
