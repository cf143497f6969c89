import { use, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/theme/icons';
import { SHADOWS, type ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { InButtonRow } from './ButtonRow';
import { AfterSubmit } from './FormParts';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: ['bg-brand border-brand', 'white'],
  secondary: ['bg-card border-outline', 'ink'],
  danger: ['bg-danger border-danger', 'white'],
  caution: ['bg-card border-rose-line', 'rose-text'],
  plain: ['bg-transparent border-transparent', 'link'],
} satisfies Record<string, [surface: string, ColorName]>;

interface Props {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  leadingIcon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: Props) {
  const { label, onPress, look = 'primary', icon, leadingIcon, className = '' } = props;
  const { busy = false, disabled = false } = props;
  const palette = usePalette();
  const [surface, usualColor] = LOOKS[look];
  const color = disabled ? 'muted' : usualColor;
  const fill = use(InButtonRow) ? 'grow px-2.5' : 'px-4';

  // `busy` arrives a render late, which is long enough for a double tap.
  const running = useRef(false);
  const afterSubmit = use(AfterSubmit);
  const finish = () => {
    running.current = false;
    if (look === 'primary' || look === 'danger') afterSubmit?.();
  };
  const press = () => {
    if (running.current) return;
    const result = onPress();
    running.current = true;
    if (result instanceof Promise) void result.finally(finish);
    else finish();
  };

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic="commit"
      onPress={press}
      className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-control border py-2 ${
        disabled && look !== 'plain' ? 'border-well bg-well' : surface
      } ${fill} ${className}`}
      style={look === 'primary' && !disabled ? SHADOWS.glow : undefined}
    >
      {leadingIcon && <Icon name={leadingIcon} color={color} />}
      <Text variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
    </Tappable>
  );
}
