import type { Beneficiary, PayeeCheck } from '@orilla/contract/beneficiaries';
import { secondsInHour } from 'date-fns/constants';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';

// The check discloses names, so the limit prevents its use as a directory.
export const PAYEE_CHECKS_PER_HOUR = 120;

/** Asks the rail who holds the account. The result is `unavailable` if the rail cannot tell. */
export async function checkPayee(
  context: ServerContext,
  { id, profileId, kind, accountRef, name, taxId, bankName }: Beneficiary,
): Promise<PayeeCheck> {
  const rail = context.rails.payeeNames;
  const unavailable: PayeeCheck = {
    result: 'unavailable',
    holderName: null,
    bankName,
  };
  if (!rail || kind === 'crypto') {
    return unavailable;
  }

  await consumeRateLimit(context, {
    name: 'payee checks per holder',
    subject: profileId,
    maxCount: PAYEE_CHECKS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  try {
    const check = await rail.checkPayeeName({ kind, accountRef, name, taxId });
    return { ...check, bankName: check.bankName ?? bankName };
  } catch (error) {
    context.logger.warn(
      { err: error, beneficiaryId: id },
      'Payee check failed',
    );
    return unavailable;
  }
}
