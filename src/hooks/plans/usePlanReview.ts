import { exceedsLimit } from '@orilla/contract/planRules';
import { planRoutes } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { PlanParams } from '../../navigation/flows/plans';
import { hasErrorCode } from '../../services/hasErrorCode';
import { invalidatePaths } from '../../services/query/queryKeys';
import { showToast } from '../../utils/showToast';
import { useOutflowCheck } from '../amountEntry/useOutflowCheck';
import { useMoneyRequest } from '../moneyRequest/useMoneyRequest';
import {
  usePaymentReview,
  type PaymentReview,
} from '../moneyRequest/usePaymentReview';
import { useConversion } from '../quote/useConversion';
import { PLAN_PREVIEW_KEY } from './usePlanPreview';

interface PlanReview extends PaymentReview {
  confirmRun(): void;
}

export function usePlanReview({
  plan,
  preview,
}: PlanParams['PlanReview']): PlanReview {
  const { t } = useTranslation(['plans', 'errors']);
  const { currency, fundingCurrency, costCap } = plan;
  const { version, totalAmount } = preview;
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const moneyRequest = useMoneyRequest('PlanRun');
  const conversion = useConversion(
    {
      from: fundingCurrency,
      to: currency,
      exactSide: 'to',
      amount: totalAmount,
    },
    moneyRequest,
  );
  const { fromAmount: cost, liveQuote } = conversion;
  const outflowCheck = useOutflowCheck(conversion, moneyRequest);
  const check =
    cost !== null && exceedsLimit(cost, costCap)
      ? {
          ...outflowCheck,
          isAllowed: false,
          amountError: t('errors:codes.plan_cap_exceeded'),
        }
      : outflowCheck;
  const review = usePaymentReview(moneyRequest, conversion, check);

  const { error } = moneyRequest;
  useEffect(() => {
    if (hasErrorCode(error, 'plan_changed', 'invoice_already_paid')) {
      invalidatePaths(queryClient, [
        planRoutes.listPlans.path,
        PLAN_PREVIEW_KEY,
      ]);
      showToast({
        tone: 'warning',
        title: t('review.changed'),
        message: getErrorMessage(error),
      });
      navigation.goBack();
    }
  }, [error, navigation, queryClient, t]);

  function confirmRun(): void {
    moneyRequest.submitRequest({
      confirmationTitle: t('review.confirmationTitle'),
      async sendConfirmed(idempotencyKey, confirmation) {
        const firstTransaction = await api.request(planRoutes.createRun, {
          params: { currency },
          body: {
            version,
            totalAmount,
            quoteId: liveQuote.quote?.id,
            confirmation,
          },
          idempotencyKey,
        });
        return firstTransaction.id;
      },
    });
  }

  return { ...review, confirmRun };
}
