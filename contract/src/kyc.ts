import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { locationReadingSchema } from './location';
import { kycStatusSchema } from './profile';
import { defineRoute } from './route';

export const MAX_IMAGE_PIXELS = 50_000_000;

export const IDENTITY_PHOTO_KINDS = ['passport', 'selfie'] as const;
export type IdentityPhotoKind = (typeof IDENTITY_PHOTO_KINDS)[number];

export const kycRejectReasonSchema = z.enum([
  'passport_unreadable',
  'passport_expired',
  'not_a_passport',
  'details_mismatch',
  'selfie_unclear',
  'face_mismatch',
  'not_verifiable',
]);
export type KycRejectReason = z.infer<typeof kycRejectReasonSchema>;

export const kycCheckSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** Both image paths answer only to staff. */
  passportImagePath: z.string(),
  selfiePath: z.string(),
  locationCountry: z.string(),
  status: kycStatusSchema.exclude(['none']),
  rejectReason: kycRejectReasonSchema.nullable(),
  createdAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
});
export type KycCheck = z.infer<typeof kycCheckSchema>;

export const kycRoutes = {
  submitCheck: defineRoute({
    method: 'POST',
    path: '/kyc',
    summary: 'Submit a passport photo, a selfie and a location for review',
    access: 'holder',
    files: IDENTITY_PHOTO_KINDS,
    body: locationReadingSchema,
    response: kycCheckSchema,
  }),
};
