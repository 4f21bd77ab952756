import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DigitEntry from '../../components/auth/DigitEntry';
import SignInCompletion from '../../components/auth/SignInCompletion';
import { useCreateProfile } from '../../hooks/onboarding/useCreateProfile';
import type { ScreenProps } from '../../navigation/types';
import OnboardingStep from './OnboardingStep';

export default function CreatePinScreen({
  route,
}: ScreenProps<'CreatePin'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { acceptedPin, createProfile } = useCreateProfile(route.params.details);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const phase = firstPin ? 'repeat' : 'choose';

  async function submitPin(pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await createProfile(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return (
    <OnboardingStep
      step={3}
      title={t(`pin.${phase}.title`)}
      message={t(`pin.${phase}.message`)}
      onBack={firstPin ? () => setFirstPin(null) : undefined}
    >
      <DigitEntry
        key={phase}
        variant="pin"
        initialErrorMessage={hasMismatch ? t('pin.mismatch') : undefined}
        onSubmit={submitPin}
      />
      <SignInCompletion acceptedPin={acceptedPin} />
    </OnboardingStep>
  );
}
