import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brandColors, radius, spacing } from '../theme';
import Card from './Card';

interface QrCardProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  children?: ReactNode;
}

export default function QrCard({
  value,
  label,
  children,
}: QrCardProps): ReactElement {
  return (
    <Card variant="outlined" style={styles.card}>
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <QRCode value={value} size={184} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // Scanners need black on white in the dark theme too.
  quietZone: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: brandColors.white,
  },
});
