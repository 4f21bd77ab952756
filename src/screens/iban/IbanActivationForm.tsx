import type { Iban } from '@orilla/contract/iban';
import type { Profile } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import LocationErrorNotice from '../../components/identity/LocationErrorNotice';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useIbanActivation } from '../../hooks/iban/useIbanActivation';
import IbanChecklist from './IbanChecklist';

interface IbanActivationFormProps {
  profile: Profile;
  closedIban: Iban | null;
}

export default function IbanActivationForm({
  profile,
  closedIban,
}: IbanActivationFormProps): ReactElement {
  const { t } = useTranslation('iban');
  const activation = useIbanActivation(profile);
  const conditions = Object.values(activation.conditions);
  const totalCount = conditions.length;
  const metCount = conditions.filter(Boolean).length;

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {activation.error && <LocationErrorNotice error={activation.error} />}
          <Button
            label={t('activate')}
            disabled={metCount < totalCount}
            loading={activation.isActivating}
            onPress={activation.activateIban}
          />
        </>
      }
    >
      <FormHeading title={t('intro.title')} message={t('intro.message')} />
      {closedIban && (
        <Notice
          tone="warning"
          message={t(closedIban.iban ? 'closed' : 'declined')}
        />
      )}
      <ProgressBar
        progress={metCount / totalCount}
        label={t('progress', { metCount, totalCount })}
      />
      <IbanChecklist profile={profile} activation={activation} />
    </Screen>
  );
}
