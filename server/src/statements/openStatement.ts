import { toAmountString } from '@orilla/contract/amount';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { StatementQuery } from '@orilla/contract/statements';
import { formatInTimeZone } from 'date-fns-tz';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import { addCalendarDays, getDayStart } from '../calendar/calendarDates';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { consumeDocumentLimit } from '../documents/consumeDocumentLimit';

export interface StatementWallet {
  id: string;
  currency: Currency;
  openingBalance: string;
}

/** Both instants are included. */
interface Period {
  startsAt: Date;
  endsAt: Date;
}

export interface Statement extends StatementQuery, Period {
  profileId: string;
  issuedAt: Date;
  wallets: StatementWallet[];
}

async function selectWallets(
  database: Database,
  profileId: string,
  currency: Currency | undefined,
  { startsAt, endsAt }: Period,
): Promise<StatementWallet[]> {
  const currencies = currency ? [currency] : CURRENCIES;
  const { rows } = await sql<StatementWallet & { isUsed: boolean }>`
    select id, currency,
      (
        select coalesce(sum(amount), 0) from journal_entries
        where wallet_id = wallets.id and created_at < ${startsAt}
      ) as opening_balance,
      coalesce(
        (select min(created_at) from journal_entries where wallet_id = wallets.id) <= ${endsAt},
        false
      ) as is_used
    from wallets
    where profile_id = ${profileId} and currency = any (${currencies})
    order by array_position(${currencies}, currency)`.execute(database);
  const usedRows = rows.filter(row => row.isUsed);
  return (usedRows.length > 0 ? usedRows : rows).map(row => ({
    id: row.id,
    currency: row.currency,
    openingBalance: toAmountString(row.openingBalance, row.currency),
  }));
}

/** Fixes a statement's period and opening balances. A period that is not over ends now. */
export async function openStatement(
  context: ServerContext,
  profileId: string,
  query: StatementQuery,
): Promise<Statement> {
  const { from, timeZone, currency } = query;
  const issuedAt = context.clock.now();
  const today = formatInTimeZone(issuedAt, timeZone, 'yyyy-MM-dd');
  if (from > today) {
    throw new ApiError('invalid_request', `"from" is after today, ${today}`);
  }
  await consumeDocumentLimit(context, profileId);

  const to = query.to < today ? query.to : today;
  const nextDayStart = getDayStart(addCalendarDays(to, 1), timeZone);
  const period = {
    startsAt: getDayStart(from, timeZone),
    endsAt: min([issuedAt, subMilliseconds(nextDayStart, 1)]),
  };
  return {
    ...query,
    ...period,
    to,
    profileId,
    issuedAt,
    wallets: await selectWallets(context.database, profileId, currency, period),
  };
}
