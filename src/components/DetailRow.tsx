import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyToClipboard } from '../hooks/useCopyToClipboard';
import { layout, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface DetailRowProps {
  label: string;
  /** A string, or inline text elements such as `Amount`. */
  value: ReactNode;
  /** Adds a button that copies this text. */
  copyValue?: string;
  /** `total` is emphasised under a rule; `stacked` puts the value below the label. */
  variant?: 'default' | 'total' | 'stacked';
  onPress?(): void;
}

export default function DetailRow({
  label,
  value,
  copyValue,
  variant = 'default',
  onPress,
}: DetailRowProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const copyToClipboard = useCopyToClipboard();
  const isTotal = variant === 'total';
  const isStacked = variant === 'stacked';
  const rowStyle = [
    styles.row,
    isTotal && styles.total,
    { borderColor: colors.hairline },
  ];

  const content = (
    <View accessible style={isStacked ? styles.stacked : styles.inline}>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.text}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'subheading' : 'bodyMedium'}
        style={[styles.text, !isStacked && styles.inlineValue]}
      >
        {value}
      </Text>
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={rowStyle}>
        {content}
        <Icon name="chevron-right" size={20} color={colors.muted} />
      </Touchable>
    );
  }
  return (
    <View style={rowStyle}>
      {content}
      {copyValue !== undefined && (
        <Touchable
          aria-label={t('copyItem', { item: label })}
          onPress={() => copyToClipboard(copyValue)}
          style={styles.copyButton}
        >
          <Icon name="content-copy" size={18} color={colors.link} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  total: { borderTopWidth: 1, marginTop: spacing.xs, paddingTop: spacing.xs },
  inline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stacked: { flex: 1, paddingVertical: spacing.sm },
  text: { maxWidth: '100%' },
  // Keeps a value that wraps below its label in the column of values.
  inlineValue: { marginLeft: 'auto' },
  copyButton: { alignItems: 'center', marginRight: -layout.rowGap },
});
