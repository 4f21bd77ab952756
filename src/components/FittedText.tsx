import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typography } from '../theme';
import Text, { MAX_LARGE_FONT_SCALE, type TextProps } from './Text';

/** An upper bound on the mean width of an amount's characters in Inter, in em. */
const CHARACTER_WIDTH = 0.65;

interface FittedTextProps extends TextProps {
  children: string;
}

/** One line of large text that takes its parent's width and shrinks to fit it. */
export default function FittedText({
  variant = 'display',
  style,
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const scale = Math.min(fontScale, MAX_LARGE_FONT_SCALE);
  const fontSize = Math.min(
    typography[variant].fontSize * scale,
    (width || windowWidth) / (children.length * CHARACTER_WIDTH),
  );
  const lineHeight = typography[variant].lineHeight * scale;

  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.text, style, { fontSize, lineHeight }]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
