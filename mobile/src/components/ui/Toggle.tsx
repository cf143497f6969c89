import { Platform, Switch } from 'react-native';
import { haptics } from '@/platform/haptics';
import { usePalette } from '@/theme/usePalette';
import { useIsLocked } from './FormLock';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: Props) {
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
      {...(Platform.OS === 'web' && { activeThumbColor: palette.white, style: { height: 24 } })}
      onValueChange={(next) => {
        haptics.select();
        onChange(next);
      }}
    />
  );
}
