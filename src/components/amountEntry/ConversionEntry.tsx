import type { Currency } from '@orilla/contract/currency';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutflowCheck } from '../../hooks/amountEntry/useOutflowCheck';
import type { ConversionForm } from '../../hooks/quote/useConversionForm';
import type { ConversionSide } from '../../types/ConversionTerms';
import PillSwitch from '../PillSwitch';
import QuoteSummary from '../quote/QuoteSummary';
import AmountEntry from './AmountEntry';
import WalletSelectSheet from './WalletSelectSheet';

const SIDES = ['from', 'to'] as const;

interface ConversionEntryProps {
  form: ConversionForm;
  check: OutflowCheck;
  sideLabels: Record<ConversionSide, string>;
  /** The sides whose currency the holder may change. */
  selectableSides: readonly ConversionSide[];
  /** Shown in place of the quote when nothing is converted. */
  sameCurrencySummary?: ReactNode;
  disabled?: boolean;
  onSelectCurrency(side: ConversionSide, currency: Currency): void;
  onSwap?(): void;
}

/** An `AmountEntry` that adds the side switch and the live quote when the currencies differ. */
export default function ConversionEntry({
  form,
  check,
  sideLabels,
  selectableSides,
  sameCurrencySummary,
  disabled,
  onSelectCurrency,
  onSwap,
}: ConversionEntryProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const [openSheetSide, setOpenSheetSide] = useState<ConversionSide | null>(
    null,
  );
  const isConverting = form.from !== form.to;
  const typedSide = isConverting ? form.exactSide : 'from';
  const quotedSide = typedSide === 'from' ? 'to' : 'from';

  function getSheetOpener(side: ConversionSide): (() => void) | undefined {
    return selectableSides.includes(side)
      ? () => setOpenSheetSide(side)
      : undefined;
  }

  function selectSide(side: ConversionSide): void {
    if (side !== form.exactSide) {
      form.setExactAmount(side, form.quotedAmount);
    }
  }

  return (
    <>
      <AmountEntry
        input={form.input}
        check={check}
        disabled={disabled}
        header={
          isConverting && (
            <PillSwitch
              label={t('exactSide')}
              options={SIDES.map(side => ({
                value: side,
                label: sideLabels[side],
              }))}
              value={form.exactSide}
              onChange={selectSide}
            />
          )
        }
        onChooseCurrency={getSheetOpener(typedSide)}
        onMax={availableBalance =>
          form.setExactAmount('from', availableBalance)
        }
      >
        {isConverting ? (
          <QuoteSummary
            conversion={form}
            amount={form.quotedAmount}
            currency={form[quotedSide]}
            onChooseCurrency={getSheetOpener(quotedSide)}
            onSwap={onSwap}
          />
        ) : (
          sameCurrencySummary
        )}
      </AmountEntry>
      {selectableSides.map(side => (
        <WalletSelectSheet
          key={side}
          visible={openSheetSide === side}
          title={t(`chooseWallet.${side}`)}
          value={form[side]}
          onSelect={currency => onSelectCurrency(side, currency)}
          onClose={() => setOpenSheetSide(null)}
        />
      ))}
    </>
  );
}
