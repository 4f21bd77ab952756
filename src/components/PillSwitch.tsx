import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import type { Option } from '../types/Option';
import Text from './Text';
import Touchable from './Touchable';

interface PillSwitchProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export default function PillSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillSwitchProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  segment: { flex: 1, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
