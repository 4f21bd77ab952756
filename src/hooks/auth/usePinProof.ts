import { authRoutes } from '@orilla/contract/auth';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import { useCodeDelivery, type CodeDelivery } from './useCodeDelivery';

interface PinProof {
  /** Set once the server has accepted it. */
  acceptedPin: string | null;
  submitPin(pin: string): Promise<void>;
  /** The lock code was used, so only a recovery gives access. */
  isAccountLocked: boolean;
  /** After repeated lockouts, the server requires an SMS code before the PIN. */
  smsDelivery: CodeDelivery<void>;
  smsVerificationCount: number;
  verifySmsCode(code: string): Promise<void>;
}

export function usePinProof(): PinProof {
  const api = useApi();
  const [acceptedPin, setAcceptedPin] = useState<string | null>(null);
  const [isAccountLocked, setIsAccountLocked] = useState(false);
  const [smsVerificationCount, setSmsVerificationCount] = useState(0);
  const smsDelivery = useCodeDelivery(() =>
    api.request(authRoutes.requestSmsCode, {}),
  );

  async function submitPin(pin: string): Promise<void> {
    try {
      await api.request(authRoutes.confirmSession, {
        body: { confirmation: { pin } },
      });
      setAcceptedPin(pin);
    } catch (error) {
      setIsAccountLocked(hasErrorCode(error, 'account_locked'));
      if (hasErrorCode(error, 'sms_code_required')) {
        smsDelivery.sendCode();
      }
      throw error;
    }
  }

  async function verifySmsCode(code: string): Promise<void> {
    await api.request(authRoutes.verifySmsCode, { body: { code } });
    setSmsVerificationCount(count => count + 1);
  }

  return {
    acceptedPin,
    submitPin,
    isAccountLocked,
    smsDelivery,
    smsVerificationCount,
    verifySmsCode,
  };
}
