import { zodResolver } from '@hookform/resolvers/zod';
import {
  beneficiaryRoutes,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import NicknameField from '../../components/NicknameField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { nicknameFieldSchema } from '../../utils/nicknameFieldSchema';
import BeneficiaryNameField from './BeneficiaryNameField';

const formSchema = beneficiaryRoutes.renameBeneficiary.body.extend({
  nickname: nicknameFieldSchema,
});

interface RenameBeneficiarySheetProps {
  visible: boolean;
  beneficiary: Beneficiary;
  onClose(): void;
}

export default function RenameBeneficiarySheet({
  visible,
  beneficiary: { id, kind, name, nickname },
  onClose,
}: RenameBeneficiarySheetProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const isAddress = kind === 'crypto';
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { name, nickname: nickname ?? '' },
  });
  const mutation = useApiMutation(beneficiaryRoutes.renameBeneficiary, {
    invalidates: ['/beneficiaries'],
  });
  const submitNames = form.handleSubmit(body =>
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
          onPress={submitNames}
        />
      }
    >
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <BeneficiaryNameField
            ref={field.ref}
            isAddress={isAddress}
            value={field.value}
            invalid={fieldState.invalid}
            onChangeText={field.onChange}
          />
        )}
      />
      {!isAddress && (
        <Controller
          control={form.control}
          name="nickname"
          render={({ field, fieldState }) => (
            <NicknameField
              placeholder={t('nicknamePlaceholder')}
              value={field.value}
              invalid={fieldState.invalid}
              onChangeText={field.onChange}
              onSubmitEditing={submitNames}
            />
          )}
        />
      )}
      {mutation.error && (
        <Notice tone="error" message={getErrorMessage(mutation.error)} />
      )}
    </Sheet>
  );
}
