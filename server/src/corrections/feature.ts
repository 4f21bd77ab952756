import {
  correctionRoutes,
  type Correction,
} from '@orilla/contract/staff/corrections';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { requestApproval } from '../approvals/requestApproval';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import type { Feature } from '../Feature';
import { assertHolderExists } from '../holders/assertHolderExists';
import { registerRoute } from '../http/registerRoute';
import { assertValidPrecision } from '../ledger/amounts';
import type { StaffSession } from '../staff/StaffSession';
import {
  railCorrectionApproval,
  walletCorrectionApproval,
} from './correctionApprovals';

async function requestCorrection<
  Payload extends Correction & { profileId?: string },
>(
  context: ServerContext,
  session: StaffSession,
  kind: ApprovalKind<Payload>,
  payload: Payload,
): Promise<{ approvalId: string }> {
  const { amount, currency, profileId } = payload;
  assertValidPrecision(amount, currency);
  if (profileId) {
    await assertHolderExists(context.database, profileId);
  }
  const approvalId = await withTransaction(context, transaction =>
    requestApproval(transaction, session, { kind, payload, profileId }),
  );
  return { approvalId };
}

export const correctionsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, correctionRoutes.correctWallet, ({ session, body }) =>
      requestCorrection(context, session, walletCorrectionApproval, body),
    );
    registerRoute(api, correctionRoutes.correctRail, ({ session, body }) =>
      requestCorrection(context, session, railCorrectionApproval, body),
    );
  },
};
