import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/palette';

const WEIGHTS = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};
type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  display: ['text-display', 'extrabold', 'ink'],
  title: ['text-title', 'extrabold', 'ink'],
  heading: ['text-heading', 'extrabold', 'ink'],
  lead: ['text-lead', 'regular', 'ink'],
  rowTitle: ['text-body', 'bold', 'ink'],
  body: ['text-body', 'regular', 'ink'],
  label: ['text-label', 'semibold', 'ink'],
  meta: ['text-meta', 'regular', 'muted'],
  caption: ['text-caption', 'regular', 'muted'],
  overline: ['text-caption uppercase tracking-[1px]', 'bold', 'muted'],
} satisfies Record<string, [size: string, Weight, ColorName]>;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
  headingLevel?: 1 | 2;
}

export function Text({
  variant = 'body',
  weight,
  color,
  headingLevel,
  className = '',
  ...rest
}: Props) {
  const [size, usualWeight, usualColor] = VARIANTS[variant];
  return (
    <NativeText
      className={`${size} ${WEIGHTS[weight ?? usualWeight]} text-${color ?? usualColor} ${className}`}
      maxFontSizeMultiplier={2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...rest}
    />
  );
}
