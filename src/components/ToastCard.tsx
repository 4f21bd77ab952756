import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  contentColumn,
  layout,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../theme';
import type { ToastContent } from '../utils/showToast';
import RoundIcon from './RoundIcon';
import Text from './Text';
import Touchable from './Touchable';
import { TONE_ICONS } from './toneIcons';

export default function ToastCard({
  tone = 'success',
  title,
  message,
  onPress,
}: ToastContent): ReactElement {
  const { colors, isDark } = useTheme();

  function handlePress(): void {
    Toast.hide();
    onPress?.();
  }

  return (
    <View role="status" style={styles.container}>
      <Touchable
        onPress={handlePress}
        style={[
          styles.card,
          {
            backgroundColor: isDark ? colors.fill : colors.sheet,
            borderColor: colors.hairline,
          },
        ]}
      >
        <RoundIcon icon={TONE_ICONS[tone]} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {!!message && (
            <Text variant="caption" color="muted">
              {message}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layout.rowGap,
    padding: layout.rowGap,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
  texts: { flex: 1 },
});
