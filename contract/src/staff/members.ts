import { z } from 'zod';
import { emailSchema } from '../auth';
import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { defineRoute } from '../route';

export const ENROLMENT_LIFETIME_HOURS = 48;

const staffRoleSchema = z.enum(['agent', 'admin']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const newStaffMemberSchema = z.object({
  email: emailSchema,
  fullName: createLineSchema(140),
  role: staffRoleSchema,
});
export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  role: staffRoleSchema,
  /** `locked` follows too many wrong authenticator codes, and ends with a new enrolment. */
  status: z.enum(['invited', 'active', 'locked', 'disabled']),
  /** The admins who may hold this member's credentials. Empty once an independent admin has vouched. */
  sponsorIds: z.array(idSchema),
  lastSignInAt: timestampSchema.nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const invitationSchema = z.object({
  member: staffMemberSchema,
  /** The enrolment link, relative to the console's origin. */
  enrolmentPath: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const staffMemberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/staff/members',
    summary: 'List the staff, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(staffMemberSchema),
  }),
  inviteMember: defineRoute({
    method: 'POST',
    path: '/staff/members',
    summary: 'Add a staff member and return the enrolment link',
    access: 'admin',
    body: newStaffMemberSchema,
    response: invitationSchema,
  }),
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/staff/members/:id',
    summary: "Change another staff member's role, or disable or enable them",
    access: 'admin',
    params: idParamsSchema,
    body: z.union([
      z.strictObject({ role: staffRoleSchema }),
      z.strictObject({ isDisabled: z.boolean() }),
    ]),
    response: staffMemberSchema,
  }),
  resetAuthenticator: defineRoute({
    method: 'POST',
    path: '/staff/members/:id/enrolment',
    summary:
      "Revoke another staff member's authenticator and sessions, and return a new enrolment link",
    access: 'admin',
    params: idParamsSchema,
    response: invitationSchema,
  }),
  vouchForMember: defineRoute({
    method: 'POST',
    path: '/staff/members/:id/vouch',
    summary:
      'Confirm that a staff member is a different person from the admins who enrolled them',
    access: 'admin',
    params: idParamsSchema,
    response: staffMemberSchema,
  }),
};
