import { pinResetRoutes } from '@orilla/contract/pinReset';
import { recoveryRoutes } from '@orilla/contract/recovery';
import { securityRoutes } from '@orilla/contract/security';
import { useTranslation } from 'react-i18next';
import { usePinPrompt } from '../../contexts/PinPromptContext';
import { showErrorToast } from '../../utils/showErrorToast';
import { showToast } from '../../utils/showToast';
import { useApiMutation } from '../useApiMutation';

const CANCELLATION_ROUTES = {
  pinReset: pinResetRoutes.cancelReset,
  recovery: recoveryRoutes.cancelRecovery,
};

export type PendingChangeKind = keyof typeof CANCELLATION_ROUTES;

export function useCancelPendingChange(
  kind: PendingChangeKind,
): () => Promise<void> {
  const { t } = useTranslation('security');
  const promptPin = usePinPrompt();
  const { mutateAsync } = useApiMutation(CANCELLATION_ROUTES[kind], {
    invalidates: [securityRoutes.getPendingChanges.path],
    onSuccess: () => showToast({ title: t(`pending.${kind}.cancelled`) }),
  });

  return async () => {
    try {
      await promptPin(
        pin => mutateAsync({ body: { pin } }),
        t('pending.pinPrompt'),
      );
    } catch (error) {
      showErrorToast(error, t('pending.notCancelled'));
    }
  };
}
