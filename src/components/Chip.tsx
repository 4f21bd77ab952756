import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, spacing, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  'aria-label'?: string;
  onPress(): void;
  /** When defined, the chip is a radio button. */
  selected?: boolean;
  trailingIcon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Chip({
  label,
  onPress,
  selected,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = selected ? 'onPrimary' : 'text';
  const colorStyle = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.hairline };

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      <Text
        variant="label"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={colors[labelColor]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: layout.rowGap,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
