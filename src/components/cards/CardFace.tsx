import { CARD_PROGRAMS, type CardProgram } from '@orilla/contract/cardPrograms';
import type { Card } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { cardFaceColors, frozenCardOverlay } from '../../theme/cardColors';
import Badge from '../Badge';
import Text from '../Text';
import CardArtwork from './CardArtwork';

// The card has a fixed shape, so its text cannot grow as far as other text.
const MAX_FONT_SCALE = 1.2;

interface CardFaceProps {
  program: CardProgram;
  /** Without it the face shows an offer. */
  card?: Card;
}

export default function CardFace({
  program,
  card,
}: CardFaceProps): ReactElement {
  const { t } = useTranslation('cards');
  const colors = cardFaceColors[program];
  const isFrozen = card?.status === 'frozen';
  const caption = card
    ? [t('face.paysFrom', { currency: card.fundingCurrency }), card.expiry]
        .filter(Boolean)
        .join(' · ')
    : t(`programs.${program}.issuer`);

  return (
    <CardArtwork accessible program={program} style={styles.card}>
      {isFrozen && <View style={styles.frozenOverlay} />}
      <View style={styles.header}>
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ color: colors.wordmark }}
        >
          orilla
        </Text>
        {card && card.status !== 'active' && (
          <Badge
            label={t(`status.${card.status}`)}
            tone="info"
            icon={isFrozen ? 'snowflake' : 'truck-outline'}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.details}>
          <Text
            variant="subheading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ color: colors.text }}
          >
            {card?.last4
              ? `···· ${card.last4}`
              : t(`programs.${program}.region`)}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ color: colors.muted }}
          >
            {caption}
          </Text>
        </View>
        <Text
          variant={program === 'PE_MC' ? 'button' : 'heading'}
          allowFontScaling={false}
          style={{ color: colors.text }}
        >
          {CARD_PROGRAMS[program].network}
        </Text>
      </View>
    </CardArtwork>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', padding: 20 },
  frozenOverlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: frozenCardOverlay,
  },
  header: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  details: { flex: 1 },
});
