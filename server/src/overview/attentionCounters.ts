import { countPendingApprovals } from '../approvals/listApprovals';
import { countOpenAlerts } from '../chainAlerts/listAlerts';
import type { ServerContext } from '../context';
import { countPendingChecks } from '../kyc/countPendingChecks';
import { countFilesToReview } from '../rails/sepa/files/listFiles';
import {
  countReconciliationProblems,
  countShortfalls,
} from '../reconciliation/listReconciliations';
import { countPendingRecoveries } from '../recovery/listRecoveries';
import { isOutgoingPaused } from '../restore/pause';
import { countOverdueMaintenance } from '../restrictions/listRestrictions';
import { countStuckPayments } from '../stuckPayments/listPayments';
import { countHeldItems } from '../suspense/listItems';
import { countOpenTickets } from '../tickets/countOpenTickets';
import {
  countExposuresOverLimit,
  countOutdatedPrices,
} from '../treasury/listPositions';

type AttentionCounter = (context: ServerContext) => Promise<number>;

/** A console resource shows a counter by naming its key in `attentionLabels`. */
export const ATTENTION_COUNTERS: Record<string, AttentionCounter> = {
  identityChecks: countPendingChecks,
  openTickets: countOpenTickets,
  pendingRecoveries: countPendingRecoveries,
  pendingApprovals: countPendingApprovals,
  outdatedPrices: countOutdatedPrices,
  exposuresOverLimit: countExposuresOverLimit,
  overdueMaintenance: countOverdueMaintenance,
  heldSuspenseItems: countHeldItems,
  bankFilesToReview: countFilesToReview,
  stuckPayments: countStuckPayments,
  reconciliationProblems: countReconciliationProblems,
  shortfalls: countShortfalls,
  chainAlerts: countOpenAlerts,
  outgoingPaused: async ({ database }) =>
    Number(await isOutgoingPaused(database)),
};
