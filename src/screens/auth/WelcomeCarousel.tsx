import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Touchable from '../../components/Touchable';
import { layout, radius, spacing, useTheme } from '../../theme';
import WelcomeSlide, { SLIDE_NAMES } from './WelcomeSlide';

export default function WelcomeCarousel(): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const width = Math.min(useSafeAreaFrame().width, layout.maxContentWidth);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function showNextSlide(): void {
    const nextIndex = (activeIndex + 1) % SLIDE_NAMES.length;
    scrollView.current?.scrollTo({
      x: nextIndex * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        contentContainerStyle={styles.slides}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {SLIDE_NAMES.map(name => (
          <WelcomeSlide key={name} name={name} width={width} />
        ))}
      </ScrollView>
      <Touchable
        aria-label={t('welcome.nextSlide')}
        onPress={showNextSlide}
        style={styles.dots}
      >
        {SLIDE_NAMES.map((name, index) => (
          <View
            key={name}
            style={[
              styles.dot,
              { backgroundColor: colors.primary },
              index === activeIndex && styles.activeDot,
            ]}
          />
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {
    flexGrow: 1,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  slides: { alignItems: 'center' },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, opacity: 0.25 },
  activeDot: { width: 24, opacity: 1 },
});
