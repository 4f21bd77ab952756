import { Alert } from '@mui/material';
import {
  chainAlertRoutes,
  type AlertResolution,
  type ChainAlert,
} from '@orilla/contract/staff/chainAlerts';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import EvidenceInput from '../approvals/EvidenceInput';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import Section from '../components/Section';
import { formatDateTime, formatMoney } from '../format';
import { createRequiredValidator } from '../validation';
import { formatRailName } from './formatRailName';

interface ChainAlertSectionProps {
  alert: ChainAlert;
}

export default function ChainAlertSection({
  alert: { id, network, sender, transfer, matchingPayouts, createdAt },
}: ChainAlertSectionProps): ReactElement {
  const hasMatches = matchingPayouts.length > 0;
  return (
    <Section
      title={`Unknown transaction on ${formatRailName(network)}`}
      actions={
        <RequestApprovalButton<AlertResolution>
          label="Close alert"
          title="Close this alert?"
          description={
            hasMatches
              ? 'The payout that it paid is completed instead of being sent again.'
              : 'It matches no open payout. If it moved tokens, also correct the holder’s wallet or the rail’s books.'
          }
          defaultValues={{ paidPayoutId: matchingPayouts[0]?.id }}
          onSubmit={body =>
            sendRequest(chainAlertRoutes.requestResolution, {
              params: { id },
              body,
            })
          }
        >
          {hasMatches && (
            <SelectInput
              source="paidPayoutId"
              label="Payout that it paid"
              choices={matchingPayouts}
              optionText="reference"
              validate={createRequiredValidator('Choose a payout')}
            />
          )}
          <EvidenceInput />
        </RequestApprovalButton>
      }
    >
      <Alert severity="error">
        One of Orilla’s keys signed a transaction that the books lack, so
        signing on this network has stopped. Unless a restore or your own
        treasury explains it, treat the key as stolen.
      </Alert>
      <ColumnGrid minColumnWidth={400}>
        <Detail label="Noticed">{formatDateTime(createdAt)}</Detail>
        <Detail label="Amount">
          {transfer && formatMoney(transfer.amount, transfer.currency)}
        </Detail>
        <Detail label="From">{sender}</Detail>
        <Detail label="To">{transfer?.recipient}</Detail>
      </ColumnGrid>
      <Detail label="Hash">{transfer?.hash}</Detail>
    </Section>
  );
}
