import { ApiError } from '@orilla/contract/errors';
import type { StaffMember, StaffRole } from '@orilla/contract/staff/members';
import { recordAudit, type Actor } from '../audit/recordAudit';
import type { Database } from '../database/tables';
import type { TransactionContext } from '../database/withTransaction';
import { lockMember, toStaffMember, updateMember } from './memberRecords';
import { endStaffSessions } from './staffSessions';

type AccessChange = { role: StaffRole } | { isDisabled: boolean };

/** Keeps one admin in place: nobody changes their own access, and two admins cannot remove each other at once. */
export async function lockForManagement(
  database: Database,
  adminId: string,
  memberId: string,
): Promise<void> {
  if (adminId === memberId) {
    throw new ApiError(
      'forbidden',
      'Only another admin can change your access',
    );
  }
  for (const id of [adminId, memberId].sort()) {
    const { role, isDisabled } = await lockMember(database, id);
    if (id === adminId && (role !== 'admin' || isDisabled)) {
      throw new ApiError('forbidden', 'You are no longer an admin');
    }
  }
}

function getAuditAction(change: AccessChange): string {
  if ('role' in change) {
    return `role_changed_to_${change.role}`;
  }
  return change.isDisabled ? 'staff_member_disabled' : 'staff_member_enabled';
}

export async function changeAccess(
  transaction: TransactionContext,
  actor: Actor,
  staffId: string,
  change: AccessChange,
): Promise<StaffMember> {
  const row = await updateMember(transaction.database, staffId, change);
  await endStaffSessions(transaction.database, { staffId });
  await recordAudit(transaction, actor, {
    action: getAuditAction(change),
    targetId: staffId,
  });
  return toStaffMember(row);
}
