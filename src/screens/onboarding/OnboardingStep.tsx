import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormHeading from '../../components/auth/FormHeading';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  step: number;
  title: string;
  message: string;
  error?: Error | null;
  footer?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

export default function OnboardingStep({
  step,
  title,
  message,
  error,
  children,
  ...screenProps
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const progressLabel = t('progress', { step, total: STEP_COUNT });

  return (
    <Screen title={progressLabel} {...screenProps}>
      <ProgressBar progress={step / STEP_COUNT} label={progressLabel} />
      <FormHeading title={title} message={message} />
      <ConnectionNotice error={error} />
      {children}
    </Screen>
  );
}
