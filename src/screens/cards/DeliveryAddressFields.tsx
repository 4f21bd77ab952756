import {
  deliveryAddressSchema,
  type DeliveryAddress,
} from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { useCountryOptions } from '../../hooks/useCountryOptions';

const TEXT_FIELDS = [
  { name: 'line1', autoComplete: 'street-address', autoCapitalize: 'words' },
  {
    name: 'city',
    // The city has no hint that both platforms share.
    autoComplete: Platform.select({
      android: 'postal-address-locality',
    } as const),
    textContentType: 'addressCity',
    autoCapitalize: 'words',
  },
  {
    name: 'postalCode',
    autoComplete: 'postal-code',
    autoCapitalize: 'characters',
  },
] as const;

interface DeliveryAddressFieldsProps {
  control: Control<DeliveryAddress>;
}

export default function DeliveryAddressFields({
  control,
}: DeliveryAddressFieldsProps): ReactElement {
  const { t } = useTranslation('cards');
  const country = useController({ control, name: 'country' });
  const countryOptions = useCountryOptions([country.field.value]);

  return (
    <>
      {TEXT_FIELDS.map(({ name, ...inputProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              {...inputProps}
              ref={field.ref}
              label={t(`address.${name}.label`)}
              error={fieldState.error && t(`address.${name}.error`)}
              value={field.value}
              onChangeText={field.onChange}
              maxLength={
                deliveryAddressSchema.shape[name].maxLength ?? undefined
              }
              autoCorrect={false}
            />
          )}
        />
      ))}
      <SelectField
        label={t('address.country.label')}
        error={country.fieldState.error && t('address.country.error')}
        options={countryOptions}
        value={country.field.value}
        onChange={country.field.onChange}
      />
    </>
  );
}
