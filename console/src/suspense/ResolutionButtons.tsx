import { Stack } from '@mui/material';
import {
  suspenseRoutes,
  type Resolution,
  type SuspenseItem,
} from '@orilla/contract/staff/suspense';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import { formatMoney } from '../format';
import HolderInput from '../holders/HolderInput';

interface ResolutionButtonsProps {
  item: SuspenseItem;
}

export default function ResolutionButtons({
  item: { id, amount, currency, senderAccount },
}: ResolutionButtonsProps): ReactElement {
  const isDebit = amount.startsWith('-');
  const money = formatMoney(amount.replace('-', ''), currency);

  function requestResolution(body: Resolution): Promise<unknown> {
    return sendRequest(suspenseRoutes.requestResolution, {
      params: { id },
      body,
    });
  }

  return (
    <Stack direction="row" spacing={1.5} flexWrap="wrap">
      <RequestApprovalButton<{ profileId: string }>
        variant="primary"
        label={isDebit ? 'Charge a holder' : 'Assign to a holder'}
        title={`${isDebit ? 'Charge' : 'Assign'} ${money} to a holder`}
        description={
          isDebit
            ? 'It leaves their wallet, even if that takes the balance below zero.'
            : 'It arrives in their wallet as a deposit.'
        }
        onSubmit={({ profileId }) =>
          requestResolution({ action: 'assign', profileId })
        }
      >
        <HolderInput source="profileId" />
      </RequestApprovalButton>
      {senderAccount && (
        <RequestApprovalButton
          variant="secondary"
          label="Return to sender"
          title={`Return ${money}?`}
          description={`It is paid to ${senderAccount}. If that payment fails, the money is held here again.`}
          onSubmit={() => requestResolution({ action: 'return' })}
        />
      )}
      <RequestApprovalButton
        variant="secondary"
        label="Write off"
        title={`Book ${money} as Orilla’s own?`}
        description="For bank fees, interest and Orilla’s own transfers. No holder’s balance changes."
        onSubmit={() => requestResolution({ action: 'write_off' })}
      />
      <RequestApprovalButton
        variant="secondary"
        label="Dismiss"
        title={`Dismiss ${money}?`}
        description="For a payment that was reported twice, or was undone outside Orilla. It comes off the books and no money moves."
        onSubmit={() => requestResolution({ action: 'dismiss' })}
      />
    </Stack>
  );
}
