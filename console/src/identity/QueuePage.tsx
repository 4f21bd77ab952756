import { Button } from '@mui/material';
import { kycCheckSchema } from '@orilla/contract/kyc';
import type { ReactElement } from 'react';
import ChoiceFilter from '../components/ChoiceFilter';
import ErrorAlert from '../components/ErrorAlert';
import Page from '../components/Page';
import CheckTable from './CheckTable';
import { useOpenNextCheck } from './useOpenNextCheck';

const POLL_INTERVAL_MS = 15_000;

export default function QueuePage(): ReactElement {
  const nextCheck = useOpenNextCheck();

  return (
    <Page
      title="Identity"
      subtitle="Pending checks are listed oldest first."
      actions={
        <Button
          variant="contained"
          loading={nextCheck.isPending}
          onClick={() => nextCheck.mutate()}
        >
          Review next
        </Button>
      }
    >
      <ErrorAlert error={nextCheck.error} />
      <CheckTable
        filterDefaultValues={{ status: 'pending' }}
        filterInputs={
          <ChoiceFilter
            source="status"
            values={kycCheckSchema.shape.status.options}
          />
        }
        refetchInterval={POLL_INTERVAL_MS}
      />
    </Page>
  );
}
