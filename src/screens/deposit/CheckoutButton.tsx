import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {
  useCheckout,
  type CheckoutCurrency,
} from '../../hooks/deposit/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface CheckoutButtonProps {
  currency: CheckoutCurrency;
  amount: string | null;
}

export default function CheckoutButton({
  currency,
  amount,
}: CheckoutButtonProps): ReactElement {
  const { t } = useTranslation('deposit');
  const isOnline = useIsOnline();
  const { openCheckout, isOpening, error } = useCheckout();

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('checkout.open')}
        disabled={amount === null || !isOnline}
        loading={isOpening}
        onPress={() => amount !== null && openCheckout({ currency, amount })}
      />
    </>
  );
}
