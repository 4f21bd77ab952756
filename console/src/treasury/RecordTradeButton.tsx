import {
  treasuryRoutes,
  typedTradeAmountSchema,
  type CurrencyPosition,
  type Trade,
} from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, TextInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import { createValidator } from '../validation';

const validateAmount = createValidator(typedTradeAmountSchema);

interface RecordTradeButtonProps {
  position: CurrencyPosition;
}

export default function RecordTradeButton({
  position: { currency, exposure },
}: RecordTradeButtonProps): ReactElement {
  return (
    <RequestApprovalButton<Trade>
      label="Record trade"
      title={`Record a trade in ${currency}`}
      description="For a trade made outside Orilla to cover the exposure. It moves no holder’s money."
      defaultValues={{
        currency,
        side: exposure.startsWith('-') ? 'bought' : 'sold',
      }}
      onSubmit={body => sendRequest(treasuryRoutes.recordTrade, { body })}
    >
      <RadioButtonGroupInput
        source="side"
        label="The house"
        choices={[
          { id: 'bought', name: `Bought ${currency}` },
          { id: 'sold', name: `Sold ${currency}` },
        ]}
        helperText={false}
      />
      <TextInput
        source="amount"
        label={`Amount in ${currency}`}
        validate={validateAmount}
        autoComplete="off"
      />
    </RequestApprovalButton>
  );
}
