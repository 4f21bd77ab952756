import { formatDecimal } from '@orilla/contract/amountFormat';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useAmountFormat } from '../../hooks/useAmountFormat';
import { fonts, useTheme } from '../../theme';

const CHART_HEIGHT = 220;
/** Cuts the rounding error of a tick, as in 1.0800000000000001. */
const TICK_DIGITS = 8;

interface ChartProps {
  width: number;
  height: number;
  theme: CartesianChartTheme;
  formatYLabel(value: number): string;
}

interface ChartFrameProps {
  children(chartProps: ChartProps): ReactElement;
}

/** Gives a chart the available width, the theme's font and colours, and the region's numbers. */
export default function ChartFrame({
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const { separators } = useAmountFormat();
  const [width, setWidth] = useState(0);
  const theme = useMemo<CartesianChartTheme>(
    () => ({
      background: colors.page,
      plotBackground: colors.page,
      grid: colors.hairline,
      axis: colors.hairline,
      text: colors.text,
      mutedText: colors.muted,
      series: [colors.text],
      typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
    }),
    [colors],
  );

  function formatYLabel(value: number): string {
    const tick = Number(value.toPrecision(TICK_DIGITS));
    return formatDecimal(String(tick), separators);
  }

  return (
    <View
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 &&
        children({ width, height: CHART_HEIGHT, theme, formatYLabel })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});
