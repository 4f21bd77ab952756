import type { CardProgram } from '@orilla/contract/cardPrograms';
import type { Card } from '@orilla/contract/cards';
import CardActivityScreen from '../../screens/cards/CardActivityScreen';
import CardLimitsScreen from '../../screens/cards/CardLimitsScreen';
import CardOfferScreen from '../../screens/cards/CardOfferScreen';
import CardOffersScreen from '../../screens/cards/CardOffersScreen';
import DisputeScreen from '../../screens/cards/DisputeScreen';
import OrderCardScreen from '../../screens/cards/OrderCardScreen';
import ReplaceCardScreen from '../../screens/cards/ReplaceCardScreen';
import type { FlowScreens } from '../types';

export type CardParams = {
  CardOffers: undefined;
  CardOffer: { program: CardProgram };
  OrderCard: { program: CardProgram };
  ReplaceCard: { card: Card };
  CardLimits: { cardId: string };
  CardActivity: { cardId: string };
  Dispute: { transactionId: string; merchantName: string };
};

export const cardScreens: FlowScreens<CardParams> = {
  CardOffers: CardOffersScreen,
  CardOffer: CardOfferScreen,
  OrderCard: OrderCardScreen,
  ReplaceCard: ReplaceCardScreen,
  CardLimits: CardLimitsScreen,
  CardActivity: CardActivityScreen,
  Dispute: DisputeScreen,
};
