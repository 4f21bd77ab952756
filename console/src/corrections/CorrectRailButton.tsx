import {
  correctionRoutes,
  type RailCorrection,
} from '@orilla/contract/staff/corrections';
import type { RailLine } from '@orilla/contract/staff/reconciliation';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import EvidenceInput from '../approvals/EvidenceInput';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import { formatRailName } from '../reconciliation/formatRailName';
import CorrectionInputs from './CorrectionInputs';

interface CorrectRailButtonProps {
  line: RailLine;
}

export default function CorrectRailButton({
  line: { rail, currency, difference },
}: CorrectRailButtonProps): ReactElement {
  return (
    <RequestApprovalButton<RailCorrection>
      label="Adjust"
      title={`Correct the ${currency} books of ${formatRailName(rail)}`}
      description="For Orilla’s own funding, withdrawals and fees. If the money is a holder’s, correct their wallet instead."
      defaultValues={{
        rail,
        currency,
        direction: difference?.startsWith('-') ? 'decrease' : 'increase',
        amount: difference?.replace('-', ''),
      }}
      onSubmit={body => sendRequest(correctionRoutes.correctRail, { body })}
    >
      <CorrectionInputs currency={currency} />
      <EvidenceInput />
    </RequestApprovalButton>
  );
}
