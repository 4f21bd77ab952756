import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, spacing, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';

interface InputFrameProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export default function InputFrame({
  icon,
  focused,
  invalid,
  children,
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.page, borderColor: colors.hairline },
        focused && { borderColor: colors.primary },
        invalid && { borderColor: colors.error },
      ]}
    >
      {icon && <Icon name={icon} size={20} color={colors.muted} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: layout.rowGap,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
