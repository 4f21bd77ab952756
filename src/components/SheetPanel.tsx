import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToDismiss } from '../hooks/useDragToDismiss';
import { useScrollEdges } from '../hooks/useScrollEdges';
import { contentColumn, radius, spacing, useTheme } from '../theme';
import Footer from './Footer';
import IconButton from './IconButton';
import Text from './Text';

export interface SheetPanelProps {
  title?: string;
  onClose(): void;
  footer?: ReactNode;
  /** Pass false when a child scrolls, such as a virtualised list. */
  scrollable?: boolean;
  /** Keeps the height constant while the content changes. */
  fullHeight?: boolean;
  children?: ReactNode;
}

export default function SheetPanel({
  title,
  onClose,
  footer,
  scrollable = true,
  fullHeight = false,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  const { isOverflowing, scrollProps } = useScrollEdges();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          fullHeight && styles.fullHeight,
          {
            backgroundColor: colors.sheet,
            paddingBottom: insets.bottom,
          },
          dragStyle,
        ]}
      >
        {/* On Android a modal is a separate window, outside the app's root view. */}
        <GestureHandlerRootView style={styles.gestureRoot}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View
                style={[styles.grabber, { backgroundColor: colors.hairline }]}
              />
              <View style={styles.header}>
                {!!title && (
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                )}
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
        </GestureHandlerRootView>
        {scrollable ? (
          <ScrollView
            {...scrollProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {!!footer && (
          <Footer hasDivider={scrollable && isOverflowing}>{footer}</Footer>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fullHeight: { flexGrow: 1 },
  gestureRoot: { flexShrink: 0 },
  grabber: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
});
