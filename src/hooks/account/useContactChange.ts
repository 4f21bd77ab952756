import { contactRoutes } from '@orilla/contract/contacts';
import { profileRoutes } from '@orilla/contract/profile';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { usePinPrompt } from '../../contexts/PinPromptContext';
import { getQueryKey } from '../../services/query/queryKeys';
import { showToast } from '../../utils/showToast';
import { useCodeDelivery, type CodeDelivery } from '../auth/useCodeDelivery';
import { useProfile } from '../useProfile';

interface ContactChange {
  /** Asks for the PIN before each code is sent. */
  delivery: CodeDelivery<string>;
  verifyCode(code: string, recipient: string): Promise<void>;
}

export function useContactChange(field: 'email' | 'phone'): ContactChange {
  const { t } = useTranslation(['account', 'auth']);
  const api = useApi();
  const queryClient = useQueryClient();
  const promptPin = usePinPrompt();
  const currentContact = useProfile().data?.[field];

  const delivery = useCodeDelivery(async (recipient: string) => {
    if (recipient === currentContact) {
      showToast({ tone: 'info', title: t(`change.${field}.same`) });
      return null;
    }
    return promptPin(
      pin =>
        field === 'email'
          ? api.request(contactRoutes.requestEmailChange, {
              body: { email: recipient, pin },
            })
          : api.request(contactRoutes.requestPhoneChange, {
              body: { phone: recipient, pin },
            }),
      t('auth:confirmIdentity'),
    );
  });

  async function verifyCode(code: string, recipient: string): Promise<void> {
    const profile = await (field === 'email'
      ? api.request(contactRoutes.confirmEmailChange, {
          body: { email: recipient, code },
        })
      : api.request(contactRoutes.confirmPhoneChange, {
          body: { phone: recipient, code },
        }));
    queryClient.setQueryData(
      getQueryKey(profileRoutes.getProfile, {}),
      profile,
    );
    showToast({ title: t(`change.${field}.done`) });
  }

  return { delivery, verifyCode };
}
