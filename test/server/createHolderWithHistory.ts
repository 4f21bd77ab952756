import { randomInt, randomUUID } from 'node:crypto';
import { arrivalRuleRoutes } from '@orilla/contract/arrivalRules';
import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { billRoutes } from '@orilla/contract/bills';
import { cardRoutes } from '@orilla/contract/cards';
import { depositRoutes } from '@orilla/contract/deposits';
import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import { payoutRoutes } from '@orilla/contract/payouts';
import { rateAlertRoutes } from '@orilla/contract/rateAlerts';
import { topupRoutes } from '@orilla/contract/topups';
import { trackingRoutes } from '@orilla/contract/tracking';
import { deriveIban } from '../../dev/sandbox/accountNumbers';
import { SAMPLE_ADDRESS } from '../../dev/sandbox/cards/createActiveCard';
import { insertActiveIban } from '../../dev/sandbox/ibans/insertActiveIban';
import { createSession } from '../../server/src/auth/createSession';
import { withLedger } from '../../server/src/ledger/withLedger';
import { settleOutgoingPayment } from '../../server/src/outgoing/settleOutgoingPayment';
import { attemptScheduledRun } from '../../server/src/plans/attemptScheduledRun';
import { getPlanRow } from '../../server/src/plans/planRecords';
import { holdInSuspense } from '../../server/src/suspense/holdInSuspense';
import { listItems } from '../../server/src/suspense/listItems';
import { startRestriction } from '../../server/src/wallets/restrictions';
import type { PrivacyTestServer } from './createPrivacyTestServer';
import { createPurchase } from './createPurchase';
import { createRecoveryRequests } from './createRecoveryRequests';
import type { TestHolder } from './createTestHolder';
import { findBiller } from './findBiller';
import { submitIdentityCheck } from './identityRequests';
import {
  createRecipient,
  requestInstantTransfer,
} from './instantTransferRequests';
import { PLAN_PARAMS, savePlan } from './planRequests';
import { MERCHANT } from './railFixtures';
import { resolveSuspenseItem } from './resolveSuspenseItem';
import { createLockCode, requestPinReset } from './securityRequests';
import { createTicket } from './ticketRequests';

async function depositFromSuspense(
  server: PrivacyTestServer,
  { profile }: TestHolder,
) {
  await withLedger(server.context, [], ledger =>
    holdInSuspense(ledger, {
      rail: 'SEPA',
      key: randomUUID(),
      currency: 'EUR',
      amount: '100',
      reason: 'unknown_recipient',
      counterparty: profile.fullName,
      description: profile.email,
    }),
  );
  const { items } = await listItems(server.context, { limit: 1 });
  await resolveSuspenseItem(server, items[0].id, {
    action: 'assign',
    profileId: profile.id,
  });
}

async function payByCard(server: PrivacyTestServer, holder: TestHolder) {
  const { fullName } = holder.profile;
  await insertActiveIban(server.context, holder.profileId);
  const card = await holder.request(cardRoutes.orderCard, {
    body: {
      ...(await server.buildOrder(holder)),
      deliveryAddress: { ...SAMPLE_ADDRESS, line1: `Care of ${fullName}` },
    },
  });
  const params = { id: card.id };
  await server.runJobs();
  await server.shipCard(card);
  await holder.request(cardRoutes.activateCard, {
    params,
    body: { confirmation: { pin: holder.pin } },
  });
  const buildEvent = createPurchase(card, {
    merchant: { ...MERCHANT, name: fullName },
  });
  await server.sendEvent(buildEvent('authorization', '40'));
  await server.sendEvent(buildEvent('clearing', '40'));
  await holder.request(cardRoutes.freezeCard, { params });
}

async function withdrawToOwnAccount(
  server: PrivacyTestServer,
  { request, profile, pin }: TestHolder,
) {
  const beneficiary = await request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: profile.fullName,
      kind: 'iban',
      currency: 'EUR',
      accountRef: deriveIban(profile.email),
    },
  });
  const { id } = await request(payoutRoutes.createWithdrawal, {
    body: {
      currency: 'EUR',
      amount: '60',
      beneficiaryId: beneficiary.id,
      confirmation: { pin },
    },
  });
  await settleOutgoingPayment(server.context, id, { status: 'completed' });
  await request(beneficiaryRoutes.deleteBeneficiary, {
    params: { id: beneficiary.id },
  });
}

async function payServices(holder: TestHolder) {
  const { request, profile, pin } = holder;
  const biller = await findBiller(holder, 'Energía del Ceibo');
  const account = {
    billerId: biller.id,
    customerRef: profile.phone.slice(-10),
  };
  const { invoices } = await request(billRoutes.enquireBill, { body: account });
  await request(billRoutes.createBillPayment, {
    body: {
      ...account,
      invoiceNumber: invoices[0].number,
      amount: '4500',
      confirmation: { pin },
    },
  });
  await request(billRoutes.saveBill, {
    body: { ...account, nickname: profile.fullName },
  });
  await request(topupRoutes.createTopup, {
    body: {
      phone: profile.phone,
      carrier: 'Claro',
      amount: '2000',
      confirmation: { pin },
    },
  });
}

async function receiveAndReturnPayment(
  server: PrivacyTestServer,
  holder: TestHolder,
) {
  const funding = { currency: 'USDC', amount: '10' } as const;
  const payer = await server.createHolder({ balances: { USDC: '10' } });
  await holder.request(arrivalRuleRoutes.setArrivalRule, {
    params: { currency: 'USDT' },
    body: { targetCurrency: 'EUR', percent: 100 },
  });
  await holder.request(paymentRequestRoutes.createPaymentRequest, {
    body: { currency: 'EUR', amount: '10', note: holder.profile.fullName },
  });
  await requestInstantTransfer(
    payer,
    await createRecipient(payer, holder),
    funding,
  );
  const { id } = await requestInstantTransfer(
    holder,
    await createRecipient(holder, payer),
    funding,
  );
  await holder.request(trackingRoutes.ensureTrackingLink, { params: { id } });
}

/** The cap stops the run, so no money moves. */
async function attemptPlan({ context }: PrivacyTestServer, holder: TestHolder) {
  const { profileId, profile } = holder;
  await savePlan(holder, {
    items: [
      { kind: 'topup', phone: profile.phone, carrier: 'Claro', amount: '2000' },
    ],
    fundingCurrency: 'ARS',
    costCap: '1',
    schedule: { frequency: 'weekly', day: 1, timeZone: 'Europe/Madrid' },
  });
  const key = { profileId, ...PLAN_PARAMS };
  await attemptScheduledRun(context, await getPlanRow(context.database, key));
}

/**
 * Creates a holder who has put their own name or contacts into every feature that stores text.
 * The account ends up empty, with messages to the holder still queued.
 */
export async function createHolderWithHistory(
  server: PrivacyTestServer,
  fullName: string,
) {
  const { context } = server;
  const holder = await server.createHolder({
    fullName,
    phone: `+549112${randomInt(1_000_000, 10_000_000)}`,
    balances: { ARS: '6500' },
  });
  const { profileId, email } = holder;

  await submitIdentityCheck(holder);
  await context.database
    .updateTable('profiles')
    .set({ kycStatus: 'approved' })
    .where('id', '=', profileId)
    .execute();
  for (const query of [
    { currency: 'EUR' },
    { currency: 'ARS' },
    { currency: 'USDT', network: 'TRC20' },
  ]) {
    await holder.request(depositRoutes.getDepositInstructions, { query });
  }
  await depositFromSuspense(server, holder);
  await payServices(holder);
  await attemptPlan(server, holder);
  await payByCard(server, holder);
  await withdrawToOwnAccount(server, holder);
  await receiveAndReturnPayment(server, holder);
  await holder.request(balanceLetterRoutes.createLetter, {
    body: { locale: 'en', timeZone: 'Europe/Madrid' },
  });
  await holder.request(rateAlertRoutes.createAlert, {
    body: { base: 'EUR', counter: 'ARS', targetRate: '3000' },
  });
  await createTicket(holder, { message: `This is ${fullName}` });
  await withLedger(context, [profileId], ledger =>
    startRestriction(ledger, {
      profileId,
      currency: 'PEN',
      status: 'frozen',
      message: { en: `Call us, ${fullName}`, es: `Llámanos, ${fullName}` },
    }),
  );
  await createSession(context, { email, deviceName: `Phone of ${fullName}` });
  await createLockCode(holder);
  await requestPinReset(server, holder);
  await createRecoveryRequests(server).createRecovery(email);
  return holder;
}
