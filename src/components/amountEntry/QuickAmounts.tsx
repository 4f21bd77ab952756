import { Decimal } from '@orilla/contract/amount';
import type { Currency } from '@orilla/contract/currency';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { spacing } from '../../theme';
import Chip from '../Chip';

/** The other units are too wide for four chips in a row. */
const CURRENCIES_WITH_SHORT_UNIT: readonly Currency[] = ['EUR', 'PEN'];

interface QuickAmountsProps {
  amounts: readonly string[];
  currency: Currency;
  /** Larger amounts are disabled. */
  availableBalance?: string;
  disabled: boolean;
  onSelect(amount: string): void;
  onMax?(): void;
}

function QuickAmounts({
  amounts,
  currency,
  availableBalance,
  disabled,
  onSelect,
  onMax,
}: QuickAmountsProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const { formatAmount, formatSpokenAmount } = useAmountFormat();
  const showUnit = CURRENCIES_WITH_SHORT_UNIT.includes(currency);

  return (
    <View style={styles.row}>
      {amounts.map(amount => (
        <Chip
          key={amount}
          label={formatAmount(amount, currency, {
            precision: 'minimal',
            showUnit,
          })}
          aria-label={formatSpokenAmount(amount, currency, {
            precision: 'minimal',
          })}
          disabled={
            disabled || new Decimal(amount).gt(availableBalance ?? amount)
          }
          onPress={() => onSelect(amount)}
          style={styles.chip}
        />
      ))}
      {onMax && (
        <Chip
          label={t('max')}
          disabled={disabled}
          onPress={onMax}
          style={styles.chip}
        />
      )}
    </View>
  );
}

export default memo(QuickAmounts);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '18%', paddingHorizontal: spacing.xs },
});
