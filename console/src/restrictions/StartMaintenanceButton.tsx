import { CURRENCIES } from '@orilla/contract/currency';
import {
  restrictionRoutes,
  type NewMaintenance,
  type StatusMessage,
} from '@orilla/contract/staff/restrictions';
import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import ColumnGrid from '../components/ColumnGrid';
import TimestampInput from '../components/TimestampInput';
import { createRequiredValidator } from '../validation';
import ExpectedEndInput from './ExpectedEndInput';
import MessageInputs from './MessageInputs';

const DEFAULT_MESSAGE: StatusMessage = {
  en: 'We’re carrying out maintenance on this wallet.',
  es: 'Estamos haciendo tareas de mantenimiento en esta billetera.',
};

interface StartMaintenanceButtonProps {
  /** Without a wallet, the maintenance covers a whole currency. */
  wallet?: Wallet;
}

export default function StartMaintenanceButton({
  wallet,
}: StartMaintenanceButtonProps): ReactElement {
  return (
    <ActionButton<NewMaintenance>
      label={wallet ? 'Maintenance' : 'New maintenance'}
      variant={wallet ? 'row' : 'primary'}
      title={
        wallet
          ? `Maintenance for this ${wallet.currency} wallet`
          : 'Maintenance for all holders'
      }
      description="Balances stay visible and deposits are queued. Nothing can be sent or exchanged."
      confirmLabel="Set maintenance"
      successMessage="Maintenance set"
      defaultValues={{
        profileId: wallet?.profileId ?? null,
        currency: wallet?.currency,
        message: DEFAULT_MESSAGE,
      }}
      onSubmit={body =>
        sendRequest(restrictionRoutes.startMaintenance, { body })
      }
    >
      {!wallet && (
        <SelectInput
          source="currency"
          choices={[...CURRENCIES]}
          validate={createRequiredValidator('Choose a currency')}
        />
      )}
      <MessageInputs />
      <ColumnGrid>
        <TimestampInput
          source="startsAt"
          label="Start"
          helperText="Leave empty to start now"
        />
        <ExpectedEndInput />
      </ColumnGrid>
    </ActionButton>
  );
}
