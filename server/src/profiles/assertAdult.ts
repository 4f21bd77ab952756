import { ApiError } from '@orilla/contract/errors';
import { isAdult, MINIMUM_AGE } from '@orilla/contract/profile';

export function assertAdult(birthDate: string, now: Date): void {
  if (!isAdult(birthDate, now)) {
    throw new ApiError(
      'underage',
      `The holder must be at least ${MINIMUM_AGE} years old`,
    );
  }
}
