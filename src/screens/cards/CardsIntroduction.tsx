import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardArtwork from '../../components/cards/CardArtwork';
import Text from '../../components/Text';
import { brandColors, radius, spacing } from '../../theme';
import CardOfferList from './CardOfferList';

export default function CardsIntroduction(): ReactElement {
  const { t } = useTranslation('cards');

  return (
    <>
      <View aria-hidden style={styles.illustration}>
        <CardArtwork program="AR_VISA" style={[styles.card, styles.leftCard]} />
        <CardArtwork program="PE_MC" style={[styles.card, styles.rightCard]} />
        <CardArtwork program="EU_VISA" style={[styles.card, styles.frontCard]}>
          <Text
            variant="heading"
            allowFontScaling={false}
            style={styles.wordmark}
          >
            orilla
          </Text>
        </CardArtwork>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {t('introduction.title')}
        </Text>
        <Text color="muted" align="center">
          {t('introduction.message')}
        </Text>
      </View>
      <CardOfferList />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 184, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', width: 170, borderRadius: radius.control },
  leftCard: {
    transform: [{ translateX: -52 }, { translateY: -14 }, { rotate: '-12deg' }],
  },
  rightCard: {
    transform: [{ translateX: 52 }, { translateY: -14 }, { rotate: '12deg' }],
  },
  frontCard: { width: 190, transform: [{ translateY: 30 }] },
  wordmark: { margin: 12, color: brandColors.gold },
  texts: { gap: spacing.xs, paddingBottom: spacing.sm },
});
