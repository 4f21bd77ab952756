import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import CardsIntroduction from './CardsIntroduction';

export default function CardOffersScreen(): ReactElement {
  const { t } = useTranslation('cards');

  return (
    <Screen title={t('offers.title')}>
      <CardsIntroduction />
    </Screen>
  );
}
