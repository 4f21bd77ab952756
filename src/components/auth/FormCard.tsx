import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { duration, radius, spacing } from '../../theme';
import Card from '../Card';

const ENTRANCE = FadeInDown.duration(duration.normal).delay(100);

interface FormCardProps {
  children: ReactNode;
}

export default function FormCard({ children }: FormCardProps): ReactElement {
  return (
    <Animated.View entering={ENTRANCE}>
      <Card style={styles.card}>{children}</Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 20, borderRadius: radius.sheet },
});
