import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface KeypadKeyProps {
  /** Read by screen readers, and shown unless there is a `symbol` or an `icon`. */
  label: string;
  symbol?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(label: string): void;
  onLongPress?(): void;
}

function KeypadKey({
  label,
  symbol = label,
  icon,
  disabled,
  onPress,
  onLongPress,
}: KeypadKeyProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(label)}
      onLongPress={onLongPress}
      style={[
        styles.key,
        icon
          ? { backgroundColor: colors.fill, borderColor: colors.fill }
          : { borderColor: colors.hairline },
      ]}
      pressedStyle={{ backgroundColor: colors.hairline }}
    >
      {icon ? <Icon name={icon} /> : <Text variant="key">{symbol}</Text>}
    </Touchable>
  );
}

export default memo(KeypadKey);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
