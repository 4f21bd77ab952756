import type { BillCountry } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';
import type { Exchange } from '@orilla/contract/exchange';
import { formatPhone } from '@orilla/contract/phone';
import { normalizeSearchText } from '@orilla/contract/text';
import {
  parseTopupPhone,
  type Carrier,
  type TopupRequest,
} from '@orilla/contract/topups';
import type { Transaction } from '@orilla/contract/transactions';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';
import { assertWithinBounds } from '../servicePayments/assertWithinBounds';
import { requireHomeCountry } from '../servicePayments/requireHomeCountry';
import { startServicePayment } from '../servicePayments/startServicePayment';
import { toTransaction } from '../transactions/toTransaction';
import { listCarriers } from './listCarriers';

async function getCarrier(
  database: Database,
  country: BillCountry,
  name: string,
): Promise<Carrier> {
  const carrier = (await listCarriers(database)).find(
    candidate =>
      candidate.country === country &&
      normalizeSearchText(candidate.name) === normalizeSearchText(name),
  );
  if (!carrier) {
    throw new ApiError('not_found', `${country} has no carrier "${name}"`);
  }
  return carrier;
}

/** Validates `request`, and returns its number in E.164 and its carrier. */
export async function resolveTopup(
  database: Database,
  profileId: string,
  request: TopupRequest,
): Promise<{ phone: string; carrier: Carrier }> {
  const homeCountry = await requireHomeCountry(database, profileId);
  const parsedPhone = parseTopupPhone(request.phone, homeCountry);
  if (!parsedPhone) {
    throw new ApiError(
      'phone_invalid',
      '"phone" is not a mobile number of Argentina or Peru',
    );
  }
  const { phone, country } = parsedPhone;
  const carrier = await getCarrier(database, country, request.carrier);
  assertWithinBounds(request.amount, carrier);
  return { phone, carrier };
}

/** Holds the amount and enqueues the top-up. It calls no rail. */
export async function startTopup(
  ledger: Ledger,
  profileId: string,
  request: TopupRequest & { exchange?: Exchange },
): Promise<Transaction> {
  const { database } = ledger;
  const { amount, exchange } = request;
  const { phone, carrier } = await resolveTopup(database, profileId, request);
  const { country } = carrier;
  const transaction = await startServicePayment(ledger, {
    type: 'topup',
    profileId,
    country,
    amount,
    counterparty: formatPhone(phone),
    exchange,
  });
  await database
    .insertInto('topups')
    .values({
      id: transaction.id,
      profileId,
      country,
      phone,
      carrier: carrier.name,
      amount,
    })
    .execute();
  return toTransaction(transaction);
}
