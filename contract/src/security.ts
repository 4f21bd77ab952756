import { z } from 'zod';
import { confirmationSchema, pinSchema } from './auth';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineRoute } from './route';

const deviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  isCurrent: z.boolean(),
  isPinProved: z.boolean(),
  lastUsedAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

const securityEventTypeSchema = z.enum([
  'sign_in_started',
  'sign_in_completed',
  'signed_out',
  'device_removed',
  'refresh_token_reused',
  'biometrics_enabled',
  'biometrics_disabled',
  'pin_locked',
  'pin_changed',
  'phone_changed',
  'email_changed',
  'pin_reset_requested',
  'pin_reset_cancelled',
  'pin_reset_completed',
  'lock_code_created',
  'account_locked',
  'recovery_approved',
  'recovery_cancelled',
  'recovery_completed',
  'data_exported',
  'deletion_scheduled',
  'deletion_withdrawn',
]);
export type SecurityEventType = z.infer<typeof securityEventTypeSchema>;

const securityEventSchema = z.object({
  id: idSchema,
  type: securityEventTypeSchema,
  deviceName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type SecurityEvent = z.infer<typeof securityEventSchema>;

/** When each delayed change takes effect, or null if none is waiting. */
const pendingChangesSchema = z.object({
  pinResetAt: timestampSchema.nullable(),
  recoveryAt: timestampSchema.nullable(),
});
export type PendingChanges = z.infer<typeof pendingChangesSchema>;

export const securityRoutes = {
  listDevices: defineRoute({
    method: 'GET',
    path: '/security/devices',
    summary: 'List the signed-in devices, newest first',
    access: 'holder',
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
  }),
  signOutDevice: defineRoute({
    method: 'DELETE',
    path: '/security/devices/:id',
    summary: 'End the session of one device',
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
  signOutOtherDevices: defineRoute({
    method: 'DELETE',
    path: '/security/devices',
    summary: 'End every session except this one',
    access: 'holder',
    response: emptySchema,
  }),
  listEvents: defineRoute({
    method: 'GET',
    path: '/security/events',
    summary: 'Read the security log, newest first',
    access: 'holder',
    query: pageQuerySchema,
    response: createPageSchema(securityEventSchema),
  }),
  changePin: defineRoute({
    method: 'PUT',
    path: '/security/pin',
    summary: 'Replace the PIN and end every other session',
    access: 'holder',
    body: z.object({ pin: pinSchema, newPin: pinSchema }),
    response: emptySchema,
  }),
  getLockCodeStatus: defineRoute({
    method: 'GET',
    path: '/security/lock-code',
    summary: 'Read when the lock code was created, and where it is entered',
    access: 'holder',
    response: z.object({
      createdAt: timestampSchema.nullable(),
      lockPageUrl: z.string(),
    }),
  }),
  createLockCode: defineRoute({
    method: 'POST',
    path: '/security/lock-code',
    summary: 'Replace the lock code; it is returned only this once',
    access: 'holder',
    body: z.object({ confirmation: confirmationSchema }),
    response: z.object({ lockCode: z.string() }),
  }),
  getPendingChanges: defineRoute({
    method: 'GET',
    path: '/security/pending-changes',
    summary: 'Read when a PIN reset or a recovery takes effect',
    access: 'session',
    response: pendingChangesSchema,
  }),
};
