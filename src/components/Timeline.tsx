import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type Colors } from '../theme';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export interface TimelineStep {
  title: string;
  status: 'done' | 'current' | 'upcoming' | 'failed';
  description?: string;
  time?: string;
}

const STATUS_ICONS: Record<
  TimelineStep['status'],
  { name: IconName; color: keyof Colors }
> = {
  done: { name: 'check-circle', color: 'success' },
  current: { name: 'progress-clock', color: 'warning' },
  upcoming: { name: 'circle-outline', color: 'muted' },
  failed: { name: 'close-circle', color: 'error' },
};

interface TimelineProps {
  steps: TimelineStep[];
}

/** A status timeline or a checklist. */
export default function Timeline({ steps }: TimelineProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <Card role="list" style={styles.timeline}>
      {steps.map(({ title, status, description, time }) => (
        <View key={title} role="listitem" style={styles.step}>
          <View accessible role="img" aria-label={t(`stepStatus.${status}`)}>
            <Icon
              name={STATUS_ICONS[status].name}
              size={22}
              color={colors[STATUS_ICONS[status].color]}
            />
          </View>
          <View style={styles.content}>
            <View style={styles.titleRow}>
              <Text style={styles.title}>{title}</Text>
              {!!time && (
                <Text variant="caption" color="muted">
                  {time}
                </Text>
              )}
            </View>
            {!!description && (
              <Text variant="caption" color="muted">
                {description}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
