import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, radius, spacing, useTheme, type Colors } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, keyof Colors> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'link',
  danger: 'error',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const isMuted = variant === 'primary' && disabled && !loading;
  const labelColor = isMuted ? 'muted' : LABEL_COLORS[variant];
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: {
      backgroundColor: isMuted ? colors.fill : colors.primary,
      opacity: 1,
    },
    secondary: { borderWidth: 1, borderColor: colors.text },
    text: { minHeight: layout.touchTarget },
    danger: { backgroundColor: tones.error.background },
  };

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyles[variant],
        loading && styles.loading,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !loading && (
        <Icon name={icon} size={20} color={colors[labelColor]} />
      )}
      <Text
        variant={variant === 'text' ? 'bodyMedium' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
