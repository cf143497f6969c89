import { useColorScheme } from 'react-native';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';
import { useIsLocked } from './FormLock';

// Without a last date, Chromium lets a year run to six digits.
const LAST_DATE = '9999-12-31';

export function DateField({ value, onChange, earliest, latest, ...frame }: DateFieldProps) {
  const colorScheme = useColorScheme();
  const locked = useIsLocked();
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.problem)}
        value={value}
        readOnly={locked}
        min={earliest}
        max={latest ?? LAST_DATE}
        onChange={({ target }) => onChange(target.value)}
        style={{ colorScheme }}
        className={`min-h-12 w-full rounded-control border bg-card px-3.5 font-regular text-[1rem] text-ink outline-none ${
          frame.problem ? 'border-rose-dot' : 'border-outline focus-within:border-brand'
        }`}
      />
    </FieldFrame>
  );
}
