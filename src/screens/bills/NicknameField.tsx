import { MAX_NICKNAME_LENGTH } from '@orilla/contract/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField';

interface NicknameFieldProps {
  value: string;
  invalid: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export default function NicknameField({
  invalid,
  ...inputProps
}: NicknameFieldProps): ReactElement {
  const { t } = useTranslation('bills');

  return (
    <TextField
      {...inputProps}
      label={t('nickname.label')}
      placeholder={t('nickname.placeholder')}
      error={invalid ? t('nickname.error') : undefined}
      maxLength={MAX_NICKNAME_LENGTH}
    />
  );
}
