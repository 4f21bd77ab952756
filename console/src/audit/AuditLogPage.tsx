import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router-dom';
import Page from '../components/Page';
import AuditTable from './AuditTable';

export default function AuditLogPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const staffId = searchParams.get('staffId') ?? undefined;

  return (
    <Page
      title="Audit log"
      subtitle="Everything that staff have done. Entries can’t be changed or removed."
      actions={
        staffId && (
          <Button component={Link} to="/audit-log" variant="outlined">
            Show all staff
          </Button>
        )
      }
    >
      <AuditTable staffId={staffId} />
    </Page>
  );
}
