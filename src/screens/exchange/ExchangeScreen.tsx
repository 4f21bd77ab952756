import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConversionEntry from '../../components/amountEntry/ConversionEntry';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import QuoteCountdownPill from '../../components/quote/QuoteCountdownPill';
import Screen from '../../components/Screen';
import { useExchangeForm } from '../../hooks/exchange/useExchangeForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';

export default function ExchangeScreen({
  navigation,
  route,
}: ScreenProps<'Exchange'>): ReactElement {
  const { t } = useTranslation(['exchange', 'rates']);
  const exchange = useExchangeForm(route.params?.currency, route.params?.to);
  const { from, to } = exchange.form;
  const { quote } = exchange.form.liveQuote;

  return (
    <Screen
      title={t('title')}
      headerRight={
        <>
          {quote && <QuoteCountdownPill deadline={quote.deadline} />}
          <IconButton
            icon="chart-line"
            label={t('rates:open')}
            disabled={exchange.isSubmitting}
            onPress={() => navigation.navigate('RateHistory', { from, to })}
          />
        </>
      }
      footer={
        <>
          {exchange.error && (
            <Notice tone="error" message={getErrorMessage(exchange.error)} />
          )}
          <Button
            label={t('confirm')}
            disabled={!exchange.canConfirm}
            loading={exchange.isSubmitting}
            onPress={exchange.confirmExchange}
          />
        </>
      }
    >
      <ConversionEntry
        form={exchange.form}
        check={exchange.check}
        sideLabels={{ from: t('youPay'), to: t('youGet') }}
        selectableSides={['from', 'to']}
        disabled={exchange.isSubmitting}
        onSelectCurrency={exchange.selectCurrency}
        onSwap={exchange.swapCurrencies}
      />
    </Screen>
  );
}
