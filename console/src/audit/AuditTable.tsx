import { Link, Typography } from '@mui/material';
import type { AuditEntry } from '@orilla/contract/staff/audit';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import HolderLink from '../components/HolderLink';
import PagedTable from '../components/PagedTable';
import Timestamp from '../components/Timestamp';
import { formatEnumValue } from '../format';

const Column = DataTable.Col<AuditEntry>;

interface AuditTableProps {
  staffId?: string;
  profileId?: string;
}

export default function AuditTable(filter: AuditTableProps): ReactElement {
  return (
    <PagedTable
      resource="audit-log"
      filter={filter}
      emptyMessage="No actions have been recorded yet."
    >
      <Column
        label="Time"
        render={entry => <Timestamp value={entry.createdAt} />}
      />
      <Column
        label="Staff member"
        render={({ staffId, staffName }) =>
          staffId ? (
            <Link component={RouterLink} to={`/audit-log?staffId=${staffId}`}>
              {staffName}
            </Link>
          ) : (
            'Server command'
          )
        }
      />
      <Column label="Action" render={entry => formatEnumValue(entry.action)} />
      <Column
        label="Holder"
        render={({ profileId, holderName }) =>
          profileId && <HolderLink profileId={profileId} name={holderName} />
        }
      />
      <Column
        label="Record"
        render={({ targetName, targetId }) =>
          targetName ?? (
            <Typography variant="caption" color="textSecondary" noWrap>
              {targetId}
            </Typography>
          )
        }
      />
    </PagedTable>
  );
}
