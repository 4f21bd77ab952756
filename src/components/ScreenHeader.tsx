import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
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
  const [rightWidth, setRightWidth] = useState(layout.touchTarget);

  useAndroidBackButton(onBack);

  return (
    <View style={[styles.header, { borderColor: colors.hairline }]}>
      <View style={styles.row}>
        <View style={styles.side}>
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
        <View style={[styles.side, styles.right, { minWidth: rightWidth }]}>
          <View
            onLayout={({ nativeEvent }) =>
              setRightWidth(nativeEvent.layout.width)
            }
            style={styles.actions}
          >
            {right}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  row: {
    ...contentColumn,
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  // Equal shares centre the title; a long title takes what the sides don't need.
  side: {
    flex: 1,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  right: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, marginHorizontal: spacing.xs },
});
