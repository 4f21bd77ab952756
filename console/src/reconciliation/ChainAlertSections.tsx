import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import type { ReactElement } from 'react';
import { retryFailedQueries } from '../api/queryClient';
import { useRouteQuery } from '../api/useRouteQuery';
import ErrorAlert from '../components/ErrorAlert';
import ChainAlertSection from './ChainAlertSection';

export default function ChainAlertSections(): ReactElement {
  const { data, error } = useRouteQuery(chainAlertRoutes.listAlerts, {});
  return (
    <>
      <ErrorAlert error={error} onRetry={retryFailedQueries} />
      {data?.items.map(alert => (
        <ChainAlertSection key={alert.id} alert={alert} />
      ))}
    </>
  );
}
