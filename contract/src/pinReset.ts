import { z } from 'zod';
import {
  codeChannelSchema,
  codeDeliverySchema,
  codeSchema,
  contactProofSchema,
  pinSchema,
  secretSchema,
} from './auth';
import { emptySchema, timestampSchema } from './common';
import { defineRoute } from './route';

export const PIN_RESET_DELAY_HOURS = 24;

export const pinResetRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/pin-reset/code/request',
    summary: "Send a code to the holder's e-mail address or phone",
    access: 'session',
    body: z.object({ channel: codeChannelSchema }),
    response: codeDeliverySchema,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/pin-reset/code/verify',
    summary: 'Exchange a code for a proof',
    access: 'session',
    body: z.object({ channel: codeChannelSchema, code: codeSchema }),
    response: contactProofSchema,
  }),
  requestReset: defineRoute({
    method: 'POST',
    path: '/pin-reset',
    summary: `Replace a forgotten PIN after ${PIN_RESET_DELAY_HOURS} hours`,
    access: 'session',
    body: z.object({
      emailProof: secretSchema,
      phoneProof: secretSchema,
      newPin: pinSchema,
    }),
    response: z.object({ effectiveAt: timestampSchema }),
  }),
  cancelReset: defineRoute({
    method: 'POST',
    path: '/pin-reset/cancellation',
    summary: 'Cancel a waiting PIN reset with the current PIN',
    access: 'holder',
    body: z.object({ pin: pinSchema }),
    response: emptySchema,
  }),
};
