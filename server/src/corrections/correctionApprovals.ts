import type {
  Correction,
  RailCorrection,
  WalletCorrection,
} from '@orilla/contract/staff/corrections';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { formatSummaryAmount } from '../approvals/formatSummaryAmount';
import { negateAmount } from '../ledger/journal';
import { postJournal } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { adjustWallet } from './adjustWallet';

const DIRECTION_VERBS = { increase: 'Increase', decrease: 'Decrease' };

function getSignedAmount({ direction, amount }: Correction): string {
  return direction === 'increase' ? amount : negateAmount(amount);
}

function formatSummary(
  { direction, amount, currency, evidence }: Correction,
  subject: string,
  offset = 'Orilla’s own funds',
): string {
  return `${DIRECTION_VERBS[direction]} ${subject} by ${formatSummaryAmount(amount, currency)}, against ${offset}. Evidence: ${evidence}`;
}

export const walletCorrectionApproval: ApprovalKind<WalletCorrection> = {
  name: 'wallet_correction',
  getSummary: ({ offsetAccount, ...correction }) =>
    formatSummary(
      correction,
      'the holder’s balance',
      offsetAccount === 'house' ? undefined : `the ${offsetAccount} rail`,
    ),
  applyAction: (ledger, { profileId, offsetAccount, ...correction }) =>
    adjustWallet(ledger, {
      profileId,
      currency: correction.currency,
      amount: getSignedAmount(correction),
      houseAccount:
        offsetAccount === 'house' ? 'adjustments' : `rail:${offsetAccount}`,
    }),
};

/** Books the operator's own money as arriving on a rail, or as leaving it if `amount` is negative. */
export function bookOwnFunds(
  ledger: Ledger,
  {
    rail,
    currency,
    amount,
  }: Pick<RailCorrection, 'rail' | 'currency' | 'amount'>,
): Promise<void> {
  return postJournal(ledger, {
    from: `rail:${rail}`,
    to: 'adjustments',
    currency,
    amount,
  });
}

export const railCorrectionApproval: ApprovalKind<RailCorrection> = {
  name: 'rail_correction',
  getSummary: correction =>
    formatSummary(
      correction,
      `the booked balance of the ${correction.rail} rail`,
    ),
  applyAction: (ledger, correction) =>
    bookOwnFunds(ledger, {
      ...correction,
      amount: getSignedAmount(correction),
    }),
};
