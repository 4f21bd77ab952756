import type { BalanceLetter } from '@orilla/contract/balanceLetters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { spacing } from '../../theme';

interface LetterCardProps {
  letter: BalanceLetter;
  disabled: boolean;
  onDownload(): void;
  onRevoke(): void;
}

export default function LetterCard({
  letter: { reference, locale, createdAt, expiresAt },
  disabled,
  onDownload,
  onRevoke,
}: LetterCardProps): ReactElement {
  const { t } = useTranslation('statements');
  const { formatDay, formatDateTime } = useDateFormat();

  return (
    <Card variant="outlined" style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong">{formatDateTime(createdAt)}</Text>
        <Text variant="caption" color="muted">
          {reference} · {LANGUAGE_NAMES[locale]}
        </Text>
        <Text variant="caption" color="muted">
          {t('letter.expiry', { date: formatDay(expiresAt) })}
        </Text>
      </View>
      <IconButton
        icon="tray-arrow-down"
        label={t('letter.download', { reference })}
        disabled={disabled}
        onPress={onDownload}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('letter.revoke.label', { reference })}
        disabled={disabled}
        onPress={onRevoke}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});
