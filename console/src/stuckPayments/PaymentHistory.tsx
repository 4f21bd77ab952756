import { Stack, Typography } from '@mui/material';
import type { PaymentEvent } from '@orilla/contract/staff/stuckPayments';
import type { ReactElement } from 'react';
import Section from '../components/Section';
import Timestamp from '../components/Timestamp';

const EVENT_LABELS: Record<PaymentEvent['type'], string> = {
  submitted: 'Handed to the rail',
  resubmitted: 'The rail had no record of it, so it was handed over again',
  unanswered: 'The rail did not answer',
  overdue: 'Became overdue. A ticket was opened and the holder was told',
  conflict: 'The rail contradicted the booked outcome',
  enquiry_requested: 'Staff asked the rail again',
  settled_by_staff: 'Two staff members settled it by hand',
  charged: 'The amount was charged to the holder',
  completed: 'Completed',
  failed: 'Failed, and the hold was released',
  reversed: 'Returned to the wallet',
};

interface PaymentHistoryProps {
  events: PaymentEvent[];
}

export default function PaymentHistory({
  events,
}: PaymentHistoryProps): ReactElement {
  return (
    <Section title="History">
      <Stack component="ol" spacing={1.5} m={0} p={0}>
        {events.map(({ id, type, createdAt }) => (
          <Stack key={id} component="li" direction="row" spacing={2}>
            <Typography variant="body2" color="textSecondary" minWidth={140}>
              <Timestamp value={createdAt} />
            </Typography>
            <Typography variant="body2">{EVENT_LABELS[type]}</Typography>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}
