import type { RateHistory } from '@orilla/contract/rateHistory';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useAlertForm } from '../../hooks/rates/useAlertForm';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { showToast } from '../../utils/showToast';

interface NewAlertSheetProps {
  visible: boolean;
  history: RateHistory;
  onClose(): void;
}

export default function NewAlertSheet({
  visible,
  history,
  onClose,
}: NewAlertSheetProps): ReactElement {
  const { base, counter, rate } = history;
  const { t } = useTranslation('rates');
  const { formatRateValue } = useAmountFormat();
  const { control, isPending, submitAlert, resetForm } = useAlertForm(
    history,
    () => {
      onClose();
      showToast({ tone: 'success', title: t('newAlert.saved') });
    },
  );

  return (
    <Sheet
      visible={visible}
      title={t('newAlert.title')}
      onClose={onClose}
      onHidden={resetForm}
      footer={
        <Button
          label={t('newAlert.save')}
          loading={isPending}
          onPress={submitAlert}
        />
      }
    >
      <Controller
        control={control}
        name="target"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('newAlert.label', { base, counter })}
            hint={t('newAlert.hint', { rate: formatRateValue(rate) })}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitAlert}
            inputMode="decimal"
            autoFocus
          />
        )}
      />
    </Sheet>
  );
}
