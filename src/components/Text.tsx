import type { ReactElement, ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { getSpokenText } from '../i18n/getSpokenText';
import { typography, useTheme, type Colors, type TextVariant } from '../theme';

const LARGE_FONT_SIZE = 24;
const MAX_SCALE = 2;
export const MAX_LARGE_FONT_SCALE = 1.3;

function getSpokenLabel(children: ReactNode): string | undefined {
  const label =
    typeof children === 'string' ? getSpokenText(children) : undefined;
  return label === children ? undefined : label;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      aria-label={getSpokenLabel(textProps.children)}
      maxFontSizeMultiplier={
        font.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_SCALE
      }
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
