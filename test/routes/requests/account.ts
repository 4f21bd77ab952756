import assert from 'node:assert/strict';
import { contactRoutes } from '@orilla/contract/contacts';
import { dataExportRoutes } from '@orilla/contract/dataExport';
import { deletionRoutes } from '@orilla/contract/deletion';
import { profileRoutes } from '@orilla/contract/profile';
import { holderRoutes } from '@orilla/contract/staff/holders';
import { settleOutgoingPayment } from '../../../server/src/outgoing/settleOutgoingPayment';
import type { TestHolder } from '../../server/createTestHolder';
import type { TestServer } from '../../server/createTestServer';
import { confirmDeletion, eraseHolder } from '../../server/deletionRequests';
import { fundWallets } from '../../server/fundWallets';
import { requestWithdrawal } from '../../server/moneyRequests';
import { generatePhone } from '../../server/securityRequests';
import { generateEmail } from '../../server/signIn';
import { createVerifiedHolder } from '../createVerifiedHolder';
import {
  defineHolderRequest,
  defineRequest,
  defineStaffRequest,
} from '../defineRequest';

async function createErasedHolder(server: TestServer) {
  const holder = await createVerifiedHolder(server, { EUR: '10' });
  const { id } = await requestWithdrawal(holder, '10', 'EUR');
  await settleOutgoingPayment(server.context, id, { status: 'completed' });
  await eraseHolder(server, holder);
  return holder;
}

function requestBlockedDeletion(holder: TestHolder) {
  return assert.rejects(confirmDeletion(holder), { code: 'deletion_blocked' });
}

export const ACCOUNT_REQUESTS = [
  defineHolderRequest(profileRoutes.getProfile),
  defineHolderRequest(profileRoutes.updateProfile, () => ({
    body: { displayCurrency: 'ARS', locale: 'es' } as const,
  })),

  defineHolderRequest(contactRoutes.requestPhoneChange, ({ pin }) => ({
    body: { phone: generatePhone(), pin },
  })),
  defineHolderRequest(
    contactRoutes.confirmPhoneChange,
    async ({ request, pin }, { outbox }) => {
      const phone = generatePhone();
      await request(contactRoutes.requestPhoneChange, { body: { phone, pin } });
      return { body: { phone, code: outbox.getLatestCode(phone) } };
    },
  ),
  defineHolderRequest(contactRoutes.requestEmailChange, ({ pin }) => ({
    body: { email: generateEmail(), pin },
  })),
  defineHolderRequest(
    contactRoutes.confirmEmailChange,
    async ({ request, pin }, { outbox }) => {
      const email = generateEmail();
      await request(contactRoutes.requestEmailChange, { body: { email, pin } });
      return { body: { email, code: outbox.getLatestCode(email) } };
    },
  ),

  defineHolderRequest(dataExportRoutes.requestExport, ({ confirmation }) => ({
    body: { confirmation },
  })),
  defineHolderRequest(
    dataExportRoutes.downloadExport,
    async ({ request, confirmation }) => {
      await request(dataExportRoutes.requestExport, { body: { confirmation } });
      return {};
    },
  ),

  defineHolderRequest(deletionRoutes.getDeletion),
  defineRequest(deletionRoutes.requestDeletion, async server => {
    const { token, confirmation } = await createVerifiedHolder(server, {});
    return { token, body: { confirmation } };
  }),
  defineHolderRequest(deletionRoutes.withdrawDeletion, async holder => {
    await requestBlockedDeletion(holder);
    return {};
  }),
  defineHolderRequest(
    deletionRoutes.forfeitRemainder,
    async (holder, { context }) => {
      const amount = '0.000001';
      await fundWallets(context, holder.profileId, { USDC: amount });
      await requestBlockedDeletion(holder);
      return {
        body: {
          currency: 'USDC',
          amount,
          confirmation: holder.confirmation,
        } as const,
      };
    },
  ),

  defineStaffRequest(holderRoutes.searchHolders, async server => {
    const { profile } = await server.createHolder();
    return { query: { q: profile.fullName } };
  }),
  defineStaffRequest(holderRoutes.getHolder, async server => ({
    params: { id: (await createVerifiedHolder(server)).profileId },
  })),
  defineStaffRequest(holderRoutes.correctDetails, async server => ({
    params: { id: (await server.createHolder()).profileId },
    body: {
      fullName: 'Ana María Ejemplo',
      birthDate: '1990-05-17',
      residenceCountry: 'ES',
      homeCountry: 'PE',
    },
  })),
  defineRequest(holderRoutes.downloadSealedRecord, async server => {
    const { profileId } = await createErasedHolder(server);
    // The grace period would end a session from before the erasure.
    const { cookie } = await server.createStaff({ role: 'admin' });
    return { params: { id: profileId }, headers: { cookie } };
  }),
];
