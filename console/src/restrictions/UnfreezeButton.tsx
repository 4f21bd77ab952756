import { CURRENCIES } from '@orilla/contract/currency';
import { restrictionRoutes } from '@orilla/contract/staff/restrictions';
import type { ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import type { FreezeButtonProps } from './FreezeButton';

export default function UnfreezeButton({
  profileId,
  currency,
}: FreezeButtonProps): ReactElement {
  return (
    <ActionButton
      label={currency ? 'Unfreeze' : 'Unfreeze all'}
      variant={currency ? 'row' : 'secondary'}
      title={
        currency ? `Unfreeze the ${currency} wallet?` : 'Unfreeze all wallets?'
      }
      description="The holder can move this money again, and queued deposits are credited."
      successMessage={`${currency ?? 'All wallets'} unfrozen`}
      onSubmit={() =>
        sendRequest(restrictionRoutes.unfreezeWallets, {
          params: { id: profileId },
          body: { currencies: currency ? [currency] : [...CURRENCIES] },
        })
      }
    />
  );
}
