import type { TicketMessage } from '@orilla/contract/tickets';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { radius, spacing, useTheme } from '../../theme';

interface MessageBubbleProps {
  message: TicketMessage;
}

function MessageBubble({
  message: { author, body, at },
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('support');
  const { colors } = useTheme();
  const { formatDateTime } = useDateFormat();
  const isOwn = author === 'user';

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.agentBubble,
          { backgroundColor: isOwn ? colors.primary : colors.fill },
        ]}
      >
        <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
          {body}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t(`authors.${author}`)} · {formatDateTime(at)}
      </Text>
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  agentBubble: { borderBottomLeftRadius: spacing.xs },
});
