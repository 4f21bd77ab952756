import type { Ledger } from '../ledger/withLedger';
import type { KycChecksTable } from './tables';

export async function copyStatusToProfile(
  { database, live }: Ledger,
  { profileId, status, rejectReason }: KycChecksTable,
): Promise<void> {
  await database
    .updateTable('profiles')
    .set({ kycStatus: status, kycRejectReason: rejectReason })
    .where('id', '=', profileId)
    .execute();
  live.publish(profileId, { type: 'changed', paths: ['/profile'] });
}
