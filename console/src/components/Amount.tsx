import { Box } from '@mui/material';
import type { AmountFormatOptions } from '@orilla/contract/amountFormat';
import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { formatMoney } from '../format';

interface AmountProps extends AmountFormatOptions {
  amount: string;
  currency: Currency;
}

export default function Amount({
  amount,
  currency,
  ...options
}: AmountProps): ReactElement {
  return (
    <Box
      component="span"
      sx={{ fontVariantNumeric: 'tabular-nums', whiteSpace: 'nowrap' }}
    >
      {formatMoney(amount, currency, options)}
    </Box>
  );
}
