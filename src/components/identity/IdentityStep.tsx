import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import Text from '../Text';

export interface StepPosition {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onBack(): void;
}

interface IdentityStepProps {
  position: StepPosition;
  title: string;
  instruction: string;
  footer: ReactNode;
  children: ReactNode;
}

export default function IdentityStep({
  position: { stepNumber, stepCount, onBack },
  title,
  instruction,
  footer,
  children,
}: IdentityStepProps): ReactElement {
  const { t } = useTranslation('identity');

  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <ProgressBar
        progress={stepNumber / stepCount}
        label={t('stepProgress', { stepNumber, stepCount })}
      />
      <Text role="heading" variant="subheading">
        {instruction}
      </Text>
      {children}
    </Screen>
  );
}
