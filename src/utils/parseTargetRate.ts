import { Decimal } from '@orilla/contract/amount';
import {
  listCandidates,
  parseDecimalInput,
} from '@orilla/contract/amountInput';
import {
  findTargetError,
  TARGET_RATE_PLACES,
} from '@orilla/contract/rateAlerts';

/** `1.650` is either 1.65 or 1650: the reading near `currentRate` wins. Null if it is no number. */
export function parseTargetRate(
  text: string,
  currentRate: string,
): string | null {
  const candidates = listCandidates(
    parseDecimalInput(text, TARGET_RATE_PLACES),
  );
  const target =
    candidates.find(
      candidate =>
        findTargetError(candidate, currentRate) !== 'alert_target_too_far',
    ) ?? candidates[0];
  return target === undefined ? null : new Decimal(target).toFixed();
}
