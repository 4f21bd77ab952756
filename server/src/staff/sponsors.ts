import { ApiError } from '@orilla/contract/errors';
import type { StaffMember } from '@orilla/contract/staff/members';
import { recordAudit, type Actor } from '../audit/recordAudit';
import type { Database } from '../database/tables';
import type { TransactionContext } from '../database/withTransaction';
import { toStaffMember, updateMember } from './memberRecords';
import type { StaffSession } from './StaffSession';

/** Returns everyone who may hold the credentials of `staffId`: that member and their sponsors. */
async function listControllerIds(
  database: Database,
  staffId: string,
): Promise<string[]> {
  const { id, sponsorIds } = await database
    .selectFrom('staffMembers')
    .select(['id', 'sponsorIds'])
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow();
  return [id, ...sponsorIds];
}

async function areIndependent(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const firstControllerIds = await listControllerIds(database, firstId);
  const secondControllerIds = await listControllerIds(database, secondId);
  return !firstControllerIds.some(id => secondControllerIds.includes(id));
}

/**
 * Returns the sponsors of a member once `actor` has issued their enrolment link. `currentIds` stay,
 * or a sponsor could be removed by asking a colleague for a reset. A server command removes them all.
 */
export async function computeSponsorIds(
  database: Database,
  actor: Actor,
  currentIds: string[] = [],
): Promise<string[]> {
  if (!actor.staffId) {
    return [];
  }
  const addedIds = await listControllerIds(database, actor.staffId);
  return [...new Set([...currentIds, ...addedIds])];
}

/** Throws `forbidden` if one person may control both accounts of a two-person action. */
export async function assertIndependent(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  if (!(await areIndependent(database, firstId, secondId))) {
    throw new ApiError(
      'forbidden',
      'One admin could control both your account and your colleague’s, so they count as one person. Ask someone else to approve, or another admin to vouch under Staff',
    );
  }
}

/** The caller must have locked both members with `lockForManagement`. */
export async function vouchForMember(
  transaction: TransactionContext,
  session: StaffSession,
  staffId: string,
): Promise<StaffMember> {
  const { database } = transaction;
  if (!(await areIndependent(database, session.staffId, staffId))) {
    throw new ApiError(
      'forbidden',
      'One admin could control both your account and theirs, so another admin must vouch for them',
    );
  }
  const row = await updateMember(database, staffId, { sponsorIds: [] });
  await recordAudit(transaction, session, {
    action: 'staff_member_vouched_for',
    targetId: staffId,
  });
  return toStaffMember(row);
}
