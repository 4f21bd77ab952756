import type { ReactElement, ReactNode } from 'react';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import ConnectionNotice from './ConnectionNotice';
import FormHeading from './FormHeading';

export interface StepHeader {
  title: string;
  /** From 0 to 1, in a flow of several steps. */
  progress?: number;
  onBack?(): void;
}

export interface FormStepProps {
  header: StepHeader;
  title: string;
  message: string;
  error?: Error | null;
  footer?: ReactNode;
  children: ReactNode;
}

export default function FormStep({
  header,
  title,
  message,
  error,
  footer,
  children,
}: FormStepProps): ReactElement {
  return (
    <Screen title={header.title} onBack={header.onBack} footer={footer}>
      {header.progress !== undefined && (
        <ProgressBar progress={header.progress} label={header.title} />
      )}
      <FormHeading title={title} message={message} />
      <ConnectionNotice error={error} />
      {children}
    </Screen>
  );
}
