import { randomUUID } from 'node:crypto';
import type { NewStaffMember } from '@orilla/contract/staff/members';
import type { ServerContext } from '../../../server/src/context';
import { inviteMember } from '../../../server/src/staff/enrolment';
import {
  findMemberByEmail,
  updateMember,
} from '../../../server/src/staff/memberRecords';
import { STAFF_COOKIE_NAME } from '../../../server/src/staff/sessionCookie';
import { createStaffSession } from '../../../server/src/staff/staffSessions';
import type { StaffLogin } from './contract';

/** Returns the id of the staff member with this address, who is created and enrolled if new. */
export async function ensureStaffMember(
  context: ServerContext,
  details: NewStaffMember,
): Promise<string> {
  const existingMember = await findMemberByEmail(
    context.database,
    details.email,
  );
  if (existingMember) {
    return existingMember.id;
  }
  const { member } = await inviteMember(context, { staffId: null }, details);
  await updateMember(context.database, member.id, { enrolmentTokenHash: null });
  return member.id;
}

export async function signInStaff(
  context: ServerContext,
  {
    email = `${randomUUID()}@staff.example`,
    fullName = 'Alba Ejemplo',
    role = 'agent',
  }: Partial<NewStaffMember> = {},
): Promise<StaffLogin & { token: string }> {
  const staffId = await ensureStaffMember(context, { email, fullName, role });
  const token = await createStaffSession(context, staffId, 'active');
  return { staffId, email, token, cookie: `${STAFF_COOKIE_NAME}=${token}` };
}
