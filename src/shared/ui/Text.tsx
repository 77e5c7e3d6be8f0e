import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

/** Large type is already legible, so it grows less with the system's text size. */
const LARGE_FONT_SIZE = 20;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const colors = useColors();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
