import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import Field, { type FieldLabels } from './Field';
import Icon, { type IconName } from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';
import Touchable from './Touchable';

export interface PickerFieldProps extends FieldLabels {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

/** A field that opens a picker instead of the keyboard. */
export default function PickerField({
  label,
  hint,
  error,
  valueLabel,
  placeholder,
  icon,
  disabled,
  onPress,
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const text = valueLabel ?? placeholder;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        disabled={disabled}
        onPress={handlePress}
      >
        <InputFrame icon={icon} invalid={!!error}>
          <Text color={valueLabel ? 'text' : 'muted'} style={styles.value}>
            {text}
          </Text>
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={22} color={colors.muted} />
          </View>
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16, paddingVertical: spacing.sm },
  chevron: { marginRight: spacing.sm },
});
