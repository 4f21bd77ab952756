import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import { brandColors, radius } from '../../theme';
import LanguageButton from './LanguageButton';

interface AuthLayoutProps {
  headerLeft: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export default function AuthLayout({
  headerLeft,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <View style={styles.layout}>
      <Screen variant="plain" footer={footer}>
        <View style={styles.header}>
          {headerLeft}
          <LanguageButton />
        </View>
        {children}
      </Screen>
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: brandColors.gold,
    opacity: 0.07,
    pointerEvents: 'none',
  },
  outerCircle: { top: -150, right: -120, width: 320, height: 320 },
  innerCircle: { top: -110, right: -80, width: 240, height: 240 },
});
