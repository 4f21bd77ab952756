import { getCountryName } from '@orilla/contract/countryNames';
import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';

export default function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { formatCalendarDate } = useDateFormat();
  const profileQuery = useProfile();

  return (
    <Screen title={t('profile')}>
      <QueryView query={profileQuery}>
        {profile => (
          <>
            <DetailList>
              <DetailRow label={t('fullName')} value={profile.fullName} />
              <DetailRow
                label={t('birthDate')}
                value={formatCalendarDate(profile.birthDate)}
              />
              <DetailRow
                label={t('residenceCountry')}
                value={getCountryName(profile.residenceCountry, language)}
              />
              <DetailRow
                label={t('homeCountry')}
                value={getCountryName(profile.homeCountry, language)}
              />
            </DetailList>
            <ListGroup>
              <ListRow
                icon="email-outline"
                title={t('change.email.action')}
                subtitle={profile.email}
                onPress={() => navigation.navigate('ChangeEmail')}
              />
              <ListRow
                icon="phone-outline"
                title={t('change.phone.action')}
                subtitle={formatPhone(profile.phone)}
                onPress={() => navigation.navigate('ChangePhone')}
              />
              <ListRow
                icon="pencil-outline"
                title={t('correction.title')}
                subtitle={t('correction.summary')}
                onPress={() =>
                  navigation.navigate('NewTicket', { topic: 'account' })
                }
              />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
