import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';

interface PhotoFrameProps {
  kind: IdentityPhotoKind;
  children: ReactNode;
}

/** Clips a camera preview or a photo to the shape of a passport page or a face. */
export default function PhotoFrame({
  kind,
  children,
}: PhotoFrameProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.outline,
        styles[`${kind}Outline`],
        { borderColor: colors.accent },
      ]}
    >
      <View
        style={[styles.content, styles[kind], { backgroundColor: colors.fill }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { padding: spacing.xs, borderWidth: 3 },
  passportOutline: { borderRadius: radius.sheet },
  selfieOutline: {
    width: '64%',
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  passport: { aspectRatio: 125 / 88, borderRadius: radius.card },
  selfie: { aspectRatio: 3 / 4, borderRadius: radius.pill },
});
