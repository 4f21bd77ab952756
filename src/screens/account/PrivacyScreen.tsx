import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export default function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation(['account', 'privacy', 'security']);
  const isOnline = useIsOnline();
  const profileQuery = useProfile();
  const { updateProfile, isSaving } = useUpdateProfile();

  return (
    <Screen title={t('privacy.title')}>
      <ConnectionNotice />
      <QueryView query={profileQuery}>
        {profile => (
          <ListGroup>
            <SwitchRow
              icon="map-marker-outline"
              title={t('privacy.location')}
              value={profile.locationConsent}
              disabled={!isOnline || isSaving}
              onValueChange={locationConsent =>
                updateProfile({ locationConsent })
              }
            />
          </ListGroup>
        )}
      </QueryView>
      <Text variant="caption" color="muted" style={styles.note}>
        {t('privacy.locationNote')}
      </Text>
      <ListGroup>
        <ListRow
          icon="history"
          title={t('security:log.title')}
          onPress={() => navigation.navigate('SecurityLog')}
        />
      </ListGroup>
      <Text variant="caption" color="muted" style={styles.note}>
        {t('privacy.activityNote')}
      </Text>
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy:export.title')}
          onPress={() => navigation.navigate('DownloadData')}
        />
        <ListRow
          variant="danger"
          icon="account-remove-outline"
          title={t('privacy:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Sits nearer to the group that it explains than to the next.
  note: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
