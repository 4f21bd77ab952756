import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IdentityStep, {
  type StepPosition,
} from '../../components/identity/IdentityStep';
import LocationErrorNotice from '../../components/identity/LocationErrorNotice';
import StepCard from '../../components/identity/StepCard';
import {
  useLocationCheck,
  type CheckedLocation,
} from '../../hooks/identity/useLocationCheck';

const TERMS = [
  { name: 'once', icon: 'crosshairs-gps' },
  { name: 'countryOnly', icon: 'earth' },
] as const;

interface LocationStepProps {
  position: StepPosition;
  onChecked(location: CheckedLocation): void;
}

export default function LocationStep({
  position,
  onChecked,
}: LocationStepProps): ReactElement {
  const { t } = useTranslation('identity');
  const { mutate: checkLocation, isPending, error } = useLocationCheck();

  return (
    <IdentityStep
      position={position}
      title={t('location.title')}
      instruction={t('location.instruction')}
      footer={
        <>
          {error && <LocationErrorNotice error={error} />}
          <Button
            label={t('location.consent')}
            loading={isPending}
            onPress={() => checkLocation(undefined, { onSuccess: onChecked })}
          />
        </>
      }
    >
      {TERMS.map(({ name, icon }) => (
        <StepCard
          key={name}
          icon={icon}
          title={t(`location.terms.${name}.title`)}
          description={t(`location.terms.${name}.description`)}
        />
      ))}
    </IdentityStep>
  );
}
