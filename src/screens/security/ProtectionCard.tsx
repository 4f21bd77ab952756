import { securityRoutes } from '@orilla/contract/security';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import RoundIcon from '../../components/RoundIcon';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import TextLink from '../../components/TextLink';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useProfile } from '../../hooks/useProfile';
import { layout, spacing } from '../../theme';

/** Onboarding sets up three: the e-mail, the phone and the PIN. */
const PROTECTION_COUNT = 5;

export default function ProtectionCard(): ReactNode {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const lockCodeQuery = useApiQuery(securityRoutes.getLockCodeStatus, {});

  if (!profile || !lockCodeQuery.data) {
    return lockCodeQuery.isPending && <Skeleton height={132} />;
  }

  const isDoneByRoute = {
    LockCode: lockCodeQuery.data.createdAt !== null,
    Identity: profile.kycStatus === 'approved',
  };
  const missingRoutes = (['LockCode', 'Identity'] as const).filter(
    route => !isDoneByRoute[route],
  );
  const [nextRoute] = missingRoutes;
  const doneCount = PROTECTION_COUNT - missingRoutes.length;
  const summary = t('protection.progress', {
    doneCount,
    total: PROTECTION_COUNT,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RoundIcon
          icon={nextRoute ? 'shield-half-full' : 'shield-check'}
          tone={nextRoute ? 'warning' : 'success'}
        />
        <View style={styles.titles}>
          <Text variant="bodyStrong">
            {t(nextRoute ? 'protection.incomplete' : 'protection.complete')}
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
      </View>
      <ProgressBar progress={doneCount / PROTECTION_COUNT} label={summary} />
      {nextRoute && (
        <TextLink
          label={t(`protection.next.${nextRoute}`)}
          onPress={() => navigation.navigate(nextRoute)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: layout.rowGap },
  header: { flexDirection: 'row', alignItems: 'center', gap: layout.rowGap },
  titles: { flex: 1 },
  link: { marginVertical: -spacing.sm },
});
