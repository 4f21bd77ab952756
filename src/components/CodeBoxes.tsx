import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import Text from './Text';

const BOX_COUNT = 6;

interface CodeBoxesProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  /** Shows dots instead of digits. */
  secure?: boolean;
  invalid?: boolean;
}

/** Displays a six-digit code or PIN. The caller provides the keypad or the input. */
export default function CodeBoxes({
  value,
  label,
  secure,
  invalid,
}: CodeBoxesProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const characters = secure ? '●'.repeat(value.length) : value;

  return (
    <View
      accessible
      role="img"
      aria-label={t('codeProgress', {
        label,
        entered: value.length,
        total: BOX_COUNT,
      })}
      style={styles.row}
    >
      {Array.from({ length: BOX_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            { backgroundColor: colors.raised, borderColor: colors.hairline },
            index === value.length && { borderColor: colors.primary },
            invalid && { borderColor: colors.error },
          ]}
        >
          <Text variant={secure ? 'body' : 'title'}>{characters[index]}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
