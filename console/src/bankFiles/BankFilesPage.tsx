import { Typography } from '@mui/material';
import type { BankFile } from '@orilla/contract/staff/bankFiles';
import type { ReactElement } from 'react';
import { BooleanInput, DataTable } from 'react-admin';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import BankFileStatusBadge from './BankFileStatusBadge';
import { formatMessageType, listOutcomes } from './labels';
import UploadButton from './UploadButton';

const POLL_INTERVAL_MS = 10_000;

const Column = DataTable.Col<BankFile>;

export default function BankFilesPage(): ReactElement {
  return (
    <Page
      title="Bank files"
      subtitle="Euro payments sent to the bank, and its statements and replies."
      actions={<UploadButton />}
    >
      <PagedTable
        filterInputs={
          <BooleanInput
            source="needsReview"
            label="Only files that need a review"
            helperText={false}
          />
        }
        refetchInterval={POLL_INTERVAL_MS}
        rowClick="show"
        emptyMessage="No files to show. New ones appear here as they are exchanged with the bank."
      >
        <Column
          label="File"
          render={file => (
            <>
              <RecordLink
                resource="bank-files"
                id={file.id}
                label={file.name}
              />
              <Typography
                variant="caption"
                color="textSecondary"
                display="block"
              >
                {formatMessageType(file)}
              </Typography>
            </>
          )}
        />
        <Column
          label="Reference"
          sx={{ whiteSpace: 'nowrap' }}
          render={file => file.reference}
        />
        <Column
          label="Time"
          render={file => <Timestamp value={file.createdAt} />}
        />
        <Column
          label="Payments"
          render={file =>
            listOutcomes(file)
              .map(({ count, label }) => `${count} ${label}`)
              .join(', ')
          }
        />
        <Column
          label="Status"
          render={file => <BankFileStatusBadge file={file} />}
        />
      </PagedTable>
    </Page>
  );
}
