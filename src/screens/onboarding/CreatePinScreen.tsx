import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DigitEntry from '../../components/auth/DigitEntry';
import SignInCompletion from '../../components/auth/SignInCompletion';
import { useNewPin } from '../../hooks/auth/useNewPin';
import { useCreateProfile } from '../../hooks/onboarding/useCreateProfile';
import type { ScreenProps } from '../../navigation/types';
import OnboardingStep from './OnboardingStep';

export default function CreatePinScreen({
  route,
}: ScreenProps<'CreatePin'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { acceptedPin, createProfile } = useCreateProfile(route.params.details);
  const { phase, mismatchMessage, submitPin, restartEntry } =
    useNewPin(createProfile);

  return (
    <OnboardingStep
      step={3}
      title={t(`pin.${phase}.title`)}
      message={t(`pin.${phase}.message`)}
      onBack={restartEntry}
    >
      <DigitEntry
        key={phase}
        variant="pin"
        initialErrorMessage={mismatchMessage}
        onSubmit={submitPin}
      />
      <SignInCompletion acceptedPin={acceptedPin} />
    </OnboardingStep>
  );
}
