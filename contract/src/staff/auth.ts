import { z } from 'zod';
import {
  codeDeliverySchema,
  codeSchema,
  emailSchema,
  secretSchema,
} from '../auth';
import { emptySchema } from '../common';
import { defineRoute } from '../route';
import { staffMemberSchema } from './members';

export const CONSOLE_PATH = '/console';

const staffIdentitySchema = staffMemberSchema.pick({
  id: true,
  fullName: true,
  role: true,
});
export type StaffIdentity = z.infer<typeof staffIdentitySchema>;

const enrolmentSchema = z.object({
  email: z.string(),
  /** The authenticator's key in base 32, for manual entry. */
  secret: z.string(),
  qrCodeDataUrl: z.string(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const staffAuthRoutes = {
  getEnrolment: defineRoute({
    method: 'POST',
    path: '/staff/auth/enrolment',
    summary: 'Read the authenticator key of an unused enrolment link',
    access: 'public',
    body: z.object({ token: secretSchema }),
    response: enrolmentSchema,
  }),
  requestCode: defineRoute({
    method: 'POST',
    path: '/staff/auth/otp/request',
    summary: 'E-mail a console sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: codeDeliverySchema,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/staff/auth/otp/verify',
    summary: 'Exchange the e-mailed code for an authenticator challenge',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: z.object({ challenge: z.string() }),
  }),
  verifyAuthenticator: defineRoute({
    method: 'POST',
    path: '/staff/auth/authenticator',
    summary:
      'Answer the challenge with an authenticator code, and set the session cookie',
    access: 'public',
    body: z.object({ challenge: secretSchema, code: codeSchema }),
    response: emptySchema,
  }),
  getIdentity: defineRoute({
    method: 'GET',
    path: '/staff/session',
    summary: 'Read the signed-in staff member',
    access: 'staff',
    response: staffIdentitySchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/staff/session',
    summary: 'End this console session',
    access: 'staff',
    response: emptySchema,
  }),
};
