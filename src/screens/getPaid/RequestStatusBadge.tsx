import type { PaymentRequest } from '@orilla/contract/paymentRequests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<PaymentRequest['status'], Tone> = {
  open: 'warning',
  paid: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface RequestStatusBadgeProps {
  status: PaymentRequest['status'];
}

export default function RequestStatusBadge({
  status,
}: RequestStatusBadgeProps): ReactElement {
  const { t } = useTranslation('getPaid');

  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
