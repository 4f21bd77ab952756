import type { Currency } from '@orilla/contract/currency';
import { typedCorrectionAmountSchema } from '@orilla/contract/staff/corrections';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, TextInput } from 'react-admin';
import { createValidator } from '../validation';

const DIRECTION_CHOICES = [
  { id: 'increase', name: 'Increase' },
  { id: 'decrease', name: 'Decrease' },
];

const validateAmount = createValidator(typedCorrectionAmountSchema);

interface CorrectionInputsProps {
  currency: Currency;
}

export default function CorrectionInputs({
  currency,
}: CorrectionInputsProps): ReactElement {
  return (
    <>
      <RadioButtonGroupInput
        source="direction"
        label="Change"
        choices={DIRECTION_CHOICES}
        helperText={false}
      />
      <TextInput
        source="amount"
        label={`Amount in ${currency}`}
        validate={validateAmount}
        autoComplete="off"
        sx={{ mt: 1.5 }}
      />
    </>
  );
}
