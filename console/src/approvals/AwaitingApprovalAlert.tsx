import { Alert, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';

export default function AwaitingApprovalAlert(): ReactElement {
  return (
    <Alert severity="info">
      A request is waiting for a second staff member under{' '}
      <Link component={RouterLink} to="/approvals" underline="always">
        Approvals
      </Link>
      .
    </Alert>
  );
}
