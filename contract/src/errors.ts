import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  code_invalid: 422,
  code_expired: 422,
  code_undeliverable: 424,
  sms_code_required: 403,
  onboarding_required: 403,
  pin_required: 403,
  pin_invalid: 422,
  pin_locked: 423,
  device_secret_invalid: 422,
  phone_invalid: 422,
  phone_country_unsupported: 422,
  phone_unverified: 422,
  underage: 422,
  profile_exists: 409,
  deletion_blocked: 409,
  email_taken: 409,
  proof_expired: 422,

  idempotency_key_reused: 409,
  idempotency_key_cancelled: 409,
  amount_precision: 422,
  amount_too_small: 422,
  amount_too_large: 422,
  insufficient_balance: 422,
  wallet_maintenance: 409,
  wallet_frozen: 409,
  account_in_debt: 409,
  account_locked: 423,
  unverified_limit_exceeded: 422,
  rail_unavailable: 409,

  rate_unavailable: 409,
  quote_expired: 409,
  quote_used: 409,
  currency_mismatch: 422,
  exchange_limit_exceeded: 422,
  withdrawal_count_exceeded: 422,
  own_address: 422,

  account_invalid: 422,
  beneficiary_limit_reached: 422,

  username_taken: 409,
  username_limit_reached: 422,
  recipient_not_found: 404,
  recipient_is_sender: 422,

  ticket_full: 422,

  home_country_unsupported: 403,
  customer_ref_invalid: 422,
  customer_not_found: 422,
  biller_unavailable: 409,
  biller_delisted: 409,
  invoice_amount_changed: 409,
  invoice_already_paid: 409,
  saved_bill_limit_reached: 422,

  plan_changed: 409,
  plan_cap_exceeded: 422,
  plan_nothing_due: 422,

  image_invalid: 422,
  image_too_large: 413,
  kyc_already_submitted: 409,
  kyc_required: 403,
  location_consent_required: 422,
  location_unknown: 422,
  location_outside_eu: 422,
  phone_outside_eu: 422,

  card_ineligible: 422,
  card_exists: 409,
  card_order_limit_reached: 422,
  card_blocked: 409,

  statement_too_long: 422,
  letter_unavailable: 409,
  alert_limit_reached: 422,
  alert_target_reached: 422,
  alert_target_too_far: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Thrown by the server to refuse a request, and by clients that receive the refusal. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorBody['details'];

  constructor(
    code: ErrorCode,
    message: string,
    details?: ErrorBody['details'],
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}
