import {
  MAX_UNAPPROVED_MOVE_PERCENT,
  PRICE_MOVE_WINDOW_HOURS,
  treasuryRoutes,
} from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import PriceInput, { type PriceInputProps } from './PriceInput';

export default function SetPriceButton({
  currency,
  currentPrice,
}: PriceInputProps): ReactElement {
  const notify = useNotify();

  async function savePrice({
    unitsPerEuro,
  }: {
    unitsPerEuro: string;
  }): Promise<void> {
    const { approvalId } = await sendRequest(treasuryRoutes.setPrice, {
      body: { currency, unitsPerEuro },
    });
    if (approvalId) {
      notify('Not in force yet: a second staff member must approve it', {
        type: 'warning',
        autoHideDuration: null,
      });
    } else {
      notify(`The new ${currency} price is in force`);
    }
  }

  return (
    <ActionButton
      label="Set price"
      variant="primary"
      title={`Set the ${currency} price`}
      description={`A move of more than ${MAX_UNAPPROVED_MOVE_PERCENT}% within ${PRICE_MOVE_WINDOW_HOURS} hours waits for a second staff member.`}
      onSubmit={savePrice}
    >
      <PriceInput currency={currency} currentPrice={currentPrice} />
    </ActionButton>
  );
}
