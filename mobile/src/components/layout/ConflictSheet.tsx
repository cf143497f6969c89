import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { EditConflict } from '@/hooks/useSaveEdit';

const SIDES = [
  { side: 'theirs', icon: 'cloud-done-outline', tone: 'violet' },
  { side: 'mine', icon: 'create-outline', tone: 'blue' },
] as const;

/** Shows both values of whatever was changed here and elsewhere, and asks which to keep. */
export function ConflictSheet({ rows, onSettle, onClose }: EditConflict) {
  const { t } = useTranslation();
  const [kept, setKept] = useState<Record<string, 'mine' | 'theirs'>>({});
  const [tried, setTried] = useState(false);
  const parts = rows.map(({ part }) => part);
  const settle = () => {
    setTried(true);
    if (parts.every((part) => kept[part]))
      onSettle(parts.filter((part) => kept[part] === 'theirs'));
  };

  return (
    <ConfirmSheet
      title={t('editConflict.title')}
      subtitle={t('editConflict.help')}
      keepLabel={t('common.unsaved.stay')}
      confirmLabel={t('common.save')}
      onConfirm={settle}
      onClose={onClose}
    >
      {rows.map(({ part, label, ...values }) => (
        <FieldFrame
          key={part}
          label={label}
          problem={tried && !kept[part] ? t('editConflict.choose') : undefined}
        >
          <View role="radiogroup" aria-label={label} className="gap-2">
            {SIDES.map(({ side, ...look }) => (
              <ChoiceCard
                key={side}
                {...look}
                title={values[side] ?? t('editConflict.empty')}
                text={t(`editConflict.${side}`)}
                selected={kept[part] === side}
                onPress={() => setKept({ ...kept, [part]: side })}
              />
            ))}
          </View>
        </FieldFrame>
      ))}
    </ConfirmSheet>
  );
}
