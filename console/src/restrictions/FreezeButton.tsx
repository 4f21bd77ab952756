import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import {
  restrictionRoutes,
  type Freeze,
  type StatusMessage,
} from '@orilla/contract/staff/restrictions';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import MessageInputs from './MessageInputs';

const DEFAULT_MESSAGE: StatusMessage = {
  en: 'We’ve paused this wallet while we review your account.',
  es: 'Pausamos esta billetera mientras revisamos tu cuenta.',
};

export interface FreezeButtonProps {
  profileId: string;
  /** Without a currency, the action covers all of the holder's wallets. */
  currency?: Currency;
}

export default function FreezeButton({
  profileId,
  currency,
}: FreezeButtonProps): ReactElement {
  return (
    <ActionButton<Freeze>
      label={currency ? 'Freeze' : 'Freeze all'}
      variant={currency ? 'row' : 'secondary'}
      title={
        currency ? `Freeze the ${currency} wallet?` : 'Freeze all wallets?'
      }
      description="Nothing can leave a frozen wallet, and payments that haven’t reached a bank yet are cancelled. The holder sees this message."
      successMessage={`${currency ?? 'All wallets'} frozen`}
      isDestructive
      defaultValues={{
        currencies: currency ? [currency] : CURRENCIES,
        message: DEFAULT_MESSAGE,
      }}
      onSubmit={body =>
        sendRequest(restrictionRoutes.freezeWallets, {
          params: { id: profileId },
          body,
        })
      }
    >
      <MessageInputs />
    </ActionButton>
  );
}
