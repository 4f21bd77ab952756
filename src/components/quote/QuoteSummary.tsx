import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuotedConversion } from '../../hooks/quote/useConversion';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { fonts, spacing, useTheme } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import QuoteCountdownBar from './QuoteCountdownBar';
import QuoteRateLine from './QuoteRateLine';

interface QuoteSummaryProps {
  conversion: QuotedConversion;
  /** The quoted side of the conversion. */
  amount: string | null;
  currency: Currency;
  onChooseCurrency?(): void;
  onSwap?(): void;
}

export default function QuoteSummary({
  conversion,
  amount,
  currency,
  onChooseCurrency,
  onSwap,
}: QuoteSummaryProps): ReactElement {
  const { t } = useTranslation(['quote', 'amountEntry']);
  const { colors } = useTheme();
  const { formatAmount } = useAmountFormat();
  const { quote, error, refresh } = conversion.liveQuote;
  const isAwaitingQuote = amount === null && conversion.amount !== null;

  const content = (
    <>
      <View style={styles.row}>
        <Text
          variant="heading"
          color={amount === null ? 'muted' : 'text'}
          style={styles.amount}
        >
          {isAwaitingQuote
            ? `… ${currency}`
            : formatAmount(amount ?? '0', currency, { precision: 'full' })}
        </Text>
        {onChooseCurrency && (
          <Icon name="chevron-down" size={22} color={colors.muted} />
        )}
      </View>
      <QuoteRateLine conversion={conversion} />
    </>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {onChooseCurrency ? (
          <Touchable
            accessibilityHint={t('amountEntry:changeCurrency', { currency })}
            onPress={() => onChooseCurrency()}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {error && (
          <IconButton
            icon="refresh"
            variant="filled"
            label={t('refresh')}
            onPress={refresh}
          />
        )}
        {onSwap && (
          <IconButton
            icon="swap-vertical"
            variant="accent"
            label={t('swap')}
            onPress={onSwap}
          />
        )}
      </View>
      <QuoteCountdownBar deadline={quote?.deadline} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { flex: 1 },
  amount: { flexShrink: 1, fontFamily: fonts.medium },
});
