import {
  approvalRoutes,
  type Approval,
  type ApprovalDecision,
} from '@orilla/contract/staff/approvals';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import RowActions from '../components/RowActions';

interface ApprovalActionsProps {
  approval: Approval;
}

export default function ApprovalActions({
  approval: { id, summary, requesterId },
}: ApprovalActionsProps): ReactElement {
  const { identity } = useGetIdentity();

  function sendDecision(decision: ApprovalDecision): Promise<unknown> {
    return sendRequest(approvalRoutes.decideApproval, {
      params: { id },
      body: { decision },
    });
  }

  if (identity?.id === requesterId) {
    return (
      <ActionButton
        label="Withdraw"
        title="Withdraw your request?"
        description={summary}
        successMessage="Request withdrawn"
        onSubmit={() => sendDecision('rejected')}
      />
    );
  }
  return (
    <RowActions>
      <ActionButton
        label="Reject"
        title="Reject this request?"
        description={summary}
        successMessage="Request rejected"
        isDestructive
        onSubmit={() => sendDecision('rejected')}
      />
      <ActionButton
        label="Approve"
        title="Approve and apply it now?"
        description={summary}
        successMessage="Approved and applied"
        onSubmit={() => sendDecision('approved')}
      />
    </RowActions>
  );
}
