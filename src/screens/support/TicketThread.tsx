import type { SupportTicket } from '@orilla/contract/tickets';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Text from '../../components/Text';
import { useHasAccountAccess } from '../../hooks/support/useHasAccountAccess';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout, spacing } from '../../theme';
import LinkedTransaction from './LinkedTransaction';
import LinkedWallet from './LinkedWallet';
import MessageBubble from './MessageBubble';

interface TicketThreadProps {
  ticket: SupportTicket;
}

export default function TicketThread({
  ticket: { status, messages, linkedTransactionId, linkedWalletId },
}: TicketThreadProps): ReactElement {
  const { t } = useTranslation('support');
  const hasAccountAccess = useHasAccountAccess();
  const scrollView = useRef<ScrollView>(null);
  useAnnouncement(status === 'answered' ? messages.at(-1)?.body : undefined);

  function showLastMessage(): void {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={showLastMessage}
      // The keyboard and a growing composer shrink the view.
      onLayout={showLastMessage}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hasAccountAccess && !!linkedTransactionId && (
        <LinkedTransaction transactionId={linkedTransactionId} />
      )}
      {hasAccountAccess && !!linkedWalletId && (
        <LinkedWallet walletId={linkedWalletId} />
      )}
      {messages.map(message => (
        <MessageBubble key={message.id} message={message} />
      ))}
      {status !== 'answered' && (
        <Text
          variant="caption"
          color="muted"
          align="center"
          style={styles.status}
        >
          {t(`thread.${status}`)}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Moves the Screen's padding inside the scrolling area.
  scrollView: { margin: -spacing.md },
  content: { gap: layout.rowGap, padding: spacing.md },
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
