import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'accent' | 'info';
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, background } = {
    plain: { foreground: colors.text, background: undefined },
    filled: tones.neutral,
    accent: { foreground: colors.onAccent, background: colors.accent },
    info: tones.info,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 22}
        color={foreground}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
});
