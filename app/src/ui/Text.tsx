import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { styleFor, useColors } from './theme';

/** Phones use their system font, which has Georgian. The website brings its own. */
export const fontFamily = Platform.select({ web: 'Inter, "Noto Sans Georgian", system-ui, sans-serif' });

const variants = StyleSheet.create({
  display: {
    fontFamily,
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily, fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  figure: {
    fontFamily,
    fontSize: 20,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily, fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  strong: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontFamily, fontSize: 16, lineHeight: 22 },
  label: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontFamily, fontSize: 13, lineHeight: 18 },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

const ink = styleFor('color');

export type TextColor = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'warning' | 'success';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures that line up or change in place. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, tabular, grow, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      style={[
        variants[variant],
        ink(colors[color]),
        align && styles[align],
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}
