import type { FileOutcome } from '@orilla/contract/staff/bankFiles';
import type { ServerContext } from '../../../context';
import { withLedger } from '../../../ledger/withLedger';
import type { PaymentOutcome } from '../../../outgoing/OutgoingKind';
import type { ImportReport } from '../files/importFile';
import { parseIsoIdentifier } from '../iso20022/identifiers';
import type { PaymentStatus, StatusReport } from '../iso20022/readStatusReport';
import { findPayout, listBatchPayouts, type SepaPayout } from './payoutRecords';
import { confirmBatch } from './sendBatches';
import { settlePayout, toFailureReason } from './settlePayout';

/** The other acceptances, such as ACCP, and the payee-name results are not final. */
const SETTLED_CODES = ['ACSC', 'ACCC'];
const REJECTED_CODES = ['RJCT', 'CANC'];
/** The bank rejected a copy, and may still pay the original. */
const DUPLICATE_REASON_PATTERN = /^(AM05|DUPL|DU0\d)$/;

function isDuplicate({ reasonCodes }: PaymentStatus): boolean {
  return reasonCodes.some(code => DUPLICATE_REASON_PATTERN.test(code));
}

function toOutcome(status: PaymentStatus): PaymentOutcome | undefined {
  const { code = '', reasonCodes, bankReference } = status;
  if (SETTLED_CODES.includes(code)) {
    return { status: 'completed', externalRef: bankReference };
  }
  if (REJECTED_CODES.includes(code) && !isDuplicate(status)) {
    return { status: 'failed', reason: toFailureReason(reasonCodes[0]) };
  }
  return undefined;
}

async function applyStatus(
  context: ServerContext,
  payout: SepaPayout,
  status: PaymentStatus,
): Promise<FileOutcome> {
  const outcome = toOutcome(status);
  if (!outcome) {
    return 'pending';
  }
  if (outcome.status === payout.status) {
    return 'repeated';
  }
  await withLedger(
    context,
    payout.profileId ? [payout.profileId] : [],
    ledger => settlePayout(ledger, payout, outcome),
  );
  return outcome.status === 'completed' ? 'completed' : 'rejected';
}

/** The batch's status applies to those of its pending payments that the report does not list. */
export async function applyStatusReport(
  context: ServerContext,
  { originalMessageId, batchStatus, transactionStatuses }: StatusReport,
): Promise<ImportReport> {
  const { database } = context;
  const batchId = parseIsoIdentifier(originalMessageId);
  if (batchId) {
    await confirmBatch(database, batchId);
  }

  const outcomes: FileOutcome[] = [];
  const listedIds = new Set<string>();
  for (const status of transactionStatuses) {
    const payout = await findPayout(
      database,
      parseIsoIdentifier(status.endToEndId),
    );
    // After a restore, a payout can lack the batch that the bank received.
    if (payout && [batchId, null].includes(payout.batchId)) {
      listedIds.add(payout.id);
      outcomes.push(
        await applyStatus(context, payout, {
          ...status,
          code: status.code ?? batchStatus.code,
          reasonCodes: [...status.reasonCodes, ...batchStatus.reasonCodes],
        }),
      );
    } else {
      outcomes.push('unknown_payout');
    }
  }

  // A status that names no known payment could be about any member.
  const members = outcomes.includes('unknown_payout')
    ? []
    : await listBatchPayouts(database, batchId);
  for (const payout of members.filter(({ id }) => !listedIds.has(id))) {
    outcomes.push(
      payout.status === 'pending'
        ? await applyStatus(context, payout, batchStatus)
        : 'repeated',
    );
  }

  const problems: string[] = [];
  if (outcomes.length === 0 || outcomes.includes('unknown_payout')) {
    problems.push(
      `The report on message ${originalMessageId} names payments that Orilla has no record of.`,
    );
  }
  if ([batchStatus, ...transactionStatuses].some(isDuplicate)) {
    problems.push(
      'The bank rejected payments as duplicates. They stay pending until it reports on the originals.',
    );
  }
  return { outcomes, problems };
}
