import { recoveryRoutes } from '@orilla/contract/recovery';
import { useApi } from '../../contexts/ApiContext';
import type { RecoveryDraft } from '../../types/RecoveryDraft';
import { useCodeDelivery, type CodeDelivery } from '../auth/useCodeDelivery';
import { useLanguage } from '../useLanguage';

interface RecoveryCodes {
  emailDelivery: CodeDelivery<string>;
  phoneDelivery: CodeDelivery<string>;
  verifyEmailCode(code: string, email: string): Promise<Partial<RecoveryDraft>>;
  verifyPhoneCode(code: string, phone: string): Promise<Partial<RecoveryDraft>>;
}

export function useRecoveryCodes(draft: RecoveryDraft): RecoveryCodes {
  const api = useApi();
  const locale = useLanguage();
  const emailDelivery = useCodeDelivery((email: string) =>
    api.request(recoveryRoutes.requestEmailCode, { body: { email, locale } }),
  );
  const phoneDelivery = useCodeDelivery((phone: string) =>
    api.request(recoveryRoutes.requestPhoneCode, {
      body: { email: draft.email, emailProof: draft.emailProof, phone, locale },
    }),
  );

  return {
    emailDelivery,
    phoneDelivery,

    async verifyEmailCode(code, email) {
      const { proof } = await api.request(recoveryRoutes.verifyEmailCode, {
        body: { email, code },
      });
      return { email, emailProof: proof };
    },

    async verifyPhoneCode(code, phone) {
      const { proof } = await api.request(recoveryRoutes.verifyPhoneCode, {
        body: { email: draft.email, phone, code },
      });
      return { phone, phoneProof: proof };
    },
  };
}
