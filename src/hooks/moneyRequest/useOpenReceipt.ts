import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RootNavigation } from '../../navigation/types';
import { removePendingKey } from '../../services/pendingRequestStorage';
import { invalidatePaths } from '../../services/query/queryKeys';

/** The screen that shows the result of a request, given its transaction. */
export type ReceiptRouteName = 'Receipt' | 'PlanRun';

type OpenReceipt = (request: {
  idempotencyKey: string;
  transactionId: string | null;
}) => Promise<void>;

/** Replaces a finished form with its receipt, so that Back cannot return to the form. */
export function useOpenReceipt(
  routeName: ReceiptRouteName = 'Receipt',
): OpenReceipt {
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();

  return useCallback(
    async ({ idempotencyKey, transactionId }) => {
      invalidatePaths(queryClient, ['/wallets', '/transactions']);
      navigation.popToTop();
      if (transactionId !== null) {
        navigation.navigate(routeName, { transactionId });
      }
      await removePendingKey(idempotencyKey);
    },
    [navigation, queryClient, routeName],
  );
}
