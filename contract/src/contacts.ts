import { z } from 'zod';
import { codeDeliverySchema, codeSchema, emailSchema, pinSchema } from './auth';
import { phoneInputSchema, profileSchema } from './profile';
import { defineRoute } from './route';

export const contactRoutes = {
  requestPhoneChange: defineRoute({
    method: 'POST',
    path: '/profile/phone/request',
    summary: 'Text a code to a new phone number',
    access: 'holder',
    body: z.object({ phone: phoneInputSchema, pin: pinSchema }),
    response: codeDeliverySchema,
  }),
  confirmPhoneChange: defineRoute({
    method: 'POST',
    path: '/profile/phone/verify',
    summary: 'Replace the phone number',
    access: 'holder',
    body: z.object({ phone: phoneInputSchema, code: codeSchema }),
    response: profileSchema,
  }),
  requestEmailChange: defineRoute({
    method: 'POST',
    path: '/profile/email/request',
    summary: 'Mail a code to a new e-mail address',
    access: 'holder',
    body: z.object({ email: emailSchema, pin: pinSchema }),
    response: codeDeliverySchema,
  }),
  confirmEmailChange: defineRoute({
    method: 'POST',
    path: '/profile/email/verify',
    summary: 'Replace the e-mail address',
    access: 'holder',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: profileSchema,
  }),
};
