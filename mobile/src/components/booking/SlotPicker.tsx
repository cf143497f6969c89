import { dateInZone, slotDays, type Schedule } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/lib/dates';
import { differsFromOwnTime } from '@/lib/shopTime';
import { DayJump } from './DayJump';
import { DayStrip } from './DayStrip';

interface Props {
  label: string;
  schedule: Schedule;
  now: Date;
  /** Null is "Any time", where that is allowed. */
  value: string | null;
  onChange: (slot: string | null) => void;
  allowsAnyTime?: boolean;
  /** For staff: how many devices are already due, by each slot's time in milliseconds. */
  arrivals?: ReadonlyMap<number, number>;
}

export function SlotPicker({
  label,
  schedule,
  now,
  value,
  onChange,
  allowsAnyTime,
  arrivals,
}: Props) {
  const { t } = useTranslation();
  const { timezone } = schedule;
  const [date, setDate] = useState(value && dateInZone(new Date(value), timezone));
  const days = slotDays(schedule, now);
  const openDays = days.filter(({ slots }) => slots.length > 0);
  const day = openDays.find((candidate) => candidate.date === date) ?? openDays[0];
  const times = day?.slots.map((slot) => slot.toISOString()) ?? [];

  return (
    <FieldFrame
      label={label}
      aside={differsFromOwnTime(day?.slots[0] ?? now, timezone) ? t('slots.shopTime') : undefined}
      hint={day ? undefined : t('slots.none')}
    >
      <DayStrip days={days} date={day?.date} onChange={setDate} />
      {day && <DayJump openDays={openDays} date={day.date} onChange={setDate} />}
      <Grid columns={3} role="radiogroup" aria-label={t('slots.times')}>
        {(allowsAnyTime ? [null, ...times] : times).map((slot) => (
          <Choice
            key={slot}
            selected={slot === value}
            onPress={() => onChange(slot)}
            className="min-h-11 grow items-center justify-center"
          >
            <Text variant="label" color={slot === value ? 'link' : 'ink'} className="text-center">
              {slot ? formatInstant(slot, 'time', timezone) : t('slots.anyTime')}
            </Text>
            {slot !== null && arrivals?.has(Date.parse(slot)) && (
              <Text variant="caption" weight="semibold" color="amber-text">
                {t('moves.due', { total: arrivals.get(Date.parse(slot)) })}
              </Text>
            )}
          </Choice>
        ))}
      </Grid>
    </FieldFrame>
  );
}
