import type { ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { retryFailedQueries } from '../api/queryClient';
import { createUnreachableError } from '../api/sendRequest';
import ErrorAlert from '../components/ErrorAlert';
import Page from '../components/Page';

/** react-admin navigates here from a page for admins when the member's role cannot be read. */
export default function UnreachablePage(): ReactElement {
  const navigate = useNavigate();

  async function reopenPage(): Promise<void> {
    await retryFailedQueries();
    navigate(-1);
  }

  return (
    <Page title="This page didn’t load">
      <ErrorAlert error={createUnreachableError()} onRetry={reopenPage} />
    </Page>
  );
}
