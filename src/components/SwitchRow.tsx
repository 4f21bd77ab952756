import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { brandColors, spacing, useTheme } from '../theme';
import type { IconName } from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

export default function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {/* Extends the touch target to the row. Screen readers use the switch itself. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={StyleSheet.absoluteFill}
        pressedStyle={{ backgroundColor: colors.fill }}
      />
      <View style={styles.titles}>
        <ListRow title={title} subtitle={subtitle} icon={icon} />
      </View>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        thumbColor={brandColors.white}
        trackColor={{ false: colors.outline, true: colors.success }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  titles: { flex: 1, pointerEvents: 'none' },
});
