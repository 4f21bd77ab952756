import { securityRoutes } from '@orilla/contract/security';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/showErrorToast';
import { useApiMutation } from '../useApiMutation';
import { useConfirmation } from '../useConfirmation';

interface LockCodeCreation {
  /** The code that was just created. It is kept nowhere else. */
  lockCode: string | undefined;
  isCreating: boolean;
  createLockCode(): Promise<void>;
}

export function useCreateLockCode(): LockCodeCreation {
  const { t } = useTranslation('security');
  const runConfirmed = useConfirmation();
  const { mutateAsync, data, isPending } = useApiMutation(
    securityRoutes.createLockCode,
    {
      invalidates: [securityRoutes.getLockCodeStatus.path],
    },
  );

  async function createLockCode(): Promise<void> {
    try {
      await runConfirmed(confirmation =>
        mutateAsync({ body: { confirmation } }),
      );
    } catch (error) {
      showErrorToast(error, t('lockCode.failed'));
    }
  }

  return { lockCode: data?.lockCode, isCreating: isPending, createLockCode };
}
