import { profileRoutes } from '@orilla/contract/profile';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { useCodeDelivery, type CodeDelivery } from '../auth/useCodeDelivery';
import { useLanguage } from '../useLanguage';

interface PhoneVerification {
  delivery: CodeDelivery<string>;
  submitPhone(phone: string): void;
  verifyCode(code: string, phone: string): Promise<void>;
}

export function usePhoneVerification(
  onVerified: () => void,
): PhoneVerification {
  const api = useApi();
  const locale = useLanguage();
  const [verifiedPhone, setVerifiedPhone] = useState<string | null>(null);
  const delivery = useCodeDelivery((phone: string) =>
    api.request(profileRoutes.requestPhoneCode, { body: { phone, locale } }),
  );

  function submitPhone(phone: string): void {
    if (phone === verifiedPhone) {
      onVerified();
    } else {
      delivery.sendCode(phone);
    }
  }

  async function verifyCode(code: string, phone: string): Promise<void> {
    await api.request(profileRoutes.verifyPhoneCode, { body: { phone, code } });
    setVerifiedPhone(phone);
    onVerified();
  }

  return { delivery, submitPhone, verifyCode };
}
