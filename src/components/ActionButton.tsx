import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'accent';
  disabled?: boolean;
}

/** A round button with a caption. Siblings in a row share its spare width. */
export default function ActionButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  disabled,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const isAccent = variant === 'accent';

  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: isAccent ? colors.accent : colors.fill },
        ]}
      >
        <Icon name={icon} color={isAccent ? colors.onAccent : colors.text} />
      </View>
      <Text
        variant="captionMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  circle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
