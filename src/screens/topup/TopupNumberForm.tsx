import type { BillCountry } from '@orilla/contract/billers';
import type { TopupDetails } from '@orilla/contract/billReceipts';
import { topupRoutes, type Carrier } from '@orilla/contract/topups';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { useTopupForm } from '../../hooks/topup/useTopupForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import RecentTopupList from './RecentTopupList';

interface TopupNumberFormProps {
  country: BillCountry;
  /** A recent number comes with its last `amount`. */
  onSubmit(topup: { phone: string; carrier: Carrier; amount?: string }): void;
}

/** A whole screen for choosing a number and its carrier. */
export default function TopupNumberForm({
  country,
  onSubmit,
}: TopupNumberFormProps): ReactElement {
  const { t } = useTranslation(['topup', 'common']);
  const { control, handleSubmit } = useTopupForm(country);
  const query = useApiQuery(topupRoutes.listCarriers, {});
  const carriers = query.data?.items.filter(
    carrier => carrier.country === country,
  );

  function openAmountScreen(details: TopupDetails, amount?: string): void {
    const carrier = carriers?.find(({ name }) => name === details.carrier);
    if (carrier) {
      onSubmit({ phone: details.phone, carrier, amount });
    }
  }

  if (!carriers) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('common:continue')}
          onPress={handleSubmit(details => openAmountScreen(details))}
        />
      }
    >
      <Controller
        control={control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            icon="cellphone"
            label={t(`phone.${country}.label`)}
            hint={t(`phone.${country}.hint`)}
            error={fieldState.error && t(`phone.${country}.error`)}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType="phone-pad"
          />
        )}
      />
      <Controller
        control={control}
        name="carrier"
        render={({ field, fieldState }) => (
          <ChipGroup
            label={t('carrier')}
            options={carriers.map(({ name }) => ({ value: name, label: name }))}
            error={fieldState.error && t('carrierRequired')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <RecentTopupList
        carriers={carriers}
        onSelect={topup => openAmountScreen(topup, topup.amount)}
      />
    </Screen>
  );
}
