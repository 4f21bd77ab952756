import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../hooks/quote/useDeadline';
import { spacing } from '../../theme';
import type { Deadline } from '../../utils/deadline';
import Badge from '../Badge';

const WARNING_SECONDS = 5;

interface QuoteCountdownPillProps {
  deadline: Deadline;
}

export default function QuoteCountdownPill({
  deadline,
}: QuoteCountdownPillProps): ReactElement {
  const { t } = useTranslation('quote');
  const seconds = useRemainingSeconds(deadline);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('validFor', { seconds })}
      style={styles.pill}
    >
      <Badge
        icon="timer-outline"
        label={t('seconds', { seconds })}
        tone={seconds <= WARNING_SECONDS ? 'warning' : 'info'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { marginRight: spacing.sm },
});
