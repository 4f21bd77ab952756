import { Decimal, toAmountString } from '@orilla/contract/amount';
import { ApiError } from '@orilla/contract/errors';
import type { Exchange } from '@orilla/contract/exchange';
import type { Conversion } from '@orilla/contract/transactions';
import { toUtcDate } from '../calendar/calendarDates';
import { parseAccountJson, type Account } from '../ledger/account';
import { assertExchangeAllowed } from '../ledger/guards';
import { buildJournal, negateAmount } from '../ledger/journal';
import { buildTransaction, type Posting } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import type { ExchangeState } from './exchangeState';
import { toConversion } from './toConversion';

export interface ExchangeResult {
  exchange: Exchange;
  /** What a payment that the exchange funds should pay: the quote's exact target, if it has one. */
  payableAmount: string;
}

interface ExchangePlan extends ExchangeResult {
  posting: Required<
    Pick<Posting, 'exchanges' | 'transactions' | 'journalEntries'>
  >;
}

function assertExecutable(
  quote: ExchangeState['quote'],
  now: Date,
): asserts quote is NonNullable<ExchangeState['quote']> {
  if (!quote) {
    throw new ApiError('not_found', 'The quote does not exist');
  }
  if (quote.isUsed) {
    throw new ApiError('quote_used', 'The quote has already been executed');
  }
  if (new Date(quote.expiresAt) < now) {
    throw new ApiError('quote_expired', 'The quote has expired');
  }
}

function buildLegs(
  { wallets }: Account,
  exchangeId: string,
  { from, to, fromAmount, toAmount }: Conversion,
  now: Date,
): [debit: TransactionRow, credit: TransactionRow] {
  const status = 'completed';
  return [
    buildTransaction(
      wallets[from],
      {
        type: 'exchange_out',
        status,
        amount: negateAmount(fromAmount),
        counterparty: to,
        exchangeId,
      },
      now,
    ),
    buildTransaction(
      wallets[to],
      {
        type: 'exchange_in',
        status,
        amount: toAmount,
        counterparty: from,
        exchangeId,
      },
      now,
    ),
  ];
}

/** Decides an exchange without any query: throws its refusal, or returns the rows to post. */
export function buildExchange(
  scope: Pick<Ledger, 'settings' | 'now'>,
  state: ExchangeState,
): ExchangePlan {
  const { now } = scope;
  const { quote } = state;
  assertExecutable(quote, now);
  const account = parseAccountJson(state.account, now);
  const conversion = toConversion(quote);
  const dailyVolume = new Decimal(state.dailyVolume).plus(quote.euroValue);
  assertExchangeAllowed(scope, account, conversion, dailyVolume);

  const { from, to, fromAmount, toAmount, rate } = conversion;
  const [debit, credit] = buildLegs(account, quote.id, conversion, now);
  return {
    exchange: {
      id: quote.id,
      debitTransactionId: debit.id,
      creditTransactionId: credit.id,
      ...conversion,
    },
    payableAmount: toAmountString(quote.targetAmount ?? toAmount, to),
    posting: {
      exchanges: [
        {
          id: quote.id,
          profileId: account.profileId,
          fromCurrency: from,
          toCurrency: to,
          fromAmount,
          toAmount,
          rate,
          utcDate: toUtcDate(now),
          dailyVolume: dailyVolume.toFixed(),
        },
      ],
      transactions: [debit, credit],
      journalEntries: buildJournal(
        [
          { from: debit, to: 'exchange', currency: from, amount: fromAmount },
          { from: 'exchange', to: credit, currency: to, amount: toAmount },
        ],
        now,
      ),
    },
  };
}
