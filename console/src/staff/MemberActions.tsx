import {
  staffMemberRoutes,
  type Invitation,
  type StaffMember,
} from '@orilla/contract/staff/members';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import RowActions from '../components/RowActions';

interface MemberActionsProps {
  member: StaffMember;
  onReset(invitation: Invitation): void;
}

export default function MemberActions({
  member: { id, fullName, role, status },
  onReset,
}: MemberActionsProps): ReactElement | null {
  const { identity } = useGetIdentity();
  const { updateMember, resetAuthenticator } = staffMemberRoutes;
  const params = { id };
  const otherRole = role === 'admin' ? 'agent' : 'admin';

  if (id === identity?.id) {
    return null;
  }
  if (status === 'disabled') {
    return (
      <ActionButton
        label="Enable"
        title={`Enable ${fullName}?`}
        description="They can sign in again with the same authenticator."
        successMessage="Access restored"
        onSubmit={() =>
          sendRequest(updateMember, { params, body: { isDisabled: false } })
        }
      />
    );
  }
  return (
    <RowActions>
      <ActionButton
        label={`Make ${otherRole}`}
        title={`Make ${fullName} an ${otherRole}?`}
        description="They will need to sign in again."
        successMessage="Role changed"
        onSubmit={() =>
          sendRequest(updateMember, { params, body: { role: otherRole } })
        }
      />
      <ActionButton
        label="Reset authenticator"
        title={`Reset the authenticator of ${fullName}?`}
        description="They are signed out, and need a new link and another admin to vouch for them. First confirm, other than by e-mail, that they asked for this."
        onSubmit={() =>
          sendRequest(resetAuthenticator, { params }).then(onReset)
        }
      />
      <ActionButton
        label="Disable"
        title={`Disable ${fullName}?`}
        description="They are signed out at once. Their actions stay in the audit log."
        successMessage="Access removed"
        isDestructive
        onSubmit={() =>
          sendRequest(updateMember, { params, body: { isDisabled: true } })
        }
      />
    </RowActions>
  );
}
