import { Typography } from '@mui/material';
import { treasuryRoutes } from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../api/useRouteQuery';
import ColumnGrid from '../components/ColumnGrid';
import Page from '../components/Page';
import QueryView from '../components/QueryView';
import PositionCard from './PositionCard';
import PriceHistoryTable from './PriceHistoryTable';

const POLL_INTERVAL_MS = 30_000;

export default function TreasuryPage(): ReactElement {
  const positions = useRouteQuery(
    treasuryRoutes.listPositions,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  );

  return (
    <Page
      title="Treasury"
      subtitle="Every quote is the ratio of two of these prices. A stale price stops its quotes."
    >
      <QueryView query={positions}>
        {({ items, exposureLimit }) => (
          <ColumnGrid minColumnWidth={420}>
            {items.map(position => (
              <PositionCard
                key={position.currency}
                position={position}
                exposureLimit={exposureLimit}
              />
            ))}
          </ColumnGrid>
        )}
      </QueryView>
      <Typography variant="h2" mb={-1}>
        Price history
      </Typography>
      <PriceHistoryTable />
    </Page>
  );
}
