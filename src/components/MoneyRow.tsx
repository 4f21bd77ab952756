import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout, spacing, useTheme } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

interface MoneyRowProps {
  icon: ReactNode;
  title: string;
  amount: ReactNode;
  /** Below the title. */
  detail?: ReactNode;
  /** Below the amount. */
  amountDetail?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A row whose amount is never truncated: it wraps below the title when space is short. */
export default function MoneyRow({
  icon,
  title,
  amount,
  detail,
  amountDetail,
  onPress,
  style,
}: MoneyRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, style]}
      pressedStyle={{ backgroundColor: colors.raised }}
    >
      {icon}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={styles.trailing}>{amount}</View>
        </View>
        <View style={styles.line}>
          {detail}
          {!!amountDetail && (
            <View style={styles.trailing}>{amountDetail}</View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '38%' },
  trailing: { maxWidth: '100%' },
});
