import { RECOVERY_DELAY_HOURS } from '@orilla/contract/recovery';
import {
  staffRecoveryRoutes,
  type Recovery,
} from '@orilla/contract/staff/recoveries';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';

interface RecoveryActionsProps {
  recovery: Recovery;
}

export default function RecoveryActions({
  recovery: { id, status, profileId, firstApproverId, firstCheckPhotos },
}: RecoveryActionsProps): ReactElement {
  const { identity: staffMember } = useGetIdentity();
  const navigate = useNavigate();
  const canApprove =
    status === 'pending' &&
    profileId !== null &&
    firstApproverId !== staffMember?.id;
  const isFinalApproval = firstCheckPhotos !== null || firstApproverId !== null;

  async function rejectRecovery(): Promise<void> {
    await sendRequest(staffRecoveryRoutes.rejectRecovery, { params: { id } });
    navigate('/recoveries');
  }

  return (
    <>
      {(status === 'pending' || status === 'approved') && (
        <ActionButton
          variant="secondary"
          label="Reject"
          title="Reject this request?"
          description="The requester gets an e-mail without a reason, and can try again."
          successMessage="Request rejected"
          isDestructive
          onSubmit={rejectRecovery}
        />
      )}
      {canApprove && (
        <ActionButton
          variant="primary"
          label="Approve"
          title="Is this the account’s holder?"
          description={
            isFinalApproval
              ? `The current contacts are told now. Unless the holder cancels, the e-mail, phone and PIN are replaced in ${RECOVERY_DELAY_HOURS} hours.`
              : 'A second staff member must also approve this request.'
          }
          successMessage="Approval saved"
          onSubmit={() =>
            sendRequest(staffRecoveryRoutes.approveRecovery, { params: { id } })
          }
        />
      )}
    </>
  );
}
