import { slotDays, timeInZone, type Schedule } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Grid } from '@/components/ui/Grid';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { formatInstant } from '@/lib/dates';
import { differsFromOwnTime, formatSlot } from '@/lib/shopTime';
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
  const [browsed, setBrowsed] = useState<string>();
  const days = slotDays(schedule, now);
  const openDays = days.filter(({ slots }) => slots.length > 0);
  const chosenDay = openDays.find(({ slots }) =>
    slots.some((slot) => slot.toISOString() === value),
  );
  const day = chosenDay ?? openDays.find(({ date }) => date === browsed) ?? openDays[0];
  const times = day?.slots.map((slot) => slot.toISOString()) ?? [];

  // A chosen time moves with the day, so that none stays chosen out of sight.
  function showDay(date: string) {
    setBrowsed(date);
    if (!value || date === chosenDay?.date) return;
    const time = timeInZone(new Date(value), timezone);
    const slots = openDays.find((other) => other.date === date)?.slots;
    onChange(slots?.find((slot) => timeInZone(slot, timezone) === time)?.toISOString() ?? null);
  }
  function choose(slot: string | null) {
    setBrowsed(day?.date);
    onChange(slot);
  }
  const unchosen = t(allowsAnyTime ? 'slots.chosenAny' : 'slots.chosenNone');

  return (
    <FieldFrame
      label={label}
      aside={differsFromOwnTime(day?.slots[0] ?? now, timezone) ? t('slots.shopTime') : undefined}
      hint={day ? undefined : t('slots.none')}
    >
      <DayStrip days={days} date={day?.date} settled={chosenDay !== undefined} onChange={showDay} />
      {day && <DayJump openDays={openDays} date={day.date} onChange={showDay} />}
      {day && (
        <IconLine
          icon={chosenDay || allowsAnyTime ? 'checkmark-circle' : 'time-outline'}
          color={chosenDay || allowsAnyTime ? 'link' : undefined}
          text={chosenDay ? t('slots.chosen', { slot: formatSlot(value, timezone) }) : unchosen}
        />
      )}
      <Grid columns={3} role="radiogroup" aria-label={t('slots.times')}>
        {(allowsAnyTime ? [null, ...times] : times).map((slot) => (
          <Choice
            key={slot}
            selected={slot === value}
            onPress={() => choose(slot)}
            className="min-h-11 grow items-center justify-center"
          >
            <Text variant="label" color={slot === value ? 'link' : 'ink'} className="text-center">
              {slot ? formatInstant(slot, 'time', timezone) : t('slots.anyTime')}
            </Text>
            {slot !== null && arrivals?.has(Date.parse(slot)) && (
              <Text variant="caption" weight="semibold" color="amber-text">
                {t('moves.due', { count: arrivals.get(Date.parse(slot)) ?? 0 })}
              </Text>
            )}
          </Choice>
        ))}
      </Grid>
    </FieldFrame>
  );
}
