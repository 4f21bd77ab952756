import type { Ref, ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { inputTypography, layout, spacing, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput. Its parent draws the frame and the focus state. */
export default function Input({
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: layout.rowGap,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
