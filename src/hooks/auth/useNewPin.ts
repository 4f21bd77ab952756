import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface NewPin {
  /** Use it as the `key` of the `DigitEntry`. */
  phase: 'choose' | 'repeat';
  mismatchMessage: string | undefined;
  submitPin(pin: string): Promise<void>;
  /** Defined while the PIN is being repeated. */
  restartEntry: (() => void) | undefined;
}

/** Calls `onChosen` once the same PIN has been entered twice. */
export function useNewPin(onChosen: (pin: string) => unknown): NewPin {
  const { t } = useTranslation('onboarding');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await onChosen(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return {
    phase: firstPin ? 'repeat' : 'choose',
    mismatchMessage: hasMismatch ? t('pin.mismatch') : undefined,
    submitPin,
    restartEntry: firstPin ? () => setFirstPin(null) : undefined,
  };
}
