import { Decimal } from '@orilla/contract/amount';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AmountInput } from '../../hooks/amountEntry/useAmountInput';
import { useIsCompactHeight } from '../../hooks/amountEntry/useIsCompactHeight';
import type { OutflowCheck } from '../../hooks/amountEntry/useOutflowCheck';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { spacing } from '../../theme';
import {
  appendDecimalPoint,
  appendDigit,
  deleteLastCharacter,
} from '../../utils/keypadText';
import { PRESET_AMOUNTS } from '../../utils/presetAmounts';
import Keypad from '../Keypad';
import Notice from '../Notice';
import AmountDisplay from './AmountDisplay';
import AmountHint from './AmountHint';
import QuickAmounts from './QuickAmounts';

interface AmountEntryProps {
  input: AmountInput;
  /** Supplies the available balance, Max, and the reason that an amount is refused. */
  check?: Partial<OutflowCheck>;
  presetAmounts?: readonly string[];
  disabled?: boolean;
  /** Shown above the amount, such as a `PillSwitch`. */
  header?: ReactNode;
  /** Shown between the amount and the keypad. */
  children?: ReactNode;
  onChooseCurrency?(): void;
  /** Defaults to entering the available balance. */
  onMax?(availableBalance: string): void;
}

/** Fills a `Screen` with a typed amount and its keypad. */
export default function AmountEntry({
  input,
  check: { sourceWallet, restriction, amountError } = {},
  presetAmounts = PRESET_AMOUNTS[input.currency],
  disabled = false,
  header,
  children,
  onChooseCurrency,
  onMax = input.setAmount,
}: AmountEntryProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const isDisabled = disabled || restriction !== undefined;
  const hasFunds =
    sourceWallet !== undefined &&
    new Decimal(sourceWallet.availableBalance).gt('0');
  const handleSelect = useLatestCallback(input.setAmount);
  const handleMax = useLatestCallback(
    () => sourceWallet && onMax(sourceWallet.availableBalance),
  );

  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.compact : styles.regular,
        disabled && styles.disabled,
      ]}
    >
      {header}
      <View style={styles.summary}>
        <AmountDisplay
          input={input}
          variant={isCompact ? 'compact' : 'regular'}
          disabled={isDisabled}
          hint={<AmountHint wallet={sourceWallet} error={amountError} />}
          onChooseCurrency={onChooseCurrency}
        />
        {children}
      </View>
      <View style={styles.controls}>
        {restriction === undefined ? (
          <QuickAmounts
            amounts={presetAmounts}
            availableBalance={sourceWallet?.availableBalance}
            currency={input.currency}
            disabled={disabled}
            onSelect={handleSelect}
            onMax={hasFunds ? handleMax : undefined}
          />
        ) : (
          <Notice tone="warning" message={restriction} />
        )}
        <Keypad
          disabled={isDisabled}
          onDigit={digit => input.editText(text => appendDigit(text, digit))}
          onDecimal={() => input.editText(appendDecimalPoint)}
          onDelete={() => input.editText(deleteLastCharacter)}
          onClear={() => input.setAmount(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  regular: { gap: spacing.sm },
  // Reclaims the screen's vertical padding.
  compact: { marginTop: spacing.xs - spacing.md, marginBottom: -spacing.md },
  disabled: { pointerEvents: 'none' },
  summary: { flexGrow: 1, justifyContent: 'space-evenly' },
  controls: { gap: spacing.sm },
});
