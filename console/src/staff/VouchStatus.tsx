import {
  staffMemberRoutes,
  type StaffMember,
} from '@orilla/contract/staff/members';
import type { ReactElement } from 'react';
import { useGetIdentity } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import StatusBadge from '../components/StatusBadge';

interface VouchStatusProps {
  member: StaffMember;
}

export default function VouchStatus({
  member: { id, fullName, email, status, sponsorIds },
}: VouchStatusProps): ReactElement {
  const { identity } = useGetIdentity();
  const isSelfOrSponsor = [id, ...sponsorIds].some(
    staffId => staffId === identity?.id,
  );

  if (sponsorIds.length === 0) {
    return <>Yes</>;
  }
  if (isSelfOrSponsor || status === 'disabled') {
    return <StatusBadge status="pending" label="Not yet" />;
  }
  return (
    <ActionButton
      label="Vouch"
      title={`Vouch for ${fullName}?`}
      description={`First ask them, in person or on a call, whether they alone sign in as ${email}. They can then approve the requests of the admin who set up their account.`}
      successMessage="Vouched for"
      onSubmit={() =>
        sendRequest(staffMemberRoutes.vouchForMember, { params: { id } })
      }
    />
  );
}
