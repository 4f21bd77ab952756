import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useIban } from '../../hooks/iban/useIban';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import ActiveIban from './ActiveIban';
import IbanActivationForm from './IbanActivationForm';

export default function IbanScreen({
  navigation,
}: ScreenProps<'Iban'>): ReactElement {
  const { t } = useTranslation(['iban', 'common']);
  const ibanQuery = useIban();
  const profileQuery = useProfile();
  const account = ibanQuery.data;
  const profile = profileQuery.data;

  if (account === undefined || !profile) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={profile ? ibanQuery : profileQuery} />
      </Screen>
    );
  }
  if (account === null || account.status === 'closed') {
    return <IbanActivationForm profile={profile} closedIban={account} />;
  }
  if (account.iban === null || account.bic === null) {
    return (
      <Screen
        title={t('title')}
        onRefresh={ibanQuery.refetch}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="clock-outline"
          tone="warning"
          title={t('requested.title')}
          message={t('requested.message')}
        />
      </Screen>
    );
  }
  return (
    <ActiveIban
      holderName={profile.fullName}
      iban={account.iban}
      bic={account.bic}
    />
  );
}
