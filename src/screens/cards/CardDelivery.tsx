import { cardRoutes, type Card } from '@orilla/contract/cards';
import { getCountryName } from '@orilla/contract/countryNames';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Timeline from '../../components/Timeline';
import { useApi } from '../../contexts/ApiContext';
import { useCardMutation } from '../../hooks/cards/useCardMutation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface CardDeliveryProps {
  card: Card;
}

export default function CardDelivery({
  card: { id, createdAt, shippedAt, deliveryAddress },
}: CardDeliveryProps): ReactElement {
  const { t } = useTranslation('cards');
  const api = useApi();
  const runConfirmed = useConfirmation();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const { formatDay } = useDateFormat();
  const { line1, postalCode, city, country } = deliveryAddress;
  const activation = useCardMutation(() =>
    runConfirmed(
      confirmation =>
        api.request(cardRoutes.activateCard, {
          params: { id },
          body: { confirmation },
        }),
      {
        title: t('delivery.confirm'),
      },
    ),
  );

  return (
    <>
      <Timeline
        steps={[
          {
            title: t('delivery.ordered'),
            status: 'done',
            time: formatDay(createdAt),
          },
          {
            title: t(shippedAt ? 'delivery.shipped' : 'delivery.preparing'),
            status: shippedAt ? 'done' : 'current',
            time: shippedAt ? formatDay(shippedAt) : undefined,
            description: `${line1}, ${postalCode} ${city}, ${getCountryName(country, language)}`,
          },
          {
            title: t('delivery.activation'),
            status: shippedAt ? 'current' : 'upcoming',
          },
        ]}
      />
      {activation.error && (
        <Notice tone="error" message={getErrorMessage(activation.error)} />
      )}
      {shippedAt !== null && (
        <Button
          label={t('delivery.activate')}
          loading={activation.isPending}
          disabled={!isOnline}
          onPress={activation.mutate}
        />
      )}
    </>
  );
}
