import { MAX_BENEFICIARY_NAME_LENGTH } from '@orilla/contract/beneficiaries';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import TextField from '../../components/TextField';

interface BeneficiaryNameFieldProps {
  ref: Ref<TextInput>;
  /** A stablecoin address has no account holder, so any name serves. */
  isAddress: boolean;
  value: string;
  invalid: boolean;
  onChangeText(text: string): void;
}

export default function BeneficiaryNameField({
  isAddress,
  invalid,
  ...inputProps
}: BeneficiaryNameFieldProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const textKey = isAddress ? 'addressName' : 'holderName';

  return (
    <TextField
      {...inputProps}
      label={t(`${textKey}.label`)}
      hint={t(`${textKey}.hint`)}
      error={invalid ? t(`${textKey}.error`) : undefined}
      icon="account-outline"
      maxLength={MAX_BENEFICIARY_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
