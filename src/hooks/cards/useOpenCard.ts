import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/types';

/** Returns a function that goes back to the Cards tab and selects a card. */
export function useOpenCard(): (cardId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  return cardId =>
    navigation.popTo('Tabs', { screen: 'Cards', params: { cardId } });
}
