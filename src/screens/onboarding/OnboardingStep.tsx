import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormStep, { type FormStepProps } from '../../components/auth/FormStep';

const STEP_COUNT = 3;

interface OnboardingStepProps extends Omit<FormStepProps, 'header'> {
  step: number;
  onBack?(): void;
}

export default function OnboardingStep({
  step,
  onBack,
  ...stepProps
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const title = t('progress', { step, total: STEP_COUNT });

  return (
    <FormStep
      header={{ title, progress: step / STEP_COUNT, onBack }}
      {...stepProps}
    />
  );
}
