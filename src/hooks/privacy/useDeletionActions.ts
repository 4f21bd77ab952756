import { deletionRoutes } from '@orilla/contract/deletion';
import { profileRoutes } from '@orilla/contract/profile';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useSession } from '../../contexts/SessionContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import { invalidatePaths } from '../../services/query/queryKeys';
import { showToast } from '../../utils/showToast';
import { useConfirmation } from '../useConfirmation';

type DeletionAction = 'request' | 'confirm' | 'withdraw';

interface DeletionActions {
  pendingAction: DeletionAction | null;
  /** Leaves out `deletion_blocked`, which the list of blockers explains. */
  error: Error | null;
  runAction(action: DeletionAction, options?: { onSuccess(): void }): void;
}

export function useDeletionActions(): DeletionActions {
  const { t } = useTranslation('privacy');
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const runConfirmed = useConfirmation();
  const endSession = useSession(state => state.endSession);

  async function requestDeletion(): Promise<void> {
    await api.request(deletionRoutes.requestDeletion, { body: {} });
  }

  async function confirmDeletion(): Promise<void> {
    const deletion = await runConfirmed(
      confirmation =>
        api.request(deletionRoutes.requestDeletion, { body: { confirmation } }),
      { title: t('deletion.prompt') },
    );
    if (deletion) {
      // Ending the session remounts the toast host, so the toast comes second.
      await endSession();
      showToast({
        title: t('deletion.closed.title'),
        message: t('deletion.closed.message', { count: deletion.graceDays }),
      });
    }
  }

  async function withdrawDeletion(): Promise<void> {
    await api.request(deletionRoutes.withdrawDeletion, {});
    showToast({ title: t('deletion.withdrawn') });
    navigation.goBack();
  }

  const actions = {
    request: requestDeletion,
    confirm: confirmDeletion,
    withdraw: withdrawDeletion,
  };
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (action: DeletionAction) => actions[action](),
    // A refused request is recorded too.
    onSettled: () =>
      invalidatePaths(queryClient, [profileRoutes.getProfile.path]),
  });

  return {
    pendingAction: isPending ? variables : null,
    error: hasErrorCode(error, 'deletion_blocked') ? null : error,
    runAction: mutate,
  };
}
