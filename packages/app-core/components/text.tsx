import { use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { palettes, SchemeContext, type Colors, type Tone } from '../theme/colors';

const variants = {
  title: 'font-bold text-2xl',
  heading: 'font-bold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-normal text-base',
  label: 'font-semibold text-sm',
  small: 'font-normal text-sm',
  overline: 'font-semibold text-xs uppercase tracking-wider',
  tag: 'font-semibold text-xs',
  tab: 'font-semibold text-[11px]',
  // These two have no size of their own: the caller gives one.
  display: 'font-bold',
  plain: 'font-normal',
};

// Made once: a browser turns these into classes, where it works out an inline style at each render.
const inksOf = (colors: Colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
  );
const inks = { light: inksOf(palettes.light), dark: inksOf(palettes.dark) };
const digits = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

type Props = TextProps & {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** Digits of equal width, for a number that changes. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  className,
  style,
  ...rest
}: Props) {
  const ink = inks[use(SchemeContext)][tone];
  return (
    <NativeText
      className={`${variants[variant]} ${className ?? ''}`}
      style={[ink, tabular && digits.tabular, style]}
      {...rest}
    />
  );
}
