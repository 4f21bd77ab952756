import { cardRoutes } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useApi } from '../../contexts/ApiContext';
import type { ScreenProps } from '../../navigation/types';
import CardOrderForm from './CardOrderForm';

export default function ReplaceCardScreen({
  route,
}: ScreenProps<'ReplaceCard'>): ReactElement {
  const { id, last4, deliveryAddress } = route.params.card;
  const { t } = useTranslation('cards');
  const api = useApi();

  return (
    <CardOrderForm
      title={t('replace.title')}
      submitLabel={t('replace.submit')}
      initialAddress={deliveryAddress}
      sendOrder={request =>
        api.request(cardRoutes.replaceCard, { ...request, params: { id } })
      }
    >
      <Notice
        icon="snowflake"
        title={t('replace.noticeTitle', { last4 })}
        message={t('replace.noticeMessage')}
      />
    </CardOrderForm>
  );
}
