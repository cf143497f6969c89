import { Switch } from 'react-native';
import { haptics } from '@/platform/haptics';
import { usePalette } from '@/theme/usePalette';
import { useIsLocked } from './FormLock';
import type { ToggleProps } from './toggleProps';

export function Toggle({ label, value, onChange }: ToggleProps) {
  const palette = usePalette();
  const locked = useIsLocked();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={locked}
      hitSlop={12}
      thumbColor={palette.white}
      trackColor={{ true: palette.brand, false: palette.faint }}
      onValueChange={(next) => {
        haptics.select();
        onChange(next);
      }}
    />
  );
}
