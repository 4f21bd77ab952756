import {
  CARD_PROGRAMS,
  type CardCondition,
} from '@orilla/contract/cardPrograms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardFace from '../../components/cards/CardFace';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useCardOffers } from '../../hooks/cards/useCardOffers';
import type { ScreenProps } from '../../navigation/types';
import CardConditions from './CardConditions';

export default function CardOfferScreen({
  route,
  navigation,
}: ScreenProps<'CardOffer'>): ReactElement {
  const { program } = route.params;
  const { t } = useTranslation(['cards', 'common']);
  const query = useCardOffers();
  const offer = query.data?.find(candidate => candidate.program === program);
  const unmetCondition = offer?.unmetConditions[0];
  const { currency } = CARD_PROGRAMS[program];
  const fixes: Record<CardCondition, () => void> = {
    identity: () => navigation.navigate('Identity'),
    iban: () => navigation.navigate('Iban'),
    wallet: () => navigation.navigate('WalletDetail', { currency }),
  };

  return (
    <Screen
      title={t(`programs.${program}.name`)}
      footer={
        unmetCondition ? (
          <Button
            label={t(`conditions.${unmetCondition}.action`)}
            onPress={fixes[unmetCondition]}
          />
        ) : (
          <Button
            label={t('offers.order')}
            disabled={!offer}
            onPress={() => navigation.navigate('OrderCard', { program })}
          />
        )
      }
    >
      <CardFace program={program} />
      <SectionHeader title={t('offers.conditionsTitle')} />
      <QueryView variant="section" query={query}>
        {() => offer && <CardConditions offer={offer} />}
      </QueryView>
      <SectionHeader title={t('offers.termsTitle')} />
      <DetailList>
        <DetailRow label={t('offers.usage')} value={t('offers.worldwide')} />
        <DetailRow
          label={t('offers.currency')}
          value={t(`common:currencies.${currency}`)}
        />
        <DetailRow label={t('fundingWallet')} value={t('offers.anyWallet')} />
        <DetailRow label={t('offers.cardFee')} value={t('offers.noFee')} />
        <DetailRow label={t('offers.exchangeFee')} value={t('offers.noFee')} />
      </DetailList>
    </Screen>
  );
}
