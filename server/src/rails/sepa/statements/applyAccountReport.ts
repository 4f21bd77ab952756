import { ApiError } from '@orilla/contract/errors';
import type { FileOutcome } from '@orilla/contract/staff/bankFiles';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import { requireRail } from '../../requireRail';
import type { ImportReport } from '../files/importFile';
import type { AccountReport } from '../iso20022/readBankMessage';
import { sumAmounts, type Statement } from '../iso20022/readStatement';
import { addEntryKeys } from './addEntryKeys';
import { applyEntry } from './applyEntry';
import type { KeyedEntry } from './Booking';
import { groupIndependentEntries } from './groupIndependentEntries';
import { isEuroCents } from './splitEntry';

/** The share of the connection pool that an import may use. */
const POOL_SHARE = 0.4;

/** A notification without a bank reference could not be recognised in the statement that repeats it. */
function isFinal({
  isBooked,
  messageType,
  bankReference,
}: KeyedEntry): boolean {
  return (
    isBooked && (messageType === 'camt.053' || bankReference !== undefined)
  );
}

function isBalanced({
  openingBalance,
  closingBalance,
  entries,
}: Statement): boolean {
  if (!openingBalance || !closingBalance) {
    return true;
  }
  const bookedEntries = entries.filter(entry => entry.isBooked);
  return sumAmounts(bookedEntries)
    .plus(openingBalance.amount)
    .eq(closingBalance.amount);
}

async function saveClosingBalance(
  database: Database,
  fileId: string,
  { closingBalance }: Statement,
): Promise<void> {
  if (!closingBalance || !isEuroCents(closingBalance)) {
    return;
  }
  const { date, amount } = closingBalance;
  await database
    .insertInto('sepaBalances')
    .values({ date, amount, fileId })
    .onConflict(conflict =>
      conflict.column('date').doUpdateSet({ amount, fileId }),
    )
    .execute();
}

/** An entry that the ledger refuses must not keep those after it from being booked. */
function skipRefusedEntry(
  error: unknown,
  problems: Set<string>,
): FileOutcome[] {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  problems.add(`An entry was not fully booked: ${error.message}.`);
  return ['skipped'];
}

async function applyEntries(
  context: ServerContext,
  entries: KeyedEntry[],
  problems: Set<string>,
): Promise<FileOutcome[]> {
  const maxGroupSize = Math.floor(
    context.settings.DATABASE_POOL_SIZE * POOL_SHARE,
  );
  const outcomes: FileOutcome[][] = [];
  for (const group of groupIndependentEntries(entries, maxGroupSize)) {
    const results = group.map(entry =>
      applyEntry(context, entry).catch(error =>
        skipRefusedEntry(error, problems),
      ),
    );
    // The job must not fail, and start again, while an entry is being booked.
    await Promise.allSettled(results);
    outcomes.push(...(await Promise.all(results)));
  }
  return outcomes.flat();
}

/** Books the statements of the collection account. Money on any other account is not Orilla's. */
export async function applyAccountReport(
  context: ServerContext,
  fileId: string,
  { messageType, statements }: AccountReport,
): Promise<ImportReport> {
  const { iban } = requireRail(context.rails.collectionAccount, 'bank files');
  const entryOutcomes: FileOutcome[][] = [];
  const problems = new Set<string>();

  for (const statement of statements) {
    if (statement.account !== iban) {
      entryOutcomes.push(statement.entries.map(() => 'skipped'));
      problems.add(
        `Statements of other accounts than ${iban} were not booked.`,
      );
      continue;
    }
    const bookableEntries: KeyedEntry[] = [];
    for (const entry of addEntryKeys(statement, messageType)) {
      if (!isFinal(entry)) {
        entryOutcomes.push(['pending']);
      } else if (!isEuroCents(entry)) {
        entryOutcomes.push(['skipped']);
        problems.add(
          'Entries in another currency or with fractions of a cent were not booked.',
        );
      } else if (entry.amount !== '0') {
        bookableEntries.push(entry);
      }
    }
    entryOutcomes.push(await applyEntries(context, bookableEntries, problems));
    if (!isBalanced(statement)) {
      problems.add(
        'The opening balance and the entries do not add up to the closing balance.',
      );
    }
    await saveClosingBalance(context.database, fileId, statement);
  }
  return { outcomes: entryOutcomes.flat(), problems: [...problems] };
}
