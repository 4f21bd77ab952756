import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface LedgerDiscrepancy {
  invariant: keyof typeof INVARIANTS;
  /** The id of the journal, wallet or transaction, or the currency. */
  subject: string;
  expected: string;
  actual: string;
}

/** Each query selects a subject, its expected amount and its actual amount. */
const INVARIANTS = {
  journalSumsToZero: sql`
    select journal_id::text, 0::numeric, sum(amount)
    from journal_entries group by journal_id, currency`,
  balanceEqualsEntries: sql`
    select wallets.id::text, coalesce(sum(entry.amount), 0), wallets.balance
    from wallets left join journal_entries entry on entry.wallet_id = wallets.id
    group by wallets.id`,
  holdEqualsPendingTransactions: sql`
    select wallets.id::text, coalesce(sum(pending.held_amount), 0), wallets.held_amount
    from wallets
    left join transactions pending on pending.wallet_id = wallets.id and pending.status = 'pending'
    group by wallets.id`,
  transactionEqualsEntries: sql`
    select transactions.id::text,
      case status when 'completed' then transactions.amount else 0 end,
      coalesce(sum(entry.amount), 0)
    from transactions
    left join journal_entries entry
      on entry.transaction_id = transactions.id and entry.wallet_id is not null
    group by transactions.id`,
  pendingPaymentIsHeld: sql`
    select id::text, -amount, held_amount
    from transactions join outgoing_payments using (id) where status = 'pending'`,
  queuedDepositsAreBooked: sql`
    select currency, coalesce(queued.amount, 0), coalesce(booked.amount, 0)
    from (select currency, sum(amount) as amount from transactions where queued group by currency) queued
    full join (
      select currency, sum(amount) as amount
      from journal_entries where house_account = 'queued_deposits' group by currency
    ) booked using (currency)`,
  suspenseItemsAreBooked: sql`
    select currency, coalesce(held.amount, 0), coalesce(booked.amount, 0)
    from (
      select currency, sum(amount) as amount
      from suspense_items where status in ('held', 'returning') group by currency
    ) held
    full join (
      select currency, sum(amount) as amount
      from journal_entries where house_account = 'suspense' group by currency
    ) booked using (currency)`,
};

const MAX_DISCREPANCIES_PER_INVARIANT = 100;

/** Scans the whole ledger and returns what is inconsistent. Safe to run while money moves. */
export async function verifyLedger(
  database: Database,
): Promise<LedgerDiscrepancy[]> {
  const discrepancies: LedgerDiscrepancy[] = [];
  for (const [invariant, query] of Object.entries(INVARIANTS)) {
    // Unless it is materialised, the planner expects to reach the limit early, and reads row by row.
    const { rows } = await sql<LedgerDiscrepancy>`
      with mismatches as materialized (
        select * from (${query}) as comparison (subject, expected, actual)
        where expected <> actual
      )
      select ${invariant}::text as invariant, * from mismatches
      limit ${MAX_DISCREPANCIES_PER_INVARIANT}`.execute(database);
    discrepancies.push(...rows);
  }
  return discrepancies;
}
