import type { Database } from '../../../database/tables';
import { decryptBytes, encryptBytes } from '../../../encryption/encryption';
import type { Settings } from '../../../settings';
import type { Payout } from '../../payout/PayoutRail';
import type { SepaPayoutRow } from '../tables';

const PURPOSE = 'sepa-instruction';

export interface SepaPayout extends SepaPayoutRow {
  /** Null for a return of unmatched money. */
  profileId: string | null;
}

export function encryptInstruction(settings: Settings, payout: Payout): Buffer {
  const scope = { purpose: PURPOSE, recordId: payout.id };
  return encryptBytes(settings, scope, Buffer.from(JSON.stringify(payout)));
}

export function decryptInstruction(
  settings: Settings,
  id: string,
  instruction: Buffer,
): Payout {
  const scope = { purpose: PURPOSE, recordId: id };
  return JSON.parse(decryptBytes(settings, scope, instruction).toString());
}

function selectPayouts(database: Database) {
  return database
    .selectFrom('sepaPayouts')
    .leftJoin('outgoingPayments', 'outgoingPayments.id', 'sepaPayouts.id')
    .selectAll('sepaPayouts')
    .select('outgoingPayments.profileId');
}

export async function findPayout(
  database: Database,
  id: string | undefined,
): Promise<SepaPayout | undefined> {
  return id
    ? selectPayouts(database)
        .where('sepaPayouts.id', '=', id)
        .executeTakeFirst()
    : undefined;
}

export async function listBatchPayouts(
  database: Database,
  batchId: string | undefined,
): Promise<SepaPayout[]> {
  return batchId
    ? selectPayouts(database)
        .where('batchId', '=', batchId)
        .orderBy('sepaPayouts.id')
        .execute()
    : [];
}
