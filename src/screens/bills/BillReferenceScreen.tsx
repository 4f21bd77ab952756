import type { ReactElement } from 'react';
import { Controller, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import NicknameField from '../../components/NicknameField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { useBillReferenceForm } from '../../hooks/bills/useBillReferenceForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { CATEGORY_ICONS } from './categoryIcons';

export default function BillReferenceScreen({
  navigation,
  route,
}: ScreenProps<'BillReference'>): ReactElement {
  const { t } = useTranslation(['bills', 'common', 'errors']);
  const { biller } = route.params;
  const nextRoute =
    biller.amountMode === 'fetched' ? 'BillInvoices' : 'BillAmount';
  const { control, isSaved, isSubmitting, error, submitForm } =
    useBillReferenceForm(biller, bill =>
      navigation.navigate(nextRoute, { bill }),
    );
  const { characters, minLength, maxLength } = biller.referenceFormat;
  const format = t(
    `reference.${characters}.${minLength === maxLength ? 'exact' : 'range'}`,
    { minLength, maxLength },
  );

  function getReferenceError({ type }: FieldError): string {
    return type === 'customer_not_found'
      ? t('errors:codes.customer_not_found')
      : t('reference.error', { format });
  }

  return (
    <Screen
      title={t('reference.title')}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('common:continue')}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon={CATEGORY_ICONS[biller.category]}
          title={biller.name}
          subtitle={biller.region ?? undefined}
        />
      </ListGroup>
      <Controller
        control={control}
        name="customerRef"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={biller.referenceLabel}
            hint={t('reference.hint', { format })}
            error={fieldState.error && getReferenceError(fieldState.error)}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            inputMode={characters === 'digits' ? 'numeric' : 'text'}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
          />
        )}
      />
      <ListGroup>
        <Controller
          control={control}
          name="isSaved"
          render={({ field }) => (
            <SwitchRow
              title={t('reference.save')}
              subtitle={t('reference.saveHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </ListGroup>
      {isSaved && (
        <Controller
          control={control}
          name="nickname"
          render={({ field, fieldState }) => (
            <NicknameField
              placeholder={t('nicknamePlaceholder')}
              value={field.value}
              invalid={fieldState.invalid}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
      )}
    </Screen>
  );
}
