import { BILL_CURRENCIES, type BillCountry } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';
import type { Exchange } from '@orilla/contract/exchange';
import { executeQuote } from '../exchange/executeQuote';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { startOutgoingPayment } from '../outgoing/startOutgoingPayment';
import { BILL_RAIL_NAME, requireBillRail } from './billRail';
import { requireHomeCountry } from './requireHomeCountry';

const EXPECTED_MINUTES = 15;

interface NewServicePayment {
  type: 'bill' | 'topup';
  profileId: string;
  country: BillCountry;
  amount: string;
  counterparty: string;
  /** The exchange that funds all or part of the payment, which its receipt shows. */
  exchange: Exchange | undefined;
}

/** Executes the quote that buys what the paying wallet lacks, if the request has one. */
export async function exchangeShortfall(
  ledger: Ledger,
  profileId: string,
  quoteId: string | undefined,
): Promise<Exchange | undefined> {
  return quoteId === undefined
    ? undefined
    : (await executeQuote(ledger, profileId, quoteId)).exchange;
}

/** Starts the outgoing life cycle of a bill payment or a top-up. */
export async function startServicePayment(
  ledger: Ledger,
  { country, exchange, ...payment }: NewServicePayment,
): Promise<TransactionRow> {
  requireBillRail(ledger);
  await requireHomeCountry(ledger.database, payment.profileId);
  const currency = BILL_CURRENCIES[country];
  if (exchange && exchange.to !== currency) {
    throw new ApiError(
      'currency_mismatch',
      `The quote buys ${exchange.to}, not ${currency}`,
    );
  }
  return startOutgoingPayment(ledger, {
    ...payment,
    currency,
    kind: payment.type,
    rail: BILL_RAIL_NAME,
    expectedMinutes: EXPECTED_MINUTES,
    exchangeId: exchange?.id,
  });
}
