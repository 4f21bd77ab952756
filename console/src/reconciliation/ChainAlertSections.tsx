import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../api/useRouteQuery';
import ErrorAlert from '../components/ErrorAlert';
import ChainAlertSection from './ChainAlertSection';

export default function ChainAlertSections(): ReactElement {
  const { data, error, refetch } = useRouteQuery(
    chainAlertRoutes.listAlerts,
    {},
  );
  return (
    <>
      <ErrorAlert error={error} onRetry={refetch} />
      {data?.items.map(alert => (
        <ChainAlertSection key={alert.id} alert={alert} />
      ))}
    </>
  );
}
