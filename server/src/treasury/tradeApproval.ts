import type { Trade } from '@orilla/contract/staff/treasury';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { formatSummaryAmount } from '../approvals/formatSummaryAmount';
import { enqueueJob } from '../jobs/job';
import { negateAmount } from '../ledger/journal';
import { enforceExposureLimitsJob } from './enforceExposureLimits';

/** A recorded trade can lift the exposure limit, so it takes two staff members. */
export const tradeApproval: ApprovalKind<Trade> = {
  name: 'treasury_trade',
  getSummary: ({ currency, side, amount }) =>
    `Record that the house ${side} ${formatSummaryAmount(amount, currency)}`,
  async applyAction({ database }, { currency, side, amount }, approval) {
    await database
      .insertInto('treasuryTrades')
      .values({
        approvalId: approval.id,
        currency,
        amount: side === 'bought' ? amount : negateAmount(amount),
      })
      .execute();
    await enqueueJob(database, enforceExposureLimitsJob, {});
  },
};
