import { formatDecimal } from '@orilla/contract/amountFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAmountFormat } from '../hooks/useAmountFormat';
import { spacing, useTheme } from '../theme';
import Button from './Button';
import Text from './Text';

const BYTES_PER_MEGABYTE = 1e6;

interface DownloadProgressProps {
  byteCount: number;
  onCancel(): void;
}

/** Replaces a footer's download button. Files are streamed, so their total size is unknown. */
export default function DownloadProgress({
  byteCount,
  onCancel,
}: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { separators } = useAmountFormat();
  const megabytes = formatDecimal(
    (byteCount / BYTES_PER_MEGABYTE).toFixed(1),
    separators,
  );

  return (
    <>
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text color="muted">{t('downloading', { megabytes })}</Text>
      </View>
      <Button variant="secondary" label={t('cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
