import { getCountryName } from '@orilla/contract/countryNames';
import { formatPhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { KYC_STATUS_ICONS } from '../../components/identity/kycStatusIcons';
import StepCard from '../../components/identity/StepCard';
import type { IbanActivation } from '../../hooks/iban/useIbanActivation';
import { useLanguage } from '../../hooks/useLanguage';

const RESULT_ICONS = {
  met: { icon: 'check-bold', tone: 'success' },
  unmet: { icon: 'close-thick', tone: 'error' },
  unchecked: { icon: 'map-marker-outline', tone: 'neutral' },
} as const;

function toResult(isMet: boolean): 'met' | 'unmet' {
  return isMet ? 'met' : 'unmet';
}

interface IbanChecklistProps {
  profile: Profile;
  activation: IbanActivation;
}

export default function IbanChecklist({
  profile: { kycStatus, phone, locationConsent },
  activation: {
    conditions,
    locationCountry,
    checkLocation,
    isCheckingLocation,
  },
}: IbanChecklistProps): ReactElement {
  const { t } = useTranslation(['iban', 'identity']);
  const navigation = useNavigation();
  const language = useLanguage();
  const phoneResult = toResult(conditions.phone);
  const locationResult = locationCountry
    ? toResult(conditions.location)
    : 'unchecked';
  const checkLabel = t(
    locationConsent ? 'location.check' : 'identity:location.consent',
  );

  return (
    <>
      <StepCard
        {...KYC_STATUS_ICONS[kycStatus]}
        title={t('identity.title')}
        description={t(`identity.${kycStatus}`)}
      >
        {(kycStatus === 'none' || kycStatus === 'rejected') && (
          <Button
            variant="secondary"
            label={t('identity:verify')}
            onPress={() => navigation.navigate('Identity')}
          />
        )}
      </StepCard>
      <StepCard
        {...RESULT_ICONS[phoneResult]}
        title={t('phone.title')}
        description={t(`phone.${phoneResult}`, { phone: formatPhone(phone) })}
      >
        {!conditions.phone && (
          <Button
            variant="secondary"
            label={t('phone.change')}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
      </StepCard>
      <StepCard
        {...RESULT_ICONS[locationResult]}
        title={t('location.title')}
        description={t(`location.${locationResult}`, {
          country: locationCountry && getCountryName(locationCountry, language),
        })}
      >
        {!conditions.location && (
          <Button
            variant="secondary"
            label={locationCountry ? t('location.checkAgain') : checkLabel}
            loading={isCheckingLocation}
            onPress={checkLocation}
          />
        )}
      </StepCard>
    </>
  );
}
