import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout, radius, spacing, useTheme, type Tone } from '../theme';
import type { Action } from '../types/Action';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const isError = tone === 'error';
  const textColor = { color: foreground };
  useAnnouncement(isError ? (message ?? title) : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={[styles.stripe, { backgroundColor: foreground }]} />
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        {!!title && (
          <Text variant="bodyStrong" style={textColor}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text style={[styles.message, textColor]}>{message}</Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" style={[styles.actionLabel, textColor]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: layout.rowGap,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  content: { flex: 1, justifyContent: 'center' },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
