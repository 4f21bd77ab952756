import { ApiError } from '@orilla/contract/errors';
import type { StaffMember } from '@orilla/contract/staff/members';
import type { Database } from '../database/tables';
import type { StaffMemberRow } from './tables';
import { MAX_TOTP_FAILURES } from './totp';

function getStatus(row: StaffMemberRow): StaffMember['status'] {
  if (row.isDisabled) {
    return 'disabled';
  }
  if (row.totpFailureCount >= MAX_TOTP_FAILURES) {
    return 'locked';
  }
  return row.enrolmentTokenHash ? 'invited' : 'active';
}

export function toStaffMember(row: StaffMemberRow): StaffMember {
  return {
    id: row.id,
    email: row.email,
    fullName: row.fullName,
    role: row.role,
    status: getStatus(row),
    sponsorIds: row.sponsorIds,
    lastSignInAt: row.lastSignInAt?.toISOString() ?? null,
  };
}

export function lockMember(
  database: Database,
  id: string,
): Promise<StaffMemberRow> {
  return database
    .selectFrom('staffMembers')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Staff member "${id}" does not exist`),
    );
}

export function updateMember(
  database: Database,
  id: string,
  changes: Partial<StaffMemberRow>,
): Promise<StaffMemberRow> {
  return database
    .updateTable('staffMembers')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findMemberByEmail(
  database: Database,
  email: string,
): Promise<StaffMemberRow | undefined> {
  return database
    .selectFrom('staffMembers')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}
