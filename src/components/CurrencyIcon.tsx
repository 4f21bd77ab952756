import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Theme } from '../theme';
import Text from './Text';

const CURRENCY_ICONS: Record<
  Currency,
  { symbol: string; tone: keyof Theme['tones'] }
> = {
  EUR: { symbol: '€', tone: 'info' },
  ARS: { symbol: '$', tone: 'info' },
  PEN: { symbol: 'S/', tone: 'error' },
  USDT: { symbol: '₮', tone: 'success' },
  USDC: { symbol: 'C', tone: 'violet' },
};

interface CurrencyIconProps {
  currency: Currency;
  size?: number;
}

export default function CurrencyIcon({
  currency,
  size = 40,
}: CurrencyIconProps): ReactElement {
  const { symbol, tone } = CURRENCY_ICONS[currency];
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.4,
          lineHeight: size * 0.6,
        }}
      >
        {symbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
