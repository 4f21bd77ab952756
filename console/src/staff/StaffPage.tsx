import { Link, Typography } from '@mui/material';
import type { Invitation, StaffMember } from '@orilla/contract/staff/members';
import { useState, type ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import StatusBadge from '../components/StatusBadge';
import Timestamp from '../components/Timestamp';
import { formatEnumValue } from '../format';
import InvitationDialog from './InvitationDialog';
import InviteButton from './InviteButton';
import MemberActions from './MemberActions';
import VouchStatus from './VouchStatus';

const Column = DataTable.Col<StaffMember>;

export default function StaffPage(): ReactElement {
  const [invitation, setInvitation] = useState<Invitation>();

  return (
    <Page
      title="Staff"
      subtitle="Until another admin vouches for someone you add or reset, you count as one person in approvals."
      actions={<InviteButton onInvite={setInvitation} />}
    >
      <PagedTable emptyMessage="There are no staff members.">
        <Column
          label="Name"
          render={({ id, fullName, email }) => (
            <>
              <Link component={RouterLink} to={`/audit-log?staffId=${id}`}>
                {fullName}
              </Link>
              <Typography variant="body2" color="textSecondary">
                {email}
              </Typography>
            </>
          )}
          sx={{ minWidth: 200 }}
        />
        <Column label="Role" render={member => formatEnumValue(member.role)} />
        <Column
          label="Status"
          render={member => <StatusBadge status={member.status} />}
        />
        <Column
          label="Vouched for"
          render={member => <VouchStatus member={member} />}
        />
        <Column
          label="Last sign-in"
          render={member => <Timestamp value={member.lastSignInAt} />}
        />
        <Column
          label="Actions"
          align="right"
          render={member => (
            <MemberActions member={member} onReset={setInvitation} />
          )}
        />
      </PagedTable>
      {invitation && (
        <InvitationDialog
          invitation={invitation}
          onClose={() => setInvitation(undefined)}
        />
      )}
    </Page>
  );
}
