import { Decimal } from '@orilla/contract/amount';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { payoutRoutes, type PayoutMethod } from '@orilla/contract/payouts';
import { useTranslation } from 'react-i18next';
import {
  useOutflowCheck,
  type OutflowCheck,
  type OutflowCheckOptions,
} from '../amountEntry/useOutflowCheck';
import type { QuotedConversion } from '../quote/useConversion';
import { useAmountFormat } from '../useAmountFormat';
import { useApiQuery } from '../useApiQuery';

export interface PayoutCheck extends OutflowCheck {
  method: PayoutMethod | undefined;
}

/** Adds the rail's availability and minimum to `useOutflowCheck`. */
export function usePayoutCheck(
  { currency, network }: Beneficiary,
  conversion: QuotedConversion,
  options?: OutflowCheckOptions,
): PayoutCheck {
  const { t } = useTranslation('send');
  const { formatAmount } = useAmountFormat();
  const outflowCheck = useOutflowCheck(conversion, options);
  const method = useApiQuery(
    payoutRoutes.listPayoutMethods,
    {},
  ).data?.items.find(
    item => item.currency === currency && item.network === network,
  );
  const check = { ...outflowCheck, method };

  if (!method || outflowCheck.restriction !== undefined) {
    return check;
  }
  if (!method.available) {
    return {
      ...check,
      isAllowed: false,
      restriction: t('railUnavailable', { currency }),
    };
  }
  if (
    outflowCheck.isAllowed &&
    conversion.toAmount !== null &&
    new Decimal(conversion.toAmount).lt(method.minimumAmount)
  ) {
    const amount = formatAmount(method.minimumAmount, currency);
    return {
      ...check,
      isAllowed: false,
      amountError: t('belowMinimum', { amount }),
    };
  }
  return check;
}
