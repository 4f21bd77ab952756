import { payoutKind } from '../payouts/payoutKind';
import type { OutgoingKind } from './OutgoingKind';

export const OUTGOING_KINDS = {
  payout: payoutKind,
} satisfies Record<string, OutgoingKind>;

export type OutgoingKindName = keyof typeof OUTGOING_KINDS;
