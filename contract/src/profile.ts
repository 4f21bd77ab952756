import { z } from 'zod';
import { codeDeliverySchema, codeSchema, pinSchema } from './auth';
import {
  createLineSchema,
  emptySchema,
  idSchema,
  localeSchema,
  timestampSchema,
} from './common';
import { countrySchema } from './countries';
import { currencySchema } from './currency';
import { defineRoute } from './route';

export const kycStatusSchema = z.enum([
  'none',
  'pending',
  'approved',
  'rejected',
]);
export type KycStatus = z.infer<typeof kycStatusSchema>;

export const profileSchema = z.object({
  id: idSchema,
  authUserId: z.string(),
  email: z.string(),
  fullName: z.string(),
  birthDate: z.iso.date(),
  residenceCountry: z.string(),
  homeCountry: z.string(),
  phone: z.string(),
  phoneVerified: z.boolean(),
  kycStatus: kycStatusSchema,
  kycRejectReason: z.string().nullable(),
  displayCurrency: currencySchema,
  locale: localeSchema,
  locationConsent: z.boolean(),
  deletionRequestedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const MINIMUM_AGE = 18;
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Compares calendar dates in UTC. A 29 February birthday falls on 1 March in other years. */
export function isAdult(birthDate: string, now: Date): boolean {
  const monthAndDay = now.toISOString().slice(5, 10);
  return birthDate <= `${now.getUTCFullYear() - MINIMUM_AGE}-${monthAndDay}`;
}

export const phoneInputSchema = createLineSchema(40);

export const personalDetailsSchema = z.object({
  fullName: createLineSchema(140),
  birthDate: z.iso
    .date()
    .refine(
      date => date >= EARLIEST_BIRTH_DATE,
      `Must be ${EARLIEST_BIRTH_DATE} or later`,
    ),
  residenceCountry: countrySchema,
  homeCountry: countrySchema,
});
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export const profileRoutes = {
  requestPhoneCode: defineRoute({
    method: 'POST',
    path: '/onboarding/phone/request',
    summary: "Text a code to a new holder's phone",
    access: 'session',
    body: z.object({
      phone: phoneInputSchema,
      locale: localeSchema.default('en'),
    }),
    response: codeDeliverySchema,
  }),
  verifyPhoneCode: defineRoute({
    method: 'POST',
    path: '/onboarding/phone/verify',
    summary: 'Record the phone as verified in this session',
    access: 'session',
    body: z.object({ phone: phoneInputSchema, code: codeSchema }),
    response: emptySchema,
  }),
  createProfile: defineRoute({
    method: 'POST',
    path: '/profile',
    summary: 'Finish onboarding: create the profile, its PIN and five wallets',
    access: 'session',
    body: personalDetailsSchema.extend({
      pin: pinSchema,
      locale: localeSchema.default('en'),
    }),
    response: profileSchema,
  }),
  getProfile: defineRoute({
    method: 'GET',
    path: '/profile',
    summary: "Read the holder's profile",
    access: 'holder',
    response: profileSchema,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/profile',
    summary: "Change the holder's preferences",
    access: 'holder',
    body: z
      .object({
        displayCurrency: currencySchema,
        locale: localeSchema,
        locationConsent: z.boolean(),
      })
      .partial(),
    response: profileSchema,
  }),
};
