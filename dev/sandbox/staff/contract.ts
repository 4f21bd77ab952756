import { emailSchema } from '@orilla/contract/auth';
import { idSchema } from '@orilla/contract/common';
import { defineRoute } from '@orilla/contract/route';
import { newStaffMemberSchema } from '@orilla/contract/staff/members';
import { z } from 'zod';

const staffLoginSchema = z.object({
  staffId: idSchema,
  email: z.string(),
  /** The value of the `Cookie` header for staff routes. */
  cookie: z.string(),
});
export type StaffLogin = z.infer<typeof staffLoginSchema>;

export const staffCalls = {
  signInStaff: defineRoute({
    method: 'POST',
    path: '/staff-sessions',
    summary:
      'Sign a staff member in to the console, creating them if the address is new',
    access: 'public',
    body: newStaffMemberSchema.partial().nullish(),
    response: staffLoginSchema,
  }),
  getAuthenticatorCode: defineRoute({
    method: 'GET',
    path: '/authenticator-code',
    summary: "Read the code that a staff member's authenticator shows",
    access: 'public',
    query: z.object({ email: emailSchema }),
    response: z.object({ code: z.string() }),
  }),
};
