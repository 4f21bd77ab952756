import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const tabCenters = useRef(new Map<Value, number>());

  function selectTab(tabValue: Value): void {
    const center = tabCenters.current.get(tabValue) ?? 0;
    scrollView.current?.scrollTo({
      x: center - width / 2,
      animated: !isMotionReduced,
    });
    selectValue(tabValue);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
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
            onPress={() => selectTab(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              tabCenters.current.set(option.value, layout.x + layout.width / 2)
            }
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
