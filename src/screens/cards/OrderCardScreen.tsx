import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { cardRoutes } from '@orilla/contract/cards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useApi } from '../../contexts/ApiContext';
import { useProfile } from '../../hooks/useProfile';
import { useWallet } from '../../hooks/wallets/useWallet';
import type { ScreenProps } from '../../navigation/types';
import CardOrderForm from './CardOrderForm';
import FundingWalletRow from './FundingWalletRow';

export default function OrderCardScreen({
  route,
}: ScreenProps<'OrderCard'>): ReactElement {
  const { program } = route.params;
  const { t } = useTranslation('cards');
  const api = useApi();
  const country = useProfile().data?.residenceCountry ?? '';
  const [currency, setCurrency] = useState(CARD_PROGRAMS[program].currency);
  const walletQuery = useWallet(currency);
  const fundingWalletId = walletQuery.data?.id;
  const title = t(`programs.${program}.name`);

  if (!fundingWalletId) {
    return (
      <Screen title={title}>
        <QueryFallback query={walletQuery} />
      </Screen>
    );
  }
  return (
    <CardOrderForm
      title={title}
      submitLabel={t('order.submit')}
      initialAddress={{ line1: '', city: '', postalCode: '', country }}
      sendOrder={({ body, idempotencyKey }) =>
        api.request(cardRoutes.orderCard, {
          body: { ...body, program, fundingWalletId },
          idempotencyKey,
        })
      }
    >
      <ListGroup>
        <FundingWalletRow
          currency={currency}
          onSelect={wallet => setCurrency(wallet.currency)}
        />
      </ListGroup>
    </CardOrderForm>
  );
}
