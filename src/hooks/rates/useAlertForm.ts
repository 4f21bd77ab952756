import { findTargetError, rateAlertRoutes } from '@orilla/contract/rateAlerts';
import type { RateHistory } from '@orilla/contract/rateHistory';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { parseTargetRate } from '../../utils/parseTargetRate';
import { useApiMutation } from '../useApiMutation';

interface AlertForm {
  control: Control<{ target: string }>;
  isPending: boolean;
  submitAlert(): void;
  resetForm(): void;
}

export function useAlertForm(
  { base, counter, rate }: RateHistory,
  onSuccess: () => void,
): AlertForm {
  const { t } = useTranslation(['rates', 'errors']);
  const form = useForm({ defaultValues: { target: '' } });
  const { mutate, isPending } = useApiMutation(rateAlertRoutes.createAlert, {
    invalidates: [rateAlertRoutes.listAlerts.path],
  });

  function showError(message: string): void {
    form.setError('target', { message });
  }

  const submitAlert = form.handleSubmit(({ target }) => {
    const targetRate = parseTargetRate(target, rate);
    if (targetRate === null) {
      return showError(t('newAlert.notANumber'));
    }
    const errorCode = findTargetError(targetRate, rate);
    if (errorCode) {
      return showError(t(`errors:codes.${errorCode}`));
    }
    mutate(
      { body: { base, counter, targetRate } },
      { onSuccess, onError: error => showError(getErrorMessage(error)) },
    );
  });

  return {
    control: form.control,
    isPending,
    submitAlert,
    resetForm: form.reset,
  };
}
