import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../hooks/amountEntry/useIsCompactHeight';
import { useAmountFormat } from '../hooks/useAmountFormat';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { layout, spacing } from '../theme';
import type { Action } from '../types/Action';
import type { IconName } from './Icon';
import KeypadKey from './KeypadKey';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  /** Called on a long press of the delete key. */
  onClear?(): void;
  /** Puts the decimal separator in the bottom-left position. */
  onDecimal?(): void;
  /** Takes the bottom-left position when there is no `onDecimal`. */
  extraKey?: Action & { icon: IconName };
  disabled?: boolean;
}

export default function Keypad({
  onDigit,
  onDelete,
  onClear,
  onDecimal,
  extraKey,
  disabled,
}: KeypadProps): ReactElement {
  const height = useIsCompactHeight() ? layout.touchTarget : layout.keyHeight;
  const rowStyle = [styles.row, { height }];
  const { t } = useTranslation('common');
  const { separators } = useAmountFormat();
  // Constant handlers keep the keys from re-rendering as the holder types.
  const handleDigit = useLatestCallback(onDigit);
  const handleDecimal = useLatestCallback(() => onDecimal?.());
  const handleDelete = useLatestCallback(() => onDelete());
  const handleClear = useLatestCallback(() => onClear?.());

  function renderDigitKey(digit: string): ReactElement {
    return (
      <KeypadKey
        key={digit}
        label={digit}
        disabled={disabled}
        onPress={handleDigit}
      />
    );
  }

  function renderBottomLeftKey(): ReactElement {
    if (onDecimal) {
      return (
        <KeypadKey
          label={t('keypad.decimal')}
          symbol={separators.decimalSeparator}
          disabled={disabled}
          onPress={handleDecimal}
        />
      );
    }
    return extraKey ? (
      <KeypadKey {...extraKey} disabled={disabled} />
    ) : (
      <View style={styles.spacer} />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {renderBottomLeftKey()}
        {renderDigitKey('0')}
        <KeypadKey
          label={t('keypad.delete')}
          icon="backspace-outline"
          disabled={disabled}
          onPress={handleDelete}
          onLongPress={onClear && handleClear}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  // The padding equals a key's border, so that the columns align.
  spacer: { flex: 1, padding: 1 },
});
