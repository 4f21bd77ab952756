import { z } from 'zod';
import { createLineSchema, emptySchema, localeSchema } from './common';
import { defineRoute } from './route';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCK_MINUTES = 15;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const codeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);
export const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);
export const secretSchema = z.string().regex(/^[\w.-]{1,256}$/);

export const confirmationSchema = z.union([
  z.object({ pin: pinSchema }),
  z.object({ deviceSecret: secretSchema }),
]);
export type Confirmation = z.infer<typeof confirmationSchema>;

/** What a session must still do before it may call `holder` routes. */
const sessionStageSchema = z.enum(['onboarding', 'pin_required', 'active']);
export type SessionStage = z.infer<typeof sessionStageSchema>;

export const sessionTokensSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  stage: sessionStageSchema,
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const codeDeliverySchema = z.object({ resendAfterSeconds: z.int() });
export type CodeDelivery = z.infer<typeof codeDeliverySchema>;

export const codeChannelSchema = z.enum(['mail', 'sms']);
export type CodeChannel = z.infer<typeof codeChannelSchema>;

/** Shows in a later request that a code was verified. */
export const contactProofSchema = z.object({ proof: z.string() });
export type ContactProof = z.infer<typeof contactProofSchema>;

export const authRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, locale: localeSchema.default('en') }),
    response: codeDeliverySchema,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for session tokens',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      deviceName: createLineSchema(100).optional(),
    }),
    response: sessionTokensSchema,
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the session tokens',
    access: 'public',
    body: z.object({ refreshToken: secretSchema }),
    response: sessionTokensSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'session',
    response: emptySchema,
  }),
  confirmSession: defineRoute({
    method: 'POST',
    path: '/auth/confirmation',
    summary: 'Prove the PIN or the device secret in this session',
    access: 'session',
    body: z.object({ confirmation: confirmationSchema }),
    response: z.object({ stage: sessionStageSchema }),
  }),
  requestSmsCode: defineRoute({
    method: 'POST',
    path: '/auth/sms/request',
    summary: "Text a code to the holder's phone, after `sms_code_required`",
    access: 'session',
    response: codeDeliverySchema,
  }),
  verifySmsCode: defineRoute({
    method: 'POST',
    path: '/auth/sms/verify',
    summary: 'Allow further PIN attempts in this session',
    access: 'session',
    body: z.object({ code: codeSchema }),
    response: emptySchema,
  }),
  createDeviceSecret: defineRoute({
    method: 'POST',
    path: '/auth/device-secret',
    summary: 'Issue the secret that biometrics release on this device',
    access: 'holder',
    body: z.object({ pin: pinSchema }),
    response: z.object({ deviceSecret: z.string() }),
  }),
  revokeDeviceSecret: defineRoute({
    method: 'DELETE',
    path: '/auth/device-secret',
    summary: "Revoke this device's secret",
    access: 'holder',
    response: emptySchema,
  }),
};
