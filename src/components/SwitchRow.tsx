import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { brandColors, useTheme } from '../theme';
import type { IconName } from './Icon';
import ListRow from './ListRow';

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
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      right={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          thumbColor={brandColors.white}
          trackColor={{ false: colors.outline, true: colors.success }}
        />
      }
    />
  );
}
