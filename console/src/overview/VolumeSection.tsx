import { ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import {
  overviewRoutes,
  VOLUME_DAY_COUNT,
} from '@orilla/contract/staff/overview';
import { useState, type ReactElement } from 'react';
import { useRouteQuery } from '../api/useRouteQuery';
import QueryView from '../components/QueryView';
import Section from '../components/Section';
import VolumeCharts from './VolumeCharts';

const POLL_INTERVAL_MS = 60_000;

export default function VolumeSection(): ReactElement {
  const [selection, setSelection] = useState<Currency | 'All'>('All');
  const currency = selection === 'All' ? undefined : selection;
  const volumes = useRouteQuery(
    overviewRoutes.getVolumes,
    { query: { currency } },
    { refetchInterval: POLL_INTERVAL_MS },
  );

  return (
    <Section
      title={`Last ${VOLUME_DAY_COUNT} days`}
      actions={
        <ToggleButtonGroup
          aria-label="Currency"
          size="small"
          exclusive
          value={selection}
          onChange={(_event, value) => setSelection(value ?? selection)}
        >
          {['All', ...CURRENCIES].map(option => (
            <ToggleButton key={option} value={option} sx={{ px: { sm: 1.5 } }}>
              {option}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
      }
    >
      <QueryView query={volumes}>
        {report => <VolumeCharts report={report} />}
      </QueryView>
      <Typography variant="caption" color="textSecondary">
        By the UTC day of completion
        {!currency && ', in euros at the latest prices'}. Updated every minute.
      </Typography>
    </Section>
  );
}
