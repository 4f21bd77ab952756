import { z } from 'zod';
import {
  codeDeliverySchema,
  codeSchema,
  contactProofSchema,
  emailSchema,
  pinSchema,
  secretSchema,
} from './auth';
import { emptySchema, localeSchema } from './common';
import { IDENTITY_PHOTO_KINDS } from './kyc';
import { phoneInputSchema } from './profile';
import { defineRoute } from './route';

export const RECOVERY_DELAY_HOURS = 48;

const recoveryRequestSchema = z.object({
  /** The address that the account has now. */
  accountEmail: emailSchema,
  email: emailSchema,
  emailProof: secretSchema,
  phone: phoneInputSchema,
  phoneProof: secretSchema,
  newPin: pinSchema,
  locale: localeSchema.default('en'),
});
export type RecoveryRequest = z.output<typeof recoveryRequestSchema>;

export const recoveryRoutes = {
  requestEmailCode: defineRoute({
    method: 'POST',
    path: '/recovery/email/request',
    summary: 'Mail a code to the address that a recovered account will have',
    access: 'public',
    body: recoveryRequestSchema.pick({ email: true, locale: true }),
    response: codeDeliverySchema,
  }),
  verifyEmailCode: defineRoute({
    method: 'POST',
    path: '/recovery/email/verify',
    summary: 'Exchange the mailed code for a proof',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: contactProofSchema,
  }),
  requestPhoneCode: defineRoute({
    method: 'POST',
    path: '/recovery/phone/request',
    summary: 'Text a code to the number that a recovered account will have',
    access: 'public',
    body: recoveryRequestSchema.pick({
      email: true,
      emailProof: true,
      phone: true,
      locale: true,
    }),
    response: codeDeliverySchema,
  }),
  verifyPhoneCode: defineRoute({
    method: 'POST',
    path: '/recovery/phone/verify',
    summary: 'Exchange the texted code for a proof',
    access: 'public',
    body: z.object({
      email: emailSchema,
      phone: phoneInputSchema,
      code: codeSchema,
    }),
    response: contactProofSchema,
  }),
  submitRecovery: defineRoute({
    method: 'POST',
    path: '/recovery',
    summary:
      'Request a recovery; the response does not tell whether the account exists',
    access: 'public',
    files: IDENTITY_PHOTO_KINDS,
    body: recoveryRequestSchema,
    response: emptySchema,
  }),
  cancelRecovery: defineRoute({
    method: 'POST',
    path: '/recovery/cancellation',
    summary: 'Cancel an approved recovery with the current PIN',
    access: 'holder',
    body: z.object({ pin: pinSchema }),
    response: emptySchema,
  }),
};
