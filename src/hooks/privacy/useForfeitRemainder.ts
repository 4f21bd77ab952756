import { deletionRoutes, type BalanceBlocker } from '@orilla/contract/deletion';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { showErrorToast } from '../../utils/showErrorToast';
import { useAmountFormat } from '../useAmountFormat';
import { useApiMutation } from '../useApiMutation';
import { useConfirmation } from '../useConfirmation';

/** The request names the whole balance, so a repeat under a new key finds nothing to give up. */
export function useForfeitRemainder({
  currency,
  amount,
}: BalanceBlocker): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation('privacy');
  const { formatAmount } = useAmountFormat();
  const runConfirmed = useConfirmation();
  const { mutateAsync } = useApiMutation(deletionRoutes.forfeitRemainder, {
    invalidates: [deletionRoutes.getDeletion.path, '/wallets', '/transactions'],
  });
  const title = t('remainder.confirm', {
    amount: formatAmount(amount, currency, { precision: 'trimmed' }),
  });

  return useMutation({
    mutationFn: () =>
      runConfirmed(
        confirmation =>
          mutateAsync({
            body: { currency, amount, confirmation },
            idempotencyKey: createUuid(),
          }),
        { title },
      ),
    onError: error => showErrorToast(error),
  });
}
