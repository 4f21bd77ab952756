import type { WalletStatus } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import Badge from '../Badge';

const STATUS_TONES: Record<WalletStatus, Tone> = {
  active: 'success',
  maintenance: 'warning',
  frozen: 'info',
};

interface WalletStatusBadgeProps {
  status: WalletStatus;
}

export default function WalletStatusBadge({
  status,
}: WalletStatusBadgeProps): ReactElement {
  const { t } = useTranslation('wallets');

  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
