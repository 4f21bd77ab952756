import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IdentityStep, {
  type StepPosition,
} from '../../components/identity/IdentityStep';
import LocationErrorNotice from '../../components/identity/LocationErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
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
      <ListGroup>
        {TERMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`location.terms.${name}.title`)}
            subtitle={t(`location.terms.${name}.description`)}
          />
        ))}
      </ListGroup>
    </IdentityStep>
  );
}
