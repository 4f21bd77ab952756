import {
  formatPriceMove,
  typedPriceSchema,
  type TreasuryCurrency,
} from '@orilla/contract/staff/treasury';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createValidator } from '../validation';
import { formatPrice } from './formatPrice';

const validatePrice = createValidator(typedPriceSchema);

export interface PriceInputProps {
  currency: TreasuryCurrency;
  currentPrice?: string;
}

/** Shows how the typed number will be read before it is saved. */
export default function PriceInput({
  currency,
  currentPrice,
}: PriceInputProps): ReactElement {
  const price = typedPriceSchema.safeParse(
    useWatch({ name: 'unitsPerEuro' }),
  ).data;
  const move =
    price && currentPrice ? ` (${formatPriceMove(currentPrice, price)})` : '';

  return (
    <TextInput
      source="unitsPerEuro"
      label={`${currency} per euro`}
      helperText={price && `1 EUR = ${formatPrice(price)} ${currency}${move}`}
      validate={validatePrice}
      autoComplete="off"
      autoFocus
    />
  );
}
