import { Alert, Link, Typography } from '@mui/material';
import {
  bankFileRoutes,
  type BankFile,
} from '@orilla/contract/staff/bankFiles';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink, useParams } from 'react-router-dom';
import { useRouteQuery } from '../api/useRouteQuery';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import Page from '../components/Page';
import RecordQueryView from '../components/RecordQueryView';
import Section from '../components/Section';
import Timestamp from '../components/Timestamp';
import BankFileActions from './BankFileActions';
import BankFileStatusBadge from './BankFileStatusBadge';
import { formatMessageType, listOutcomes } from './labels';
import TotalsTable from './TotalsTable';

const POLL_INTERVAL_MS = 3000;

function renderOutcomes(file: BankFile): ReactNode {
  const outcomes = listOutcomes(file);
  return (
    outcomes.length > 0 && (
      <Section
        title="Payments"
        actions={
          file.result.outcomeCounts.held && (
            <Link component={RouterLink} to="/suspense" variant="body2">
              Open unmatched money
            </Link>
          )
        }
      >
        <ColumnGrid minColumnWidth={130}>
          {outcomes.map(({ label, count }) => (
            <div key={label}>
              <Typography variant="h4" component="p">
                {count}
              </Typography>
              <Typography variant="body2" color="textSecondary">
                {label}
              </Typography>
            </div>
          ))}
        </ColumnGrid>
      </Section>
    )
  );
}

export default function BankFilePage(): ReactElement {
  const { id = '' } = useParams();
  const query = useRouteQuery(
    bankFileRoutes.getFile,
    { params: { id } },
    { refetchInterval: POLL_INTERVAL_MS },
  );

  return (
    <RecordQueryView query={query}>
      {file => (
        <Page
          title={`Bank file ${file.reference}`}
          backLink={{ to: '/bank-files', label: 'Bank files' }}
          actions={<BankFileActions file={file} />}
        >
          {file.problem && (
            <Alert severity={file.needsReview ? 'warning' : 'info'}>
              {file.problem}
            </Alert>
          )}
          {file.status === 'awaiting_approval' && (
            <Alert severity="info">
              Nothing is booked until a second staff member has compared this
              file with the bank’s and approved it under{' '}
              <Link component={RouterLink} to="/approvals" underline="always">
                Approvals
              </Link>
              .
            </Alert>
          )}
          <Section
            title={formatMessageType(file) ?? 'File'}
            actions={<BankFileStatusBadge file={file} />}
          >
            <ColumnGrid minColumnWidth={300}>
              <Detail label="Name">{file.name}</Detail>
              <Detail label="Time">
                <Timestamp value={file.createdAt} />
              </Detail>
              <Detail label="Uploaded by">{file.uploaderName}</Detail>
            </ColumnGrid>
          </Section>
          {renderOutcomes(file)}
          {file.result.totals.length > 0 && (
            <TotalsTable totals={file.result.totals} />
          )}
        </Page>
      )}
    </RecordQueryView>
  );
}
