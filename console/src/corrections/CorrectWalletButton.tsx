import {
  correctionRoutes,
  type WalletCorrection,
} from '@orilla/contract/staff/corrections';
import {
  RAIL_CURRENCIES,
  railNameSchema,
} from '@orilla/contract/staff/reconciliation';
import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import EvidenceInput from '../approvals/EvidenceInput';
import RequestApprovalButton from '../approvals/RequestApprovalButton';
import { formatRailName } from '../reconciliation/formatRailName';
import { createRequiredValidator } from '../validation';
import CorrectionInputs from './CorrectionInputs';

interface CorrectWalletButtonProps {
  wallet: Wallet;
}

export default function CorrectWalletButton({
  wallet: { profileId, currency },
}: CorrectWalletButtonProps): ReactElement {
  const railChoices = railNameSchema.options
    .filter(rail => RAIL_CURRENCIES[rail].includes(currency))
    .map(rail => ({ id: rail, name: `Rail: ${formatRailName(rail)}` }));

  return (
    <RequestApprovalButton<WalletCorrection>
      label="Adjust"
      title={`Correct the ${currency} balance`}
      description="The holder sees an adjustment and is told. A decrease can take the wallet below zero."
      defaultValues={{
        profileId,
        currency,
        direction: 'increase',
        offsetAccount: 'house',
      }}
      onSubmit={body => sendRequest(correctionRoutes.correctWallet, { body })}
    >
      <CorrectionInputs currency={currency} />
      <SelectInput
        source="offsetAccount"
        label="Book against"
        helperText="Choose a rail only if the money moved on it and the books lack it."
        choices={[{ id: 'house', name: 'Orilla’s own funds' }, ...railChoices]}
        validate={createRequiredValidator('Choose an account')}
      />
      <EvidenceInput />
    </RequestApprovalButton>
  );
}
