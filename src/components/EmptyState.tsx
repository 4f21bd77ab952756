import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import type { Action } from '../types/Action';
import Button from './Button';
import type { IconName } from './Icon';
import RoundIcon from './RoundIcon';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <RoundIcon icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
  button: { paddingHorizontal: spacing.xl },
});
