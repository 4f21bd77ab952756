import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, type Tone } from '../../theme';
import Card from '../Card';
import type { IconName } from '../Icon';
import RoundIcon from '../RoundIcon';
import Text from '../Text';

interface StepCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** An action, shown below the text. */
  children?: ReactNode;
}

export default function StepCard({
  icon,
  tone,
  title,
  description,
  children,
}: StepCardProps): ReactElement {
  return (
    <Card variant="outlined" style={styles.card}>
      <View style={styles.row}>
        <RoundIcon icon={icon} tone={tone} size={48} />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: layout.rowGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
