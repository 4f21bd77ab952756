import type { Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConversionEntry from '../../components/amountEntry/ConversionEntry';
import WalletSelectSheet from '../../components/amountEntry/WalletSelectSheet';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import QuoteCountdownPill from '../../components/quote/QuoteCountdownPill';
import Screen from '../../components/Screen';
import { useOutflowCheck } from '../../hooks/amountEntry/useOutflowCheck';
import { useConversionForm } from '../../hooks/quote/useConversionForm';
import { useWallets } from '../../hooks/wallets/useWallets';
import type { ScreenProps } from '../../navigation/types';
import type { ConversionSide } from '../../types/ConversionTerms';
import { getDefaultSource } from '../../utils/defaultWallets';

export default function InstantAmountScreen({
  navigation,
  route,
}: ScreenProps<'InstantAmount'>): ReactElement {
  const { t } = useTranslation(['send', 'common']);
  const wallets = useWallets().data?.items ?? [];
  const { recipient, currency = getDefaultSource(wallets, 'EUR') } =
    route.params;
  const form = useConversionForm(
    route.params.initialTerms ?? {
      from: currency,
      to: currency,
      exactSide: 'from',
      amount: null,
    },
  );
  const check = useOutflowCheck(form);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const { from, to, exactSide, amount } = form;
  const { quote } = form.liveQuote;

  function selectCurrency(side: ConversionSide, selected: Currency): void {
    // A conversion starts only when the sender changes what the recipient gets.
    const keepsOneCurrency = side === 'from' && from === to;
    form.setPair(
      keepsOneCurrency
        ? { from: selected, to: selected }
        : { from, to, [side]: selected },
    );
  }

  function openReview(): void {
    navigation.navigate('InstantReview', {
      recipient,
      terms: { from, to, exactSide, amount },
    });
  }

  return (
    <Screen
      title={t('amountTitle.send', { name: recipient.shortName })}
      headerRight={quote && <QuoteCountdownPill deadline={quote.deadline} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={!check.isAllowed || form.toAmount === null}
          onPress={openReview}
        />
      }
    >
      <ConversionEntry
        form={form}
        check={check}
        sideLabels={{ from: t('youSend'), to: t('theyGet') }}
        selectableSides={['from', 'to']}
        sameCurrencySummary={
          <DetailList>
            <DetailRow
              label={t('theyGet')}
              value={to}
              onPress={() => setIsChoosingTarget(true)}
            />
          </DetailList>
        }
        onSelectCurrency={selectCurrency}
      />
      <WalletSelectSheet
        visible={isChoosingTarget}
        title={t('theyGet')}
        value={to}
        onSelect={selected => selectCurrency('to', selected)}
        onClose={() => setIsChoosingTarget(false)}
      />
    </Screen>
  );
}
