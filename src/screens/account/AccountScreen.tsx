import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutSheet from '../../components/auth/SignOutSheet';
import IdentityRow from '../../components/identity/IdentityRow';
import LanguageSheet from '../../components/LanguageSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfile } from '../../hooks/useProfile';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import IbanRow from '../iban/IbanRow';
import BiometricsRow from './BiometricsRow';
import ProfileSummary from './ProfileSummary';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'beneficiaries', 'help']);
  const navigation = useNavigation();
  const { deviceInfo } = useDevice();
  const language = useLanguage();
  const profileQuery = useProfile();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen variant="large" title={t('title')}>
      <QueryView query={profileQuery} skeleton={<Skeleton height={264} />}>
        {profile => <ProfileSummary profile={profile} />}
      </QueryView>
      <ListGroup>
        {profileQuery.data && (
          <IdentityRow status={profileQuery.data.kycStatus} />
        )}
        <IbanRow />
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
      <SectionHeader title={t('settings')} />
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <BiometricsRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          variant="danger"
          icon="logout"
          title={t('auth:signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: deviceInfo.getAppVersion() })}
      </Text>
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
