import { getCountryName } from '@orilla/contract/countryNames';
import { formatPhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { brandColors, radius, spacing } from '../../theme';

function getInitials(fullName: string): string {
  const words = fullName.split(/\s+/, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

interface ProfileSummaryProps {
  profile: Profile;
}

export default function ProfileSummary({
  profile,
}: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { formatCalendarDate } = useDateFormat();

  return (
    <>
      <View style={styles.header}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {getInitials(profile.fullName)}
          </Text>
        </View>
        <View style={styles.identity}>
          <Text variant="subheading">{profile.fullName}</Text>
          <Text variant="caption" color="muted">
            {profile.email}
          </Text>
          {profile.phoneVerified && (
            <Badge
              tone="success"
              icon="check-decagram"
              label={t('phoneVerified')}
            />
          )}
        </View>
      </View>
      <DetailList>
        <DetailRow label={t('phone')} value={formatPhone(profile.phone)} />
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
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.gold,
  },
  identity: { flex: 1, gap: spacing.xs },
});
