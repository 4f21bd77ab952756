import type {
  Invitation,
  NewStaffMember,
} from '@orilla/contract/staff/members';
import type { Actor } from '../audit/recordAudit';
import type { TransactionContext } from '../database/withTransaction';
import { inviteMember, resetAuthenticator } from './enrolment';
import { changeAccess } from './manageMembers';
import { findMemberByEmail } from './memberRecords';

const SERVER_COMMAND: Actor = { staffId: null };

/** Creates an admin. A known address is restored as an admin with a new authenticator. */
export async function enrolAdmin(
  transaction: TransactionContext,
  details: Omit<NewStaffMember, 'role'>,
): Promise<Invitation> {
  const member = await findMemberByEmail(transaction.database, details.email);
  if (!member) {
    return inviteMember(transaction, SERVER_COMMAND, {
      ...details,
      role: 'admin',
    });
  }
  await changeAccess(transaction, SERVER_COMMAND, member.id, { role: 'admin' });
  await changeAccess(transaction, SERVER_COMMAND, member.id, {
    isDisabled: false,
  });
  return resetAuthenticator(transaction, SERVER_COMMAND, member.id);
}
