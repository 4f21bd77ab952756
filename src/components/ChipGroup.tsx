import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { Option } from '../types/Option';
import Chip from './Chip';
import Field from './Field';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
}

export default function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
