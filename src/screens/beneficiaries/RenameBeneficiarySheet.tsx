import { zodResolver } from '@hookform/resolvers/zod';
import {
  beneficiaryRoutes,
  MAX_BENEFICIARY_NAME_LENGTH,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface RenameBeneficiarySheetProps {
  visible: boolean;
  beneficiary: Beneficiary;
  onClose(): void;
}

export default function RenameBeneficiarySheet({
  visible,
  beneficiary: { id, name },
  onClose,
}: RenameBeneficiarySheetProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const form = useForm({
    resolver: zodResolver(beneficiaryRoutes.renameBeneficiary.body),
    values: { name },
  });
  const mutation = useApiMutation(beneficiaryRoutes.renameBeneficiary, {
    invalidates: ['/beneficiaries'],
  });
  const submitName = form.handleSubmit(body =>
    mutation.mutate({ params: { id }, body }, { onSuccess: onClose }),
  );

  function resetState(): void {
    form.reset();
    mutation.reset();
  }

  return (
    <Sheet
      visible={visible}
      title={t('rename.title')}
      onClose={onClose}
      onHidden={resetState}
      footer={
        <Button
          label={t('rename.save')}
          loading={mutation.isPending}
          onPress={submitName}
        />
      }
    >
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('name.label')}
            error={fieldState.error && t('name.error')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitName}
            maxLength={MAX_BENEFICIARY_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      {mutation.error && (
        <Notice tone="error" message={getErrorMessage(mutation.error)} />
      )}
    </Sheet>
  );
}
