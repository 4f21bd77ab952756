import { Alert, Box, Stack, Typography } from '@mui/material';
import {
  canResume,
  restoreRoutes,
  SETTLING_PERIOD_MINUTES,
  type ResumeConditions,
} from '@orilla/contract/staff/restore';
import type { ReactElement } from 'react';
import { retryFailedQueries } from '../api/queryClient';
import { sendRequest } from '../api/sendRequest';
import { useRouteQuery } from '../api/useRouteQuery';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import ErrorAlert from '../components/ErrorAlert';
import Section from '../components/Section';
import StatusBadge from '../components/StatusBadge';

const CONDITION_LABELS: [keyof ResumeConditions, string][] = [
  [
    'isSettlingPeriodOver',
    `A reconciliation ran at least ${SETTLING_PERIOD_MINUTES} minutes after the restore`,
  ],
  ['isLedgerConsistent', 'The ledger has passed its check since the restore'],
  [
    'areStatementsCurrent',
    'The bank’s statement covers the day of the restore',
  ],
  ['areDebitsResolved', 'No debit waits under Unmatched money'],
  ['areChainAlertsResolved', 'Every unknown chain transaction is explained'],
  ['areRailsMatched', 'Every rail matches the books'],
];

export default function RestoreSection(): ReactElement {
  const { data: pause, error } = useRouteQuery(restoreRoutes.getPause, {});
  if (!pause?.isPaused) {
    return <ErrorAlert error={error} onRetry={retryFailedQueries} />;
  }

  return (
    <Section title="Outgoing money is paused">
      <Alert severity="warning">
        This database was restored from a backup, so it may lack payments that
        were made since. Payouts, bills, card payments and new deposit addresses
        wait until the books match the rails.
      </Alert>
      <Stack component="ul" spacing={1.5} m={0} p={0}>
        {CONDITION_LABELS.map(([condition, label]) => (
          <Stack
            key={condition}
            component="li"
            direction="row"
            alignItems="center"
          >
            <Box minWidth={72}>
              {pause.conditions[condition] ? (
                <StatusBadge status="completed" label="Done" />
              ) : (
                <StatusBadge status="pending" label="To do" />
              )}
            </Box>
            <Typography variant="body2">{label}</Typography>
          </Stack>
        ))}
      </Stack>
      {canResume(pause.conditions) ? (
        <div>
          <RequestApprovalButton
            variant="primary"
            label="Resume outgoing money"
            title="Resume outgoing money?"
            description="Pending payments that no rail has received are then sent. Pending SEPA payouts are not: settle them under Stuck payments."
            onSubmit={() => sendRequest(restoreRoutes.requestResumption, {})}
          />
        </div>
      ) : (
        <Typography variant="body2" color="textSecondary">
          Press Reconcile now after each step.
        </Typography>
      )}
    </Section>
  );
}
