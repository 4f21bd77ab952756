import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export default function Divider(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
