import type { TicketStatus, TicketSummary } from '@orilla/contract/tickets';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing, type Tone } from '../../theme';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

interface TicketCardProps {
  ticket: TicketSummary;
}

export default function TicketCard({
  ticket: { id, topic, status, statusChangedAt, preview },
}: TicketCardProps): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();

  return (
    <Touchable onPress={() => navigation.navigate('Ticket', { ticketId: id })}>
      <Card variant="outlined" style={styles.card}>
        <Text variant="bodyStrong">{t(`topics.${topic}`)}</Text>
        <Text color="muted" numberOfLines={2}>
          {preview}
        </Text>
        <View style={styles.footer}>
          <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
          <Text variant="caption" color="muted">
            {formatDateTime(statusChangedAt)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
