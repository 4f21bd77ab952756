import type { Profile } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { KYC_STATUS_ICONS } from '../../components/identity/kycStatusIcons';
import Text from '../../components/Text';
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

  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="onAccent" allowFontScaling={false}>
          {getInitials(profile.fullName)}
        </Text>
      </View>
      <View>
        <Text variant="heading" align="center">
          {profile.fullName}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {profile.email}
        </Text>
      </View>
      <View style={styles.badges}>
        <Badge tone="success" icon="check-bold" label={t('email')} />
        <Badge tone="success" icon="check-bold" label={t('phone')} />
        <Badge
          {...KYC_STATUS_ICONS[profile.kycStatus]}
          label={t(`identityBadge.${profile.kycStatus}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  avatar: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.gold,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
