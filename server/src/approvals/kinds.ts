import { alertApproval } from '../chainAlerts/alertApproval';
import {
  railCorrectionApproval,
  walletCorrectionApproval,
} from '../corrections/correctionApprovals';
import { importApproval } from '../rails/sepa/files/uploadFile';
import { resumptionApproval } from '../restore/resumption';
import { settlementApproval } from '../stuckPayments/settlementApproval';
import { resolutionApproval } from '../suspense/resolutionApproval';
import { tradeApproval } from '../treasury/tradeApproval';
import { priceApproval } from '../treasury/setTreasuryPrice';
import type { ApprovalKind } from './ApprovalKind';

const APPROVAL_KINDS: ApprovalKind[] = [
  priceApproval,
  tradeApproval,
  resolutionApproval,
  importApproval,
  settlementApproval,
  walletCorrectionApproval,
  railCorrectionApproval,
  alertApproval,
  resumptionApproval,
];

export function getApprovalKind(name: string): ApprovalKind {
  const kind = APPROVAL_KINDS.find(candidate => candidate.name === name);
  if (!kind) {
    throw new Error(`Approval kind "${name}" is not registered`);
  }
  return kind;
}
