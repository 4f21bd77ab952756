import { useState } from 'react';
import type {
  ConversionSide,
  ConversionTerms,
  CurrencyPair,
} from '../../types/ConversionTerms';
import {
  useAmountInput,
  type AmountInput,
} from '../amountEntry/useAmountInput';
import type { MoneyRequestState } from '../moneyRequest/useMoneyRequest';
import { useConversion, type QuotedConversion } from './useConversion';

export interface ConversionForm extends QuotedConversion {
  input: AmountInput;
  /** The server's amount for the side that is not typed. */
  quotedAmount: string | null;
  setPair(pair: CurrencyPair): void;
  setExactAmount(side: ConversionSide, amount: string | null): void;
}

/** The state behind `ConversionEntry`. */
export function useConversionForm(
  initialTerms: ConversionTerms,
  moneyRequest?: MoneyRequestState,
): ConversionForm {
  const [pair, setPair] = useState({
    from: initialTerms.from,
    to: initialTerms.to,
  });
  const [exactSide, setExactSide] = useState(initialTerms.exactSide);
  const input = useAmountInput(pair[exactSide], initialTerms.amount);
  const conversion = useConversion(
    { ...pair, exactSide, amount: input.amount },
    moneyRequest,
  );

  function setExactAmount(side: ConversionSide, amount: string | null): void {
    setExactSide(side);
    input.setAmount(amount);
  }

  return {
    ...conversion,
    input,
    quotedAmount:
      exactSide === 'from' ? conversion.toAmount : conversion.fromAmount,
    setPair,
    setExactAmount,
  };
}
