import { Button, Stack, Typography } from '@mui/material';
import {
  stuckPaymentRoutes,
  type Settlement,
  type StuckPayment,
} from '@orilla/contract/staff/stuckPayments';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { useAction } from '../api/useAction';
import AwaitingApprovalAlert from '../approvals/AwaitingApprovalAlert';
import EvidenceInput from '../approvals/EvidenceInput';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import ErrorAlert from '../components/ErrorAlert';
import Section from '../components/Section';
import { createRequiredValidator } from '../validation';

const ADVICE_BY_STATUS: Partial<Record<StuckPayment['status'], string>> = {
  pending:
    'The amount is still held, and Orilla keeps asking the rail. Settle it by hand only once the rail has confirmed the outcome in writing.',
  completed:
    'The holder was charged, and the rail then reported a failure. Find out from the rail which is true.',
  failed:
    'The holder got the money back, and the rail then reported it as paid. Find out from the rail which is true.',
};

const OUTCOME_CHOICES = [
  { id: 'paid', name: 'Paid: the holder bears it, even below zero' },
  { id: 'not_paid', name: 'Not paid, and never will be: the holder keeps it' },
];

const validateOutcome = createRequiredValidator(
  'Choose what the rail confirmed',
);

interface SettlementSectionProps {
  payment: StuckPayment;
}

export default function SettlementSection({
  payment: { id, reference, status, isAwaitingApproval },
}: SettlementSectionProps): ReactElement {
  const params = { id };
  const enquiry = useAction(
    () => sendRequest(stuckPaymentRoutes.enquirePayment, { params }),
    'Asking the rail. A final answer will show here',
  );

  return (
    <Section title="What to do">
      <Typography color="textSecondary">{ADVICE_BY_STATUS[status]}</Typography>
      <ErrorAlert error={enquiry.error} />
      {isAwaitingApproval ? (
        <AwaitingApprovalAlert />
      ) : (
        <Stack direction="row" spacing={1.5} flexWrap="wrap">
          {status === 'pending' && (
            <Button
              variant="contained"
              loading={enquiry.isPending}
              onClick={() => enquiry.mutate()}
            >
              Ask again
            </Button>
          )}
          <RequestApprovalButton<Settlement>
            variant="secondary"
            label="Settle by hand"
            title={`Settle payment ${reference}`}
            onSubmit={body =>
              sendRequest(stuckPaymentRoutes.requestSettlement, {
                params,
                body,
              })
            }
          >
            <RadioButtonGroupInput
              source="outcome"
              label="The rail confirmed"
              row={false}
              choices={OUTCOME_CHOICES}
              validate={validateOutcome}
            />
            <EvidenceInput />
          </RequestApprovalButton>
        </Stack>
      )}
    </Section>
  );
}
