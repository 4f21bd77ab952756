import { MAX_NICKNAME_LENGTH } from '@orilla/contract/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

interface NicknameFieldProps {
  placeholder: string;
  value: string;
  invalid: boolean;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

export default function NicknameField({
  invalid,
  ...inputProps
}: NicknameFieldProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <TextField
      {...inputProps}
      label={t('nickname.label')}
      icon="tag-outline"
      error={invalid ? t('nickname.error') : undefined}
      maxLength={MAX_NICKNAME_LENGTH}
    />
  );
}
