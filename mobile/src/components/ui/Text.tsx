import { wordErased } from '@mendlane/domain';
import { t } from 'i18next';
import { Children, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '@/theme/palette';
import { cappedRem, GROWTH, TYPE_SCALE } from '@/theme/type';
import { withWholeReferences } from './wholeReferences';

const WEIGHTS = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};
type Weight = keyof typeof WEIGHTS;
type Size = keyof typeof TYPE_SCALE;

const VARIANTS = {
  display: ['display', 'extrabold', 'ink'],
  title: ['title', 'extrabold', 'ink'],
  heading: ['heading', 'extrabold', 'ink'],
  lead: ['lead', 'regular', 'ink'],
  rowTitle: ['body', 'bold', 'ink'],
  body: ['body', 'regular', 'ink'],
  strong: ['label', 'bold', 'ink'],
  label: ['label', 'semibold', 'ink'],
  note: ['label', 'regular', 'ink'],
  meta: ['meta', 'regular', 'muted'],
  caption: ['caption', 'regular', 'muted'],
  overline: ['caption', 'bold', 'muted'],
} satisfies Record<string, [Size, Weight, ColorName]>;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
  headingLevel?: 1 | 2;
  /** Less than full for bars, badges and drawings, which have no room to give. */
  growth?: keyof typeof GROWTH;
}

/** react-native-web ignores `maxFontSizeMultiplier`. */
function cappedInBrowser(step: Size, times: number) {
  const { size, line } = TYPE_SCALE[step];
  return {
    fontSize: cappedRem(size, times),
    lineHeight: cappedRem(line, times),
  } as unknown as TextStyle;
}

export function Text({
  variant = 'body',
  weight,
  color,
  headingLevel,
  growth = 'full',
  className = '',
  style,
  children,
  ...rest
}: Props) {
  const [size, usualWeight, usualColor] = VARIANTS[variant];
  const look = `text-${size} ${WEIGHTS[weight ?? usualWeight]} text-${color ?? usualColor}`;
  const isCapped = Platform.OS === 'web' && growth !== 'full';
  const worded = (child: ReactNode) =>
    typeof child === 'string' ? withWholeReferences(wordErased(child, t), rest.selectable) : child;
  return (
    <NativeText
      className={`${look} ${variant === 'overline' ? 'uppercase tracking-[1px]' : ''} ${className}`}
      maxFontSizeMultiplier={GROWTH[growth]}
      // Not an array: NativeWind adds each render's classes to one, and the compiler would keep it.
      style={isCapped ? StyleSheet.flatten([cappedInBrowser(size, GROWTH[growth]), style]) : style}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...rest}
    >
      {Array.isArray(children) ? Children.map(children, worded) : worded(children)}
    </NativeText>
  );
}
