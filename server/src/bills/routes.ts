import { billRoutes, type BillAccount } from '@orilla/contract/bills';
import type { Transaction } from '@orilla/contract/transactions';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { findStoredResponse } from '../idempotency/idempotencyKeys';
import { runIdempotent } from '../idempotency/runIdempotent';
import { withLedger } from '../ledger/withLedger';
import { requireHomeCountry } from '../servicePayments/requireHomeCountry';
import { exchangeShortfall } from '../servicePayments/startServicePayment';
import { enquireBill, type EnquiredBill } from './enquireBill';
import {
  deleteSavedBill,
  listSavedBills,
  renameSavedBill,
  saveBill,
} from './savedBills';
import { startBillPayment } from './startBillPayment';

/** An enquiry reveals a customer's name and debt, so references must not be enumerated. */
const MAX_ENQUIRIES_PER_HOUR = 300;

async function enquireForHolder(
  context: ServerContext,
  profileId: string,
  account: BillAccount,
): Promise<EnquiredBill> {
  await requireHomeCountry(context.database, profileId);
  await consumeRateLimit(context, {
    name: 'bill enquiries per holder',
    subject: profileId,
    maxCount: MAX_ENQUIRIES_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  return enquireBill(context, account);
}

export function registerBillRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, billRoutes.enquireBill, ({ session, body }) =>
    enquireForHolder(context, session.profileId, body),
  );

  registerRoute(api, billRoutes.createBillPayment, async input => {
    const route = billRoutes.createBillPayment;
    const { profileId } = input.session;
    const { invoiceNumber, amount, quoteId } = input.body;
    let bill: EnquiredBill;
    try {
      bill = await enquireForHolder(context, profileId, input.body);
    } catch (error) {
      // A repeat must learn its outcome even if the biller has become unavailable since.
      const response = await findStoredResponse<Transaction>(
        database,
        route,
        input,
      );
      if (!response) {
        throw error;
      }
      return response;
    }
    return runIdempotent(context, route, input, async ledger => {
      const response = await startBillPayment(ledger, profileId, {
        bill,
        invoiceNumber,
        amount,
        exchange: await exchangeShortfall(ledger, profileId, quoteId),
      });
      return { response, transactionId: response.id };
    });
  });

  registerRoute(api, billRoutes.listSavedBills, async ({ session }) => ({
    items: await listSavedBills(database, session.profileId),
    nextCursor: null,
  }));

  registerRoute(api, billRoutes.saveBill, async ({ session, body }) => {
    const { profileId } = session;
    await requireHomeCountry(database, profileId);
    return withLedger(context, [profileId], ledger =>
      saveBill(ledger, profileId, body),
    );
  });

  registerRoute(api, billRoutes.renameSavedBill, ({ session, params, body }) =>
    renameSavedBill(database, session.profileId, { ...params, ...body }),
  );

  registerRoute(
    api,
    billRoutes.deleteSavedBill,
    async ({ session, params }) => {
      await deleteSavedBill(database, session.profileId, params.id);
      return {};
    },
  );
}
