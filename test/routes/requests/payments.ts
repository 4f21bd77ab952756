import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import { payoutSettledEvent } from '@orilla/contract/partner/payouts';
import { payoutRoutes } from '@orilla/contract/payouts';
import { stuckPaymentRoutes } from '@orilla/contract/staff/stuckPayments';
import { trackingRoutes } from '@orilla/contract/tracking';
import { settleOutgoingPayment } from '../../../server/src/outgoing/settleOutgoingPayment';
import { CBU, CUIT } from '../../accountFixtures';
import type { TestHolder } from '../../server/createTestHolder';
import type { TestServer } from '../../server/createTestServer';
import { createRecipient } from '../../server/instantTransferRequests';
import { addBeneficiary, requestQuote } from '../../server/moneyRequests';
import {
  createVerifiedHolder,
  type VerifiedHolder,
} from '../createVerifiedHolder';
import {
  defineEventRequest,
  defineHolderRequest,
  defineLinkRequest,
  defineStaffRequest,
} from '../defineRequest';

async function selectNewBeneficiary(holder: TestHolder) {
  return { params: { id: (await addBeneficiary(holder, 'ARS')).id } };
}

async function buildTransferInput(holder: VerifiedHolder) {
  const beneficiary = await addBeneficiary(holder, 'ARS');
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    toAmount: '15000',
  });
  return {
    body: {
      beneficiaryId: beneficiary.id,
      quoteId: quote.id,
      confirmation: holder.confirmation,
    },
  };
}

async function selectNewTransfer(holder: VerifiedHolder) {
  const { id } = await holder.request(
    payoutRoutes.createTransfer,
    await buildTransferInput(holder),
  );
  return { params: { id } };
}

/** Its rail has reported it as both completed and failed. */
async function selectStuckPayment(server: TestServer) {
  const { params } = await selectNewTransfer(
    await createVerifiedHolder(server),
  );
  await settleOutgoingPayment(server.context, params.id, {
    status: 'completed',
  });
  await settleOutgoingPayment(server.context, params.id, {
    status: 'failed',
    reason: 'rejected_by_rail',
  });
  return { params };
}

export const PAYMENT_REQUESTS = [
  defineHolderRequest(beneficiaryRoutes.listBeneficiaries),
  defineHolderRequest(beneficiaryRoutes.createBeneficiary, () => ({
    body: {
      name: 'Marta Ejemplo',
      kind: 'ar_cbu',
      currency: 'ARS',
      accountRef: CBU,
      taxId: CUIT,
    } as const,
  })),
  defineHolderRequest(beneficiaryRoutes.renameBeneficiary, async holder => ({
    ...(await selectNewBeneficiary(holder)),
    body: { name: 'Marta Muestra' },
  })),
  defineHolderRequest(
    beneficiaryRoutes.deleteBeneficiary,
    selectNewBeneficiary,
  ),
  defineHolderRequest(beneficiaryRoutes.checkPayee, selectNewBeneficiary),

  defineHolderRequest(payoutRoutes.listPayoutMethods),
  defineHolderRequest(payoutRoutes.createWithdrawal, async holder => ({
    body: {
      currency: 'EUR',
      amount: '10',
      beneficiaryId: (await addBeneficiary(holder, 'EUR')).id,
      confirmation: holder.confirmation,
    } as const,
  })),
  defineHolderRequest(payoutRoutes.createTransfer, buildTransferInput),
  defineEventRequest(payoutSettledEvent, async holder => {
    const { params } = await selectNewTransfer(holder);
    return {
      id: params.id,
      outcome: { status: 'completed', externalRef: 'RAIL-1' },
    };
  }),

  defineHolderRequest(instantTransferRoutes.listRecentRecipients),
  defineHolderRequest(
    instantTransferRoutes.createInstantTransfer,
    async (holder, server) => {
      const recipient = await createRecipient(
        holder,
        await server.createHolder(),
      );
      return {
        body: {
          recipientId: recipient.id,
          funding: { currency: 'EUR', amount: '10' } as const,
          confirmation: holder.confirmation,
        },
      };
    },
  ),

  defineHolderRequest(trackingRoutes.ensureTrackingLink, selectNewTransfer),
  defineHolderRequest(trackingRoutes.revokeTrackingLink, async holder => {
    const input = await selectNewTransfer(holder);
    await holder.request(trackingRoutes.ensureTrackingLink, input);
    return input;
  }),
  defineLinkRequest('/track/:token', async holder =>
    holder.request(
      trackingRoutes.ensureTrackingLink,
      await selectNewTransfer(holder),
    ),
  ),

  defineStaffRequest(stuckPaymentRoutes.listPayments),
  defineStaffRequest(stuckPaymentRoutes.getPayment, selectStuckPayment),
  defineStaffRequest(stuckPaymentRoutes.enquirePayment, async server =>
    selectNewTransfer(await createVerifiedHolder(server)),
  ),
  defineStaffRequest(stuckPaymentRoutes.requestSettlement, async server => ({
    ...(await selectStuckPayment(server)),
    body: { outcome: 'paid', evidence: 'Case 1' } as const,
  })),
];
