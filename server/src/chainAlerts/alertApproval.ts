import type { Network } from '@orilla/contract/currency';
import type { AlertResolution } from '@orilla/contract/staff/chainAlerts';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { resolveAlert } from '../rails/chains/resolveAlert';
import { toReference } from '../transactions/reference';

interface AlertPayload extends AlertResolution {
  alertId: string;
  network: Network;
  /** The hash of the transfer, or else the address that sent the transaction. */
  subject: string;
}

export const alertApproval: ApprovalKind<AlertPayload> = {
  name: 'chain_alert_resolution',
  getSummary({ network, subject, paidPayoutId, evidence }) {
    const effect = paidPayoutId
      ? ` and complete payout ${toReference(paidPayoutId)}`
      : '';
    return `Close the ${network} alert about ${subject}${effect}. Evidence: ${evidence}`;
  },
  applyAction: (ledger, { alertId, paidPayoutId }) =>
    resolveAlert(ledger, alertId, paidPayoutId),
};
