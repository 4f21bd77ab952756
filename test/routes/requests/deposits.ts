import { randomBytes, randomUUID } from 'node:crypto';
import { arrivalRuleRoutes } from '@orilla/contract/arrivalRules';
import { depositRoutes } from '@orilla/contract/deposits';
import { depositReceivedEvent } from '@orilla/contract/partner/deposits';
import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import { usernameRoutes } from '@orilla/contract/usernames';
import { deriveCbu } from '../../../dev/sandbox/accountNumbers';
import type { TestHolder } from '../../server/createTestHolder';
import { requestUsername } from '../../server/instantTransferRequests';
import { receiveDeposit } from '../../server/statementRequests';
import {
  defineEventRequest,
  defineHolderRequest,
  defineLinkRequest,
} from '../defineRequest';

const ARS_QUERY = { query: { currency: 'ARS' } } as const;
const ARRIVAL_RULE = {
  params: { currency: 'USDT' },
  body: { targetCurrency: 'EUR', percent: 50 },
} as const;
const PAYMENT_REQUEST = {
  currency: 'EUR',
  amount: '10',
  note: 'Dinner',
} as const;

function generateUsername() {
  return `user_${randomBytes(6).toString('hex')}`;
}

function createPaymentRequest({ request }: TestHolder) {
  return request(paymentRequestRoutes.createPaymentRequest, {
    body: PAYMENT_REQUEST,
  });
}

async function selectNewPaymentRequest(holder: TestHolder) {
  return { params: { id: (await createPaymentRequest(holder)).id } };
}

export const DEPOSIT_REQUESTS = [
  defineHolderRequest(depositRoutes.getDepositInstructions, () => ARS_QUERY),
  defineHolderRequest(depositRoutes.createCheckout, () => ({
    body: { currency: 'ARS', amount: '15000' } as const,
  })),
  defineEventRequest(depositReceivedEvent, async ({ request, profileId }) => {
    await request(depositRoutes.getDepositInstructions, ARS_QUERY);
    return {
      id: randomUUID(),
      accountRef: deriveCbu(profileId),
      currency: 'ARS',
      amount: '15000',
      senderName: 'Marta Ejemplo',
    };
  }),

  defineHolderRequest(arrivalRuleRoutes.listArrivalRules),
  defineHolderRequest(arrivalRuleRoutes.setArrivalRule, () => ARRIVAL_RULE),
  defineHolderRequest(
    arrivalRuleRoutes.deleteArrivalRule,
    async ({ request }) => {
      await request(arrivalRuleRoutes.setArrivalRule, ARRIVAL_RULE);
      return { params: ARRIVAL_RULE.params };
    },
  ),

  defineHolderRequest(paymentRequestRoutes.listPaymentRequests),
  defineHolderRequest(paymentRequestRoutes.createPaymentRequest, () => ({
    body: PAYMENT_REQUEST,
  })),
  defineHolderRequest(
    paymentRequestRoutes.getPaymentRequest,
    selectNewPaymentRequest,
  ),
  defineHolderRequest(
    paymentRequestRoutes.revokePaymentRequest,
    selectNewPaymentRequest,
  ),
  defineHolderRequest(
    paymentRequestRoutes.reopenPaymentRequest,
    async (holder, server) => {
      const { params } = await selectNewPaymentRequest(holder);
      await receiveDeposit(server, holder, { amount: PAYMENT_REQUEST.amount });
      const { transactionId } = await holder.request(
        paymentRequestRoutes.getPaymentRequest,
        { params },
      );
      return { params, body: { transactionId: transactionId! } };
    },
  ),
  defineLinkRequest('/pay/:token', createPaymentRequest),

  defineHolderRequest(usernameRoutes.getUsername),
  defineHolderRequest(usernameRoutes.setUsername, () => ({
    body: { username: generateUsername() },
  })),
  defineHolderRequest(usernameRoutes.releaseUsername, async holder => {
    await requestUsername(holder, generateUsername());
    return {};
  }),
  defineHolderRequest(
    usernameRoutes.lookUpRecipient,
    async (_holder, server) => {
      const username = generateUsername();
      await requestUsername(await server.createHolder(), username);
      return { body: { username } };
    },
  ),
];
