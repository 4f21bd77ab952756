import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, spacing, useTheme } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

const TIPS = [
  { name: 'framing', icon: 'crop-free' },
  { name: 'light', icon: 'white-balance-sunny' },
  { name: 'clarity', icon: 'eye-outline' },
] as const;

interface PhotoTipsProps {
  kind: IdentityPhotoKind;
}

export default function PhotoTips({ kind }: PhotoTipsProps): ReactElement {
  const { t } = useTranslation('identity');
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      {TIPS.map(({ name, icon }) => (
        <View key={name} style={styles.tip}>
          <Icon name={icon} size={20} color={colors.muted} />
          <Text style={styles.text}>{t(`${kind}.tips.${name}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: layout.rowGap },
  text: { flex: 1 },
});
