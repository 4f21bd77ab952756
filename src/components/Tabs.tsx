import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import { spacing, useTheme } from '../theme';
import type { Option } from '../types/Option';
import Text from './Text';
import Touchable from './Touchable';

interface TabsProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs that scroll sideways to the edges of the screen. */
export default function Tabs<Value>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [selectedValue, selectValue] = useOptimisticValue(value, onChange);

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.hairline }]}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.tab, isSelected && { borderColor: colors.primary }]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.md,
    borderBottomWidth: 1,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
