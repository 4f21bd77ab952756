import { profileRoutes } from '@orilla/contract/profile';
import type { RouteInput } from '@orilla/contract/route';
import { walletRoutes } from '@orilla/contract/wallets';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getQueryKey } from '../../services/query/queryKeys';
import { showErrorToast } from '../../utils/showErrorToast';
import { useApiMutation } from '../useApiMutation';

interface ProfileUpdate {
  updateProfile(
    changes: RouteInput<typeof profileRoutes.updateProfile>['body'],
  ): void;
  isSaving: boolean;
}

export function useUpdateProfile(): ProfileUpdate {
  const { t } = useTranslation('account');
  const queryClient = useQueryClient();
  const { mutate, isPending } = useApiMutation(profileRoutes.updateProfile, {
    invalidates: [walletRoutes.listWallets.path],
    onSuccess: profile =>
      queryClient.setQueryData(
        getQueryKey(profileRoutes.getProfile, {}),
        profile,
      ),
    onError: error => showErrorToast(error, t('unchanged')),
  });

  return { updateProfile: body => mutate({ body }), isSaving: isPending };
}
