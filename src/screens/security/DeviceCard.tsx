import type { Device } from '@orilla/contract/security';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout, spacing } from '../../theme';

interface DeviceCardProps {
  device: Device;
  onSignOut(): void;
}

export default function DeviceCard({
  device,
  onSignOut,
}: DeviceCardProps): ReactElement {
  const { t } = useTranslation('security');
  const { formatDateTime } = useDateFormat();
  const name = device.name ?? t('devices.unknown');

  return (
    <Card variant="outlined" style={styles.card}>
      <RoundIcon icon="cellphone" />
      <View style={styles.details}>
        <Text variant="bodyStrong">{name}</Text>
        {device.isCurrent ? (
          <Badge tone="success" label={t('devices.current')} />
        ) : (
          <Text variant="caption" color="muted">
            {t('devices.lastUsed', { time: formatDateTime(device.lastUsedAt) })}
          </Text>
        )}
        {!device.isPinProved && (
          <Badge tone="warning" label={t('devices.pinNotProved')} />
        )}
      </View>
      {!device.isCurrent && (
        <IconButton
          variant="filled"
          icon="logout"
          label={t('devices.signOutOne', { name })}
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.rowGap,
    marginBottom: layout.rowGap,
  },
  details: { flex: 1, gap: spacing.xs },
});
