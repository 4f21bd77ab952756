import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useProfile } from '../../hooks/useProfile';
import IdentityIntro from './IdentityIntro';
import IdentityResult from './IdentityResult';

export default function IdentityScreen(): ReactElement {
  const { t } = useTranslation('identity');
  const profileQuery = useProfile();

  if (!profileQuery.data) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={profileQuery} />
      </Screen>
    );
  }
  const { kycStatus, kycRejectReason } = profileQuery.data;
  return kycStatus === 'pending' || kycStatus === 'approved' ? (
    <IdentityResult status={kycStatus} />
  ) : (
    <IdentityIntro rejectReason={kycRejectReason} />
  );
}
