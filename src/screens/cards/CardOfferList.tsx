import type { CardOffer } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CardArtwork from '../../components/cards/CardArtwork';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import { useCardOffers } from '../../hooks/cards/useCardOffers';
import { useCards } from '../../hooks/cards/useCards';
import { useOpenCard } from '../../hooks/cards/useOpenCard';

export default function CardOfferList(): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const openCard = useOpenCard();
  const query = useCardOffers();
  const cards = useCards().data ?? [];

  function renderOffer({ program, unmetConditions }: CardOffer): ReactElement {
    const card = cards.find(candidate => candidate.program === program);
    const availability = card ? 'owned' : (unmetConditions[0] ?? 'eligible');
    return (
      <ListRow
        key={program}
        left={<CardArtwork program={program} style={styles.thumbnail} />}
        title={t(`programs.${program}.name`)}
        subtitle={t(`offers.availability.${availability}`)}
        onPress={() =>
          card ? openCard(card.id) : navigate('CardOffer', { program })
        }
      />
    );
  }

  return (
    <QueryView variant="section" query={query}>
      {offers => <ListGroup>{offers.map(renderOffer)}</ListGroup>}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, borderRadius: 6 },
});
