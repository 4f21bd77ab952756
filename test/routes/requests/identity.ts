import path from 'node:path';
import { ibanRoutes } from '@orilla/contract/iban';
import { kycRoutes } from '@orilla/contract/kyc';
import { locationRoutes } from '@orilla/contract/location';
import { ibanSettledEvent } from '@orilla/contract/partner/ibans';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { deriveIban, SANDBOX_BIC } from '../../../dev/sandbox/accountNumbers';
import { insertActiveIban } from '../../../dev/sandbox/ibans/insertActiveIban';
import { buildReading } from '../../locations';
import type { TestServer } from '../../server/createTestServer';
import {
  createImage,
  submitIdentityCheck,
} from '../../server/identityRequests';
import {
  defineEventRequest,
  defineHolderRequest,
  defineRequest,
  defineStaffRequest,
} from '../defineRequest';

export async function createPhotos() {
  const photo = new Blob([await createImage().jpeg().toBuffer()]);
  return { passport: photo, selfie: photo };
}

async function createPendingCheck(server: TestServer) {
  const { id } = await submitIdentityCheck(await server.createHolder());
  return { params: { id } };
}

export const IDENTITY_REQUESTS = [
  defineHolderRequest(locationRoutes.checkLocation, () => ({
    body: buildReading(),
  })),
  defineRequest(kycRoutes.submitCheck, async server => ({
    token: (await server.createHolder()).token,
    body: buildReading(),
    files: await createPhotos(),
  })),

  defineStaffRequest(staffKycRoutes.listChecks),
  defineStaffRequest(staffKycRoutes.getCheck, createPendingCheck),
  defineStaffRequest(staffKycRoutes.getImage, async server => {
    const { selfiePath } = await submitIdentityCheck(
      await server.createHolder(),
    );
    return { params: { id: path.posix.basename(selfiePath) } };
  }),
  defineStaffRequest(staffKycRoutes.claimNextCheck, async server => {
    await createPendingCheck(server);
    return {};
  }),
  defineStaffRequest(staffKycRoutes.decideCheck, async server => ({
    ...(await createPendingCheck(server)),
    body: { status: 'approved' } as const,
  })),

  defineHolderRequest(
    ibanRoutes.getIban,
    async ({ profileId }, { context }) => {
      await insertActiveIban(context, profileId);
      return {};
    },
  ),
  defineHolderRequest(ibanRoutes.requestIban, () => ({ body: buildReading() })),
  defineEventRequest(ibanSettledEvent, async ({ request }) => {
    const { id } = await request(ibanRoutes.requestIban, {
      body: buildReading(),
    });
    return {
      id,
      outcome: { status: 'issued', iban: deriveIban(id), bic: SANDBOX_BIC },
    };
  }),
  defineStaffRequest(staffKycRoutes.getHolderIban, async server => {
    const { profileId } = await server.createHolder();
    await insertActiveIban(server.context, profileId);
    return { params: { id: profileId } };
  }),
];
