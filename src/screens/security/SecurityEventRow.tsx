import type { SecurityEvent } from '@orilla/contract/security';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow';
import RoundIcon from '../../components/RoundIcon';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import { SECURITY_EVENT_ICONS } from './securityEventIcons';

interface SecurityEventRowProps {
  event: SecurityEvent;
}

export default function SecurityEventRow({
  event: { type, deviceName, createdAt },
}: SecurityEventRowProps): ReactElement {
  const { t } = useTranslation('security');
  const time = useDateFormat().formatDateTime(createdAt);

  return (
    <View style={styles.row}>
      <ListRow
        left={<RoundIcon {...SECURITY_EVENT_ICONS[type]} />}
        title={t(`log.events.${type}`)}
        subtitle={deviceName ? `${time} · ${deviceName}` : time}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
