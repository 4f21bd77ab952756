import type { KycRejectReason } from '@orilla/contract/kyc';

export const REJECT_REASON_LABELS: Record<KycRejectReason, string> = {
  passport_unreadable: 'Passport unreadable',
  passport_expired: 'Passport expired',
  not_a_passport: 'Not a passport',
  details_mismatch: 'Name or birth date differs',
  selfie_unclear: 'Selfie unclear',
  face_mismatch: 'Faces don’t match',
  not_verifiable: 'Altered or not verifiable',
};
