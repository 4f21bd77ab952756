import type { Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AmountEntry from '../../components/amountEntry/AmountEntry';
import WalletSelectSheet from '../../components/amountEntry/WalletSelectSheet';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useAmountInput } from '../../hooks/amountEntry/useAmountInput';
import type { ScreenProps } from '../../navigation/types';
import RequestDetailsSheet from './RequestDetailsSheet';

export default function NewPaymentRequestScreen({
  navigation,
}: ScreenProps<'NewPaymentRequest'>): ReactElement {
  const { t } = useTranslation(['getPaid', 'common']);
  const [currency, setCurrency] = useState<Currency>('EUR');
  const [openSheet, setOpenSheet] = useState<'currency' | 'details' | null>(
    null,
  );
  const input = useAmountInput(currency);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title={t('form.title')}
      footer={
        <Button
          label={t('common:continue')}
          disabled={input.amount === null}
          onPress={() => setOpenSheet('details')}
        />
      }
    >
      <AmountEntry
        input={input}
        onChooseCurrency={() => setOpenSheet('currency')}
      />
      <WalletSelectSheet
        visible={openSheet === 'currency'}
        title={t('form.currency')}
        value={currency}
        onSelect={setCurrency}
        onClose={closeSheet}
      />
      <RequestDetailsSheet
        visible={openSheet === 'details'}
        currency={currency}
        amount={input.amount ?? '0'}
        onCreated={requestId =>
          navigation.replace('PaymentRequest', { requestId })
        }
        onClose={closeSheet}
      />
    </Screen>
  );
}
