import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewPin } from '../../hooks/auth/useNewPin';
import DigitEntry from './DigitEntry';
import FormStep, { type StepHeader } from './FormStep';

interface NewPinStepProps {
  header: StepHeader;
  /** A rejection is shown under the digits. */
  onChosen(pin: string): unknown;
}

/** A whole screen that takes a replacement PIN twice. */
export default function NewPinStep({
  header,
  onChosen,
}: NewPinStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'onboarding']);
  const { phase, mismatchMessage, submitPin, restartEntry } =
    useNewPin(onChosen);

  return (
    <FormStep
      header={{ ...header, onBack: restartEntry ?? header.onBack }}
      title={t(`newPin.${phase}`)}
      message={t(`onboarding:pin.${phase}.message`)}
    >
      <DigitEntry
        key={phase}
        variant="pin"
        initialErrorMessage={mismatchMessage}
        onSubmit={submitPin}
      />
    </FormStep>
  );
}
