import { findBoundsError, type AmountBounds } from '@orilla/contract/billers';
import { ApiError } from '@orilla/contract/errors';

export function assertWithinBounds(amount: string, bounds: AmountBounds): void {
  const { minimumAmount, maximumAmount } = bounds;
  const code = findBoundsError(amount, bounds);
  if (code) {
    throw new ApiError(
      code,
      `"amount" must be between ${minimumAmount} and ${maximumAmount}`,
      { minimumAmount, maximumAmount },
    );
  }
}
