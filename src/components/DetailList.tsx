import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import Card from './Card';

interface DetailListProps {
  children: ReactNode;
}

export default function DetailList({
  children,
}: DetailListProps): ReactElement {
  return <Card style={styles.list}>{children}</Card>;
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
});
