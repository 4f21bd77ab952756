import { billKind } from '../bills/billKind';
import { payoutKind } from '../payouts/payoutKind';
import { topupKind } from '../topups/topupKind';
import type { OutgoingKind } from './OutgoingKind';

export const OUTGOING_KINDS = {
  payout: payoutKind,
  bill: billKind,
  topup: topupKind,
} satisfies Record<string, OutgoingKind>;

export type OutgoingKindName = keyof typeof OUTGOING_KINDS;
