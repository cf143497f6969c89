import type { SlotDay } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { IconLine } from '@/components/ui/IconLine';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';

interface Props {
  openDays: SlotDay[];
  date: string;
  onChange: (date: string) => void;
}

/** Names the day whose times are shown, with a calendar to jump to another. */
export function DayJump({ openDays, date, onChange }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  // A calendar cannot grey out closed days, so one stays in the field until the day changes.
  const [missed, setMissed] = useState<{ wanted: string; from: string }>();
  const wanted = missed?.from === date ? missed.wanted : undefined;

  const jump = (to: string) => {
    const open = openDays.some((day) => day.date === to);
    setMissed(open ? undefined : { wanted: to, from: date });
    if (open) onChange(to);
  };

  return (
    <>
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="meta">{formatDate(date, 'longDate')}</Text>
        <Tappable
          aria-label={t('slots.calendar')}
          aria-expanded={shown}
          onPress={() => setShown(!shown)}
          className="min-h-11 justify-center"
        >
          <IconLine icon="calendar-outline" color="link" text={t('slots.calendar')} />
        </Tappable>
      </View>
      {shown && (
        <DateField
          label={t('slots.jump')}
          value={wanted ?? date}
          earliest={openDays[0]?.date}
          latest={openDays.at(-1)?.date}
          problem={wanted ? t('slots.noneThatDay') : undefined}
          onChange={jump}
        />
      )}
    </>
  );
}
