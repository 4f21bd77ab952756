import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import NicknameField from '../../components/NicknameField';
import Notice from '../../components/Notice';
import PillSwitch from '../../components/PillSwitch';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { useBeneficiaryForm } from '../../hooks/beneficiaries/useBeneficiaryForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';
import AccountField from './AccountField';
import BeneficiaryNameField from './BeneficiaryNameField';

export default function AddBeneficiaryScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddBeneficiary'>): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const form = useBeneficiaryForm({
    defaultCurrency: params?.currency,
    onSaved: handleSaved,
  });

  function handleSaved(beneficiary: Beneficiary, amount?: string): void {
    if (params?.returnTo) {
      navigation.dispatch(
        StackActions.popTo(
          params.returnTo,
          { beneficiary, amount },
          { merge: true },
        ),
      );
    } else if (amount) {
      navigation.replace('Send', { beneficiary, amount });
    } else {
      showToast({ tone: 'success', title: t('add.saved') });
      navigation.popTo('Beneficiaries');
    }
  }

  return (
    <Screen
      title={t('add.title')}
      footer={
        <>
          {form.error && (
            <Notice tone="error" message={getErrorMessage(form.error)} />
          )}
          <Button
            label={t('add.save')}
            loading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AccountField
        control={form.control}
        parsedAccount={form.parsedAccount}
        onNameFound={form.suggestName}
      />
      {form.currency && form.currencies.length > 1 && (
        <Field label={t('add.coin')}>
          <PillSwitch
            label={t('add.coin')}
            options={form.currencies.map(value => ({ value, label: value }))}
            value={form.currency}
            onChange={form.setCurrency}
          />
        </Field>
      )}
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <BeneficiaryNameField
            ref={field.ref}
            isAddress={form.isAddress}
            value={field.value}
            invalid={fieldState.invalid}
            onChangeText={field.onChange}
          />
        )}
      />
      {!form.isAddress && (
        <Controller
          control={form.control}
          name="nickname"
          render={({ field, fieldState }) => (
            <NicknameField
              placeholder={t('nicknamePlaceholder')}
              value={field.value}
              invalid={fieldState.invalid}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
      {form.hasTaxIdField && (
        <Controller
          control={form.control}
          name="taxId"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('taxId.label')}
              error={fieldState.error && t('taxId.error')}
              icon="card-account-details-outline"
              value={field.value}
              onChangeText={field.onChange}
              inputMode="numeric"
            />
          )}
        />
      )}
      <DiscardGuard isDirty={form.isDirty} />
    </Screen>
  );
}
