import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useIban } from '../../hooks/iban/useIban';
import { useProfile } from '../../hooks/useProfile';
import ActiveIban from './ActiveIban';
import IbanActivationForm from './IbanActivationForm';

export default function IbanScreen(): ReactElement {
  const { t } = useTranslation('iban');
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
      <Screen title={t('title')} onRefresh={ibanQuery.refetch}>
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
