import type { AmountFormatOptions } from '@orilla/contract/amountFormat';
import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useAmountFormat } from '../hooks/useAmountFormat';
import FittedText from './FittedText';
import Text, { type TextProps } from './Text';

export interface AmountProps
  extends AmountFormatOptions, Omit<TextProps, 'children'> {
  amount: string;
  currency: Currency;
}

export default function Amount({
  amount,
  currency,
  precision,
  showUnit,
  showSign,
  ...textProps
}: AmountProps): ReactElement {
  const { formatAmount, formatSpokenAmount } = useAmountFormat();
  const options = { precision, showUnit, showSign };
  const TextComponent = textProps.variant === 'display' ? FittedText : Text;

  return (
    <TextComponent
      aria-label={formatSpokenAmount(amount, currency, options)}
      {...textProps}
    >
      {formatAmount(amount, currency, options)}
    </TextComponent>
  );
}
