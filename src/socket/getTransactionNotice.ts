import type {
  Transaction,
  TransactionType,
} from '@orilla/contract/transactions';

export type TransactionNotice =
  'received' | 'incoming' | 'queued' | 'delivered' | 'failed' | 'reversed';

const INCOMING_TYPES: TransactionType[] = ['deposit', 'transfer_in'];
/** The server sends a notice for each change of these. */
const CARD_TYPES: TransactionType[] = ['card_payment', 'atm', 'refund'];
const OUTGOING_TYPES: TransactionType[] = [
  'withdrawal',
  'transfer_out',
  'bill',
  'topup',
];

/** Returns null for a change that the holder has just made, such as an exchange. */
export function getTransactionNotice({
  type,
  status,
  queued,
  createdAt,
  completedAt,
}: Transaction): TransactionNotice | null {
  const isInstantTransfer =
    type === 'transfer_out' && completedAt === createdAt;
  if (isInstantTransfer || CARD_TYPES.includes(type)) {
    return null;
  }
  if (status === 'failed' || status === 'reversed') {
    return status;
  }
  if (INCOMING_TYPES.includes(type)) {
    if (status === 'completed') {
      return 'received';
    }
    return queued ? 'queued' : 'incoming';
  }
  return OUTGOING_TYPES.includes(type) && status === 'completed'
    ? 'delivered'
    : null;
}
