import { cardProgramSchema } from '@orilla/contract/cardPrograms';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import ListSkeleton from '../../components/ListSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useCards } from '../../hooks/cards/useCards';
import type { TabParamList } from '../../navigation/tabs';
import CardCarousel from './CardCarousel';
import CardPanel from './CardPanel';
import CardsIntroduction from './CardsIntroduction';

type TabProps = BottomTabScreenProps<TabParamList, 'Cards'>;

export default function CardsScreen(): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const { setParams } = useNavigation<TabProps['navigation']>();
  const { params } = useRoute<TabProps['route']>();
  const queryClient = useQueryClient();
  const query = useCards();
  const cards = query.data ?? [];
  const selectedCard =
    cards.find(card => card.id === params?.cardId) ?? cards[0];
  const canAddCard =
    selectedCard && cards.length < cardProgramSchema.options.length;

  return (
    <Screen
      variant="large"
      title={t('title')}
      headerRight={
        canAddCard && (
          <IconButton
            icon="plus"
            label={t('offers.title')}
            onPress={() => navigate('CardOffers')}
          />
        )
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      contentStyle={styles.content}
    >
      <StaleDataNotice query={query} />
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={210} />
            <ListSkeleton />
          </>
        }
      >
        {() =>
          selectedCard ? (
            <>
              <CardCarousel
                cards={cards}
                selectedCard={selectedCard}
                onSelect={cardId => setParams({ cardId })}
              />
              <CardPanel key={selectedCard.id} card={selectedCard} />
            </>
          ) : (
            <CardsIntroduction />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
