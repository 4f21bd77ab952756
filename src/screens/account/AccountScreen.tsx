import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutSheet from '../../components/auth/SignOutSheet';
import IdentityRow from '../../components/identity/IdentityRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useProfile } from '../../hooks/useProfile';
import GetPaidRow from '../getPaid/GetPaidRow';
import IbanRow from '../iban/IbanRow';
import DocumentsSection from '../statements/DocumentsSection';
import ProfileSummary from './ProfileSummary';
import SettingsGroup from './SettingsGroup';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation([
    'account',
    'auth',
    'beneficiaries',
    'help',
    'security',
  ]);
  const navigation = useNavigation();
  const { deviceInfo } = useDevice();
  const profileQuery = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen variant="large" title={t('title')}>
      <QueryView
        variant="section"
        query={profileQuery}
        skeleton={<Skeleton height={156} />}
      >
        {profile => <ProfileSummary profile={profile} />}
      </QueryView>
      <ListGroup>
        {profileQuery.data && (
          <IdentityRow status={profileQuery.data.kycStatus} />
        )}
        <IbanRow />
        <GetPaidRow />
        <ListRow
          icon="account-multiple-outline"
          title={t('beneficiaries:title')}
          onPress={() => navigation.navigate('Beneficiaries')}
        />
        <ListRow
          icon="lifebuoy"
          title={t('help:title')}
          subtitle={t('help:description')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <DocumentsSection />
      <SectionHeader title={t('settings')} />
      <ListGroup>
        <ListRow
          icon="account-outline"
          title={t('profile')}
          subtitle={t('profileSummary')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('security:title')}
          subtitle={t('security:summary')}
          onPress={() => navigation.navigate('Security')}
        />
        <ListRow
          icon="hand-back-right-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <SectionHeader title={t('preferences')} />
      <SettingsGroup />
      <ListGroup>
        <ListRow
          variant="danger"
          icon="logout"
          title={t('auth:signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </Text>
      <SignOutSheet
        visible={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
