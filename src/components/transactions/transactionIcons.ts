import type {
  TransactionStatus,
  TransactionType,
} from '@orilla/contract/transactions';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

interface TintedIcon {
  icon: IconName;
  tone: Tone;
}

export const TYPE_ICONS: Record<TransactionType, TintedIcon> = {
  deposit: { icon: 'arrow-down', tone: 'success' },
  withdrawal: { icon: 'arrow-up', tone: 'neutral' },
  exchange_out: { icon: 'swap-horizontal', tone: 'info' },
  exchange_in: { icon: 'swap-horizontal', tone: 'info' },
  transfer_out: { icon: 'send-outline', tone: 'neutral' },
  transfer_in: { icon: 'arrow-bottom-left', tone: 'success' },
  card_payment: { icon: 'credit-card-outline', tone: 'neutral' },
  atm: { icon: 'cash', tone: 'neutral' },
  bill: { icon: 'receipt-text-outline', tone: 'neutral' },
  topup: { icon: 'cellphone', tone: 'neutral' },
  refund: { icon: 'arrow-u-left-top', tone: 'success' },
  adjustment: { icon: 'plus-minus-variant', tone: 'neutral' },
};

export const STATUS_ICONS: Record<TransactionStatus, TintedIcon> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  completed: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'error' },
  reversed: { icon: 'arrow-u-left-top', tone: 'info' },
};
