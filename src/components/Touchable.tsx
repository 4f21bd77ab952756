import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, opacity } from '../theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** Defaults to a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum target with pressed and disabled states. */
export default function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && pressedStyle,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
