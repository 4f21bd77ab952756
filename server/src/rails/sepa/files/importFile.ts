import { idSchema } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import type { FileOutcome, FileResult } from '@orilla/contract/staff/bankFiles';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/tables';
import { enqueueJob, type Job } from '../../../jobs/job';
import { readBankMessage, type BankMessage } from '../iso20022/readBankMessage';
import { applyStatusReport } from '../payouts/applyStatusReport';
import { applyAccountReport } from '../statements/applyAccountReport';
import { computeTotals } from './computeTotals';
import { readFileContent, updateFile } from './fileRecords';

export interface ImportReport {
  outcomes: FileOutcome[];
  /** Sentences for the staff member who reviews the file. */
  problems: string[];
}

export const importFileJob: Job<{ fileId: string }> = {
  name: 'import_bank_file',
  payloadSchema: z.object({ fileId: idSchema }),
};

/** Files are imported one at a time, since each is matched against what the earlier ones booked. */
export function enqueueImport(
  database: Database,
  fileId: string,
): Promise<void> {
  return enqueueJob(
    database,
    importFileJob,
    { fileId },
    { queueName: importFileJob.name },
  );
}

function countOutcomes(outcomes: FileOutcome[]): FileResult['outcomeCounts'] {
  const counts: FileResult['outcomeCounts'] = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Returns undefined, and marks the file as refused, if it is not a valid message. */
async function readStoredMessage(
  context: ServerContext,
  fileId: string,
): Promise<BankMessage | undefined> {
  const content = await readFileContent(context, fileId);
  try {
    return await readBankMessage(content);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await updateFile(context.database, fileId, {
      status: 'refused',
      problem: error.message,
    });
    return undefined;
  }
}

export async function importFile(
  context: ServerContext,
  { fileId }: { fileId: string },
): Promise<void> {
  const message = await readStoredMessage(context, fileId);
  if (!message) {
    return;
  }
  const { outcomes, problems } =
    message.messageType === 'pain.002'
      ? await applyStatusReport(context, message)
      : await applyAccountReport(context, fileId, message);
  await updateFile(context.database, fileId, {
    status: 'processed',
    messageType: message.messageType,
    result: {
      totals: computeTotals(message),
      outcomeCounts: countOutcomes(outcomes),
    },
    problem: problems.join(' ') || null,
  });
}
