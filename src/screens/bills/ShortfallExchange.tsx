import type { Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import WalletSelectSheet from '../../components/amountEntry/WalletSelectSheet';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import type { QuotedConversion } from '../../hooks/quote/useConversion';
import { useAmountFormat } from '../../hooks/useAmountFormat';

const PLACEHOLDER = '…';

interface ShortfallExchangeProps {
  conversion: QuotedConversion;
  onSelectSource(currency: Currency): void;
}

export default function ShortfallExchange({
  conversion: { from, to, liveQuote },
  onSelectSource,
}: ShortfallExchangeProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const { formatAmount, formatRate } = useAmountFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { quote } = liveQuote;

  return (
    <>
      <DetailList>
        <DetailRow
          label={t('funding.source')}
          value={t(`common:currencies.${from}`)}
          onPress={() => setIsSheetOpen(true)}
        />
        <DetailRow
          label={t('funding.rate')}
          value={quote ? formatRate(quote) : PLACEHOLDER}
        />
        <DetailRow
          label={t('funding.fee')}
          value={formatAmount(quote?.fee ?? '0', from)}
        />
        <DetailRow
          variant="total"
          label={t('funding.exchanged')}
          value={
            quote
              ? formatAmount(quote.fromAmount, from, { precision: 'full' })
              : PLACEHOLDER
          }
        />
      </DetailList>
      <WalletSelectSheet
        visible={isSheetOpen}
        title={t('funding.source')}
        value={from}
        excludedCurrency={to}
        onSelect={onSelectSource}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
