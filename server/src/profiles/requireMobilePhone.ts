import { ApiError } from '@orilla/contract/errors';
import { normalizePhone } from '@orilla/contract/phone';

/** Returns the E.164 form of `text`, or throws `phone_invalid`. */
export function requireMobilePhone(text: string): string {
  const phone = normalizePhone(text);
  if (!phone) {
    throw new ApiError(
      'phone_invalid',
      '"phone" is not a mobile number with a country code',
    );
  }
  return phone;
}
