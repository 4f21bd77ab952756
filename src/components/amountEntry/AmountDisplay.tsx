import { formatDecimal } from '@orilla/contract/amountFormat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AmountInput } from '../../hooks/amountEntry/useAmountInput';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { fonts, layout, spacing } from '../../theme';
import FittedText from '../FittedText';
import CurrencyLabel from './CurrencyLabel';
import PasteAmountButton from './PasteAmountButton';

interface AmountDisplayProps {
  input: AmountInput;
  /** `compact` puts the currency beside a smaller amount. */
  variant: 'regular' | 'compact';
  disabled: boolean;
  hint: ReactNode;
  onChooseCurrency?(): void;
}

export default function AmountDisplay({
  input,
  variant,
  disabled,
  hint,
  onChooseCurrency,
}: AmountDisplayProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const { separators, formatSpokenAmount } = useAmountFormat();
  const handlePaste = useLatestCallback(input.setAmount);
  const isCompact = variant === 'compact';
  const currencyLabel = (
    <CurrencyLabel currency={input.currency} onPress={onChooseCurrency} />
  );

  return (
    <View>
      <View style={styles.row}>
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={t('spokenAmount', {
            amount: formatSpokenAmount(input.text, input.currency),
          })}
          style={styles.fill}
        >
          <FittedText
            variant={isCompact ? 'display' : 'amount'}
            color={input.amount === null ? 'muted' : 'text'}
            style={styles.amount}
          >
            {formatDecimal(input.text, separators)}
          </FittedText>
        </View>
        {isCompact && currencyLabel}
        <PasteAmountButton
          currency={input.currency}
          disabled={disabled}
          onPaste={handlePaste}
        />
      </View>
      {isCompact ? (
        hint
      ) : (
        <View style={styles.row}>
          {currencyLabel}
          <View style={styles.fill}>{hint}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  fill: { flex: 1 },
  amount: { fontFamily: fonts.light },
});
