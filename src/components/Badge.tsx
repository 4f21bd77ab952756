import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];

  // The outer row keeps the badge as wide as its label in any parent.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="badge" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
