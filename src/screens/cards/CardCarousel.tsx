import type { Card } from '@orilla/contract/cards';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import CardFace from '../../components/cards/CardFace';
import PillSwitch from '../../components/PillSwitch';
import { layout, spacing } from '../../theme';

interface CardCarouselProps {
  cards: Card[];
  selectedCard: Card;
  onSelect(cardId: string): void;
}

export default function CardCarousel({
  cards,
  selectedCard,
  onSelect,
}: CardCarouselProps): ReactElement {
  const { t } = useTranslation('cards');
  const width = Math.min(useSafeAreaFrame().width, layout.maxContentWidth);
  const scrollView = useRef<ScrollView>(null);
  const visibleIndex = useRef(0);
  const selectedIndex = cards.indexOf(selectedCard);

  // An animation would select each card that it passes.
  const scrollToSelection = useCallback(
    () =>
      scrollView.current?.scrollTo({
        x: selectedIndex * width,
        animated: false,
      }),
    [selectedIndex, width],
  );

  useEffect(() => {
    if (visibleIndex.current !== selectedIndex) {
      scrollToSelection();
    }
  }, [selectedIndex, scrollToSelection]);

  function handleScroll(offset: number): void {
    const index = Math.round(offset / width);
    const card = cards[index];
    if (card && index !== visibleIndex.current) {
      visibleIndex.current = index;
      onSelect(card.id);
    }
  }

  return (
    <>
      {cards.length > 1 && (
        <PillSwitch
          label={t('title')}
          options={cards.map(({ id, program }) => ({
            value: id,
            label: t(`programs.${program}.region`),
          }))}
          value={selectedCard.id}
          onChange={onSelect}
        />
      )}
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        scrollEnabled={cards.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          handleScroll(nativeEvent.contentOffset.x)
        }
        onContentSizeChange={scrollToSelection}
        style={styles.carousel}
      >
        {cards.map(card => (
          <View
            key={card.id}
            aria-hidden={card !== selectedCard}
            style={[styles.page, { width }]}
          >
            <CardFace program={card.program} card={card} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.md },
  page: { paddingHorizontal: spacing.md },
});
