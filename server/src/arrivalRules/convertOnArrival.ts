import { Decimal, toAmountString } from '@orilla/contract/amount';
import { isStablecoin, type Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import { createQuote } from '../exchange/createQuote';
import { executeQuote } from '../exchange/executeQuote';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';

interface DueConversion {
  from: Currency;
  to: Currency;
  fromAmount: string;
}

async function findDueConversion(
  { database }: Ledger,
  { profileId, currency, amount }: TransactionRow,
): Promise<DueConversion | undefined> {
  if (!isStablecoin(currency)) {
    return undefined;
  }
  const rule = await database
    .selectFrom('arrivalRules')
    .select(['targetCurrency', 'percent'])
    .where('profileId', '=', profileId)
    .where('currency', '=', currency)
    .executeTakeFirst();
  if (!rule) {
    return undefined;
  }
  const share = new Decimal(amount).times(String(rule.percent)).div('100');
  return {
    from: currency,
    to: rule.targetCurrency,
    fromAmount: toAmountString(share, currency),
  };
}

/**
 * Applies the holder's rule to a credited deposit. An exchange is refused before it posts anything,
 * so a refusal leaves the deposit as it is.
 */
export async function convertOnArrival(
  ledger: Ledger,
  deposit: TransactionRow,
): Promise<void> {
  const { profileId } = deposit;
  const conversion = await findDueConversion(ledger, deposit);
  if (!conversion) {
    return;
  }
  try {
    const quote = await createQuote(ledger, profileId, conversion);
    const { exchange } = await executeQuote(ledger, profileId, quote.id);
    await sendNotice(ledger, profileId, {
      kind: 'arrival_converted',
      ...conversion,
      toAmount: exchange.toAmount,
      transactionId: exchange.creditTransactionId,
    });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // Anyone can send a fraction of a cent, which must not trigger an e-mail.
    if (error.code !== 'amount_too_small') {
      await sendNotice(ledger, profileId, {
        kind: 'arrival_not_converted',
        ...conversion,
        reason: error.code,
      });
    }
  }
}
