import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsRouteOpeningContext } from '../contexts/IsRouteOpeningContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollEdges } from '../hooks/useScrollEdges';
import { contentColumn, spacing, useTheme } from '../theme';
import Footer from './Footer';
import LargeTitleHeader from './LargeTitleHeader';
import ScreenHeader from './ScreenHeader';

interface ScreenProps {
  /** `stack` has a back button, `large` is a tab's root and `plain` has no header. */
  variant?: 'stack' | 'large' | 'plain';
  title?: string;
  onBack?(): void;
  headerRight?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child scrolls, such as a virtualised list. */
  scrollable?: boolean;
  /** Enables pull to refresh; the spinner shows until its promise settles. */
  onRefresh?(): unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function Screen({
  variant = 'stack',
  title,
  onBack,
  headerRight,
  footer,
  scrollable = true,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isRouteOpening = useContext(IsRouteOpeningContext);
  const refreshControl = useRefreshControl(onRefresh);
  const { isScrolled, isOverflowing, scrollProps } = useScrollEdges();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar already covers the bottom inset.
    paddingBottom: variant === 'large' ? 0 : insets.bottom,
  };

  return (
    <View
      style={[styles.fill, safeAreaPadding, { backgroundColor: colors.page }]}
    >
      {variant === 'stack' && (
        <ScreenHeader title={title} onBack={onBack} right={headerRight} />
      )}
      {variant === 'large' && (
        <LargeTitleHeader
          title={title}
          right={headerRight}
          hasDivider={scrollable && isScrolled}
        />
      )}
      {/* Edge-to-edge Android does not resize the window, so it needs padding as iOS does. */}
      {!isRouteOpening && (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {scrollable ? (
            <ScrollView
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill, contentStyle]}>
              {children}
            </View>
          )}
          {!!footer && (
            <Footer hasDivider={scrollable && isOverflowing}>{footer}</Footer>
          )}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
  },
});
