import type { Confirmation } from '@orilla/contract/auth';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinPrompt } from '../contexts/PinPromptContext';
import { hasErrorCode } from '../services/hasErrorCode';
import { useBiometrics } from './auth/useBiometrics';

type ConfirmedAction<Result> = (confirmation: Confirmation) => Promise<Result>;

interface ConfirmationOptions {
  /** What is being confirmed; shown in the biometric prompt and the PIN sheet. */
  title?: string;
}

/**
 * Runs `action` with the device secret if biometrics release it, or else with
 * each PIN entered until one is accepted. Resolves to null if the holder
 * dismisses the PIN sheet or a confirmation is already in progress.
 */
export type Confirm = <Result>(
  action: ConfirmedAction<Result>,
  options?: ConfirmationOptions,
) => Promise<Result | null>;

export function useConfirmation(): Confirm {
  const { t } = useTranslation('auth');
  const promptPin = usePinPrompt();
  const { readDeviceSecret, removeDeviceSecret } = useBiometrics();
  const isInProgress = useRef(false);

  async function runAction<Result>(
    action: ConfirmedAction<Result>,
    title: string,
  ): Promise<Result | null> {
    const deviceSecret = await readDeviceSecret(title);
    if (deviceSecret) {
      try {
        return await action({ deviceSecret });
      } catch (error) {
        if (!hasErrorCode(error, 'device_secret_invalid')) {
          throw error;
        }
        await removeDeviceSecret();
      }
    }
    return promptPin(pin => action({ pin }), title);
  }

  return async (action, { title = t('confirmIdentity') } = {}) => {
    if (isInProgress.current) {
      return null;
    }
    isInProgress.current = true;
    try {
      return await runAction(action, title);
    } finally {
      isInProgress.current = false;
    }
  };
}
