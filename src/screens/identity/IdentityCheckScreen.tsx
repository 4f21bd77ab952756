import { useState, type ReactElement } from 'react';
import DiscardGuard from '../../components/DiscardGuard';
import PhotoStep from '../../components/identity/PhotoStep';
import type { CheckedLocation } from '../../hooks/identity/useLocationCheck';
import { useTemporaryPhoto } from '../../hooks/identity/useTemporaryPhoto';
import type { ScreenProps } from '../../navigation/types';
import LocationStep from './LocationStep';
import ReviewStep from './ReviewStep';

const STEPS = ['passport', 'selfie', 'location', 'review'] as const;

/** All steps share one route, so leaving it deletes the photos from the phone. */
export default function IdentityCheckScreen({
  navigation,
}: ScreenProps<'IdentityCheck'>): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [passport, setPassport] = useTemporaryPhoto();
  const [selfie, setSelfie] = useTemporaryPhoto();
  const [location, setLocation] = useState<CheckedLocation>();

  const step = STEPS[stepIndex];
  const position = {
    stepNumber: stepIndex + 1,
    stepCount: STEPS.length,
    onBack:
      stepIndex === 0 ? navigation.goBack : () => setStepIndex(stepIndex - 1),
  };
  const openNextStep = (): void => setStepIndex(stepIndex + 1);

  function handleLocationChecked(checkedLocation: CheckedLocation): void {
    setLocation(checkedLocation);
    openNextStep();
  }

  return (
    <>
      {step === 'passport' && (
        <PhotoStep
          kind="passport"
          position={position}
          photo={passport}
          onChange={setPassport}
          onContinue={openNextStep}
        />
      )}
      {step === 'selfie' && (
        <PhotoStep
          kind="selfie"
          position={position}
          photo={selfie}
          onChange={setSelfie}
          onContinue={openNextStep}
        />
      )}
      {step === 'location' && (
        <LocationStep position={position} onChecked={handleLocationChecked} />
      )}
      {step === 'review' && passport && selfie && location && (
        <ReviewStep
          position={position}
          photos={{ passport, selfie }}
          location={location}
          onEditPhoto={kind => setStepIndex(STEPS.indexOf(kind))}
          onSubmitted={() => navigation.popTo('Identity')}
        />
      )}
      <DiscardGuard isDirty={passport !== null || selfie !== null} />
    </>
  );
}
