import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { Palette, Tone } from './palette';
import { typefaces, usePalette } from './theme';

const variants = StyleSheet.create({
  body: { fontFamily: typefaces.regular, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: typefaces.bold, fontSize: 24, lineHeight: 30 },
  reading: {
    fontFamily: typefaces.bold,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: typefaces.bold,
    fontSize: 44,
    lineHeight: 52,
    fontVariant: ['tabular-nums'],
  },
});

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | keyof Pick<Palette, 'onCyan'>;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <NativeText
      role={variant === 'heading' ? 'heading' : undefined}
      style={[variants[variant], { color, flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
