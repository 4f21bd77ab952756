import { CURRENCIES } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormHeading from '../../components/auth/FormHeading';
import CurrencyIcon from '../../components/CurrencyIcon';
import RoundIcon from '../../components/RoundIcon';
import { spacing } from '../../theme';
import ShoreIllustration, { ARC_ICON_SIZE } from './ShoreIllustration';

export const SLIDE_NAMES = ['hold', 'send', 'protect'] as const;
type SlideName = (typeof SLIDE_NAMES)[number];

const ILLUSTRATIONS: Record<SlideName, ReactElement> = {
  hold: (
    <ShoreIllustration>
      {CURRENCIES.map(currency => (
        <CurrencyIcon key={currency} currency={currency} size={ARC_ICON_SIZE} />
      ))}
    </ShoreIllustration>
  ),
  send: (
    <ShoreIllustration>
      <CurrencyIcon currency="EUR" size={ARC_ICON_SIZE} />
      <RoundIcon icon="send-outline" size={ARC_ICON_SIZE} />
      <RoundIcon icon="home-heart" tone="success" size={ARC_ICON_SIZE} />
    </ShoreIllustration>
  ),
  protect: (
    <ShoreIllustration>
      <RoundIcon icon="dialpad" size={ARC_ICON_SIZE} />
      <RoundIcon icon="shield-check" tone="success" size={ARC_ICON_SIZE} />
      <RoundIcon icon="fingerprint" size={ARC_ICON_SIZE} />
    </ShoreIllustration>
  ),
};

interface WelcomeSlideProps {
  name: SlideName;
  width: number;
}

export default function WelcomeSlide({
  name,
  width,
}: WelcomeSlideProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View style={[styles.slide, { width }]}>
      {ILLUSTRATIONS[name]}
      <FormHeading
        align="center"
        title={t(`welcome.slides.${name}.title`)}
        message={t(`welcome.slides.${name}.message`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slide: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
});
