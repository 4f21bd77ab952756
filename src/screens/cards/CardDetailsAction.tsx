import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import { useApi } from '../../contexts/ApiContext';
import { useCardSecret } from '../../hooks/cards/useCardSecret';
import { useProfile } from '../../hooks/useProfile';
import SecretAction from './SecretAction';

function groupCardNumber(number: string): string {
  return number.replace(/\d{4}(?=\d)/g, '$& ');
}

interface CardDetailsActionProps {
  card: Card;
}

export default function CardDetailsAction({
  card: { id, last4, expiry },
}: CardDetailsActionProps): ReactElement {
  const { t } = useTranslation('cards');
  const api = useApi();
  const fullName = useProfile().data?.fullName;
  const cardSecret = useCardSecret(
    confirmation =>
      api.request(cardRoutes.revealDetails, {
        params: { id },
        body: { confirmation },
      }),
    t('details.confirm'),
  );
  const details = cardSecret.reveal?.secret;

  return (
    <SecretAction
      icon="eye-outline"
      label={t('details.action')}
      title={t('details.title')}
      cardSecret={cardSecret}
    >
      <DetailList>
        <DetailRow
          variant="stacked"
          label={t('details.number')}
          value={details ? groupCardNumber(details.number) : `···· ${last4}`}
          copyValue={details?.number}
        />
        <DetailRow
          variant="stacked"
          label={t('details.expiry')}
          value={expiry}
          copyValue={expiry ?? undefined}
        />
        <DetailRow
          variant="stacked"
          label={t('details.cvv')}
          value={details?.cvv ?? '···'}
          copyValue={details?.cvv}
        />
        <DetailRow
          variant="stacked"
          label={t('details.name')}
          value={fullName}
          copyValue={fullName}
        />
      </DetailList>
    </SecretAction>
  );
}
