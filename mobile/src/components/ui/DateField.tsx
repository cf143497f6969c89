import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDate } from '@/lib/dates';
import { usePalette } from '@/theme/usePalette';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';
import { useIsLocked } from './FormLock';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Opens the system's calendar: a dialog on Android, and beneath the field on iOS. */
export function DateField({ value, onChange, earliest, latest, ...frame }: DateFieldProps) {
  const palette = usePalette();
  const locked = useIsLocked();
  const [open, setOpen] = useState(false);
  const text = formatDate(value, 'date');
  // The picker deals in instants, which it shows in the device's zone.
  const calendar = {
    mode: 'date' as const,
    value: parseISO(`${value}T12:00`),
    minimumDate: earliest ? parseISO(earliest) : undefined,
    maximumDate: latest ? parseISO(`${latest}T23:59`) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  };
  const show = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendar);
    else setOpen(!open);
  };

  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${text}`}
        onPress={show}
        className={`min-h-12 flex-row items-center gap-2.5 rounded-control border bg-card px-3.5 ${open ? 'border-brand' : 'border-outline'}`}
      >
        <Icon name="calendar-outline" color={open ? 'link' : 'muted'} />
        <Text className="flex-1">{text}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color="muted" />
      </Tappable>
      {open && (
        <DateTimePicker
          {...calendar}
          display="inline"
          disabled={locked}
          accentColor={palette.link}
        />
      )}
    </FieldFrame>
  );
}
