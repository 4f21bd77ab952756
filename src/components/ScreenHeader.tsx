import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contentColumn, layout, spacing, useTheme } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to leaving the screen. */
  onBack?(): void;
  right?: ReactNode;
}

export default function ScreenHeader({
  title,
  onBack,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const sideStyle = [styles.side, !!right && styles.wideSide];

  return (
    <View style={[styles.header, { borderColor: colors.hairline }]}>
      <View style={styles.row}>
        <View style={sideStyle}>
          {(onBack || navigation.canGoBack()) && (
            <IconButton
              icon="arrow-left"
              label={t('back')}
              onPress={onBack ?? navigation.goBack}
            />
          )}
        </View>
        {!!title && (
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[sideStyle, styles.right]}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: {
    ...contentColumn,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: {
    flex: 1,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // Fits a badge. Both sides take it, so that the title stays centred.
  wideSide: { minWidth: 72 },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
