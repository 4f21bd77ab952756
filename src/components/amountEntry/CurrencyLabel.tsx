import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface CurrencyLabelProps {
  currency: Currency;
  /** Makes the label a button that chooses another currency. */
  onPress?(): void;
}

export default function CurrencyLabel({
  currency,
  onPress,
}: CurrencyLabelProps): ReactElement {
  const { t } = useTranslation('amountEntry');
  const { colors } = useTheme();
  const label = (
    <Text variant="key" color="muted">
      {currency}
    </Text>
  );

  if (!onPress) {
    return label;
  }
  return (
    <Touchable
      aria-label={t('changeCurrency', { currency })}
      onPress={() => onPress()}
      style={styles.button}
    >
      {label}
      <Icon name="chevron-down" color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
