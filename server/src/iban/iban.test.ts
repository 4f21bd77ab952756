import { randomUUID } from 'node:crypto';
import { depositRoutes } from '@orilla/contract/deposits';
import { ibanRoutes } from '@orilla/contract/iban';
import { ibanSettledEvent } from '@orilla/contract/partner/ibans';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { deriveIban, SANDBOX_BIC } from '../../../dev/sandbox/accountNumbers';
import { buildReading } from '../../../test/locations';
import { createTestServer } from '../../../test/server/createTestServer';
import { PartnerRefusal } from '../rails/partner/PartnerClient';
import { receivePartnerEvent } from '../rails/partner/receivePartnerEvent';

const rail = { requestIban: vi.fn() };
const server = await createTestServer({ rails: { ibans: rail } });
afterAll(server.close);

function createHolder(options = {}) {
  return server.createHolder({ kycStatus: 'approved', ...options });
}

function requestIban(holder, locationName = 'Madrid') {
  return holder.request(ibanRoutes.requestIban, {
    body: buildReading(locationName),
  });
}

async function createRequestedIban() {
  const holder = await createHolder();
  const { id } = await requestIban(holder);
  const issued = { status: 'issued', iban: deriveIban(id), bic: SANDBOX_BIC };
  return { holder, id, issued };
}

async function fetchIban(holder) {
  return (await holder.request(ibanRoutes.getIban)).iban;
}

function receiveOutcome(id, outcome) {
  return receivePartnerEvent(server.context, {
    id: randomUUID(),
    type: ibanSettledEvent.type,
    data: { id, outcome },
  });
}

describe('eligibility', () => {
  test.each(['none', 'pending', 'rejected'])(
    'kycStatus %s fails',
    async kycStatus => {
      await expect(
        requestIban(await createHolder({ kycStatus })),
      ).rejects.toMatchObject({ code: 'kyc_required' });
    },
  );

  test.each(['+447400123456', '+41781234567', '+4740612345', '+5491123456789'])(
    'the phone %s fails',
    async phone => {
      await expect(
        requestIban(await createHolder({ phone })),
      ).rejects.toMatchObject({ code: 'phone_outside_eu' });
    },
  );

  test.each([
    'Madrid',
    'Las Palmas',
    'Strasbourg',
    'Ceuta',
    'Cádiz',
    'Venice',
    'La Línea',
    'Réunion',
  ])('%s passes', async locationName => {
    const iban = await requestIban(await createHolder(), locationName);

    expect(iban.status).toBe('requested');
  });

  test.each([
    ['Geneva', 'CH'],
    ['Gibraltar', 'GI'],
    ['Belfast', 'GB'],
    ['Nuuk', 'GL'],
    ['Nouméa', 'NC'],
    ['Saint-Barthélemy', 'BL'],
    ['Clipperton', 'CP'],
  ])('%s fails', async (locationName, country) => {
    await expect(
      requestIban(await createHolder(), locationName),
    ).rejects.toMatchObject({
      code: 'location_outside_eu',
      details: { country },
    });
  });
});

test('concurrent requests return the same IBAN', async () => {
  const holder = await createHolder();

  const ibans = await Promise.all(
    Array.from({ length: 5 }, () => requestIban(holder)),
  );

  expect(new Set(ibans.map(iban => iban.id)).size).toBe(1);
});

describe('submitting to the partner', () => {
  beforeEach(async () => {
    await server.runJobs();
    rail.requestIban.mockReset();
  });

  test('repeats the same id after an outage', async () => {
    const { id } = await createRequestedIban();
    rail.requestIban.mockRejectedValueOnce(new Error('Timeout'));

    await server.runJobs({ allowErrors: true });
    await server.runJobs({ includeDelayed: true });

    expect(rail.requestIban.mock.calls).toMatchObject([[{ id }], [{ id }]]);
  });

  test('closes the request on a refusal', async () => {
    const { holder } = await createRequestedIban();
    rail.requestIban.mockRejectedValueOnce(new PartnerRefusal('ineligible'));

    await server.runJobs();

    expect((await fetchIban(holder)).status).toBe('closed');
  });
});

describe('an issued IBAN', () => {
  test('is active', async () => {
    const { holder, id, issued } = await createRequestedIban();

    await receiveOutcome(id, issued);

    expect(await fetchIban(holder)).toMatchObject({
      status: 'active',
      iban: issued.iban,
    });
  });

  test('replaces the collection account in the deposit instructions', async () => {
    const { holder, id, issued } = await createRequestedIban();
    await receiveOutcome(id, issued);

    const instructions = await holder.request(
      depositRoutes.getDepositInstructions,
      { query: { currency: 'EUR' } },
    );

    expect(instructions).toMatchObject({
      holderName: holder.profile.fullName,
      iban: issued.iban,
      reference: null,
    });
  });

  test('sends one notice although the outcome arrives twice', async () => {
    const { holder, id, issued } = await createRequestedIban();

    await receiveOutcome(id, issued);
    await receiveOutcome(id, issued);

    const notices = await server.context.database
      .selectFrom('notices')
      .select('id')
      .where('profileId', '=', holder.profileId)
      .where('kind', '=', 'iban_issued')
      .execute();
    expect(notices).toHaveLength(1);
  });

  test('is refused if its check digits are wrong', async () => {
    const { id, issued } = await createRequestedIban();
    const iban = issued.iban.replace(/\d\d/, '00');

    await expect(receiveOutcome(id, { ...issued, iban })).rejects.toMatchObject(
      { code: 'invalid_request' },
    );
  });
});

test('a holder can request again after a decline', async () => {
  const { holder, id } = await createRequestedIban();
  await receiveOutcome(id, { status: 'declined' });

  expect((await requestIban(holder)).id).not.toBe(id);
});
