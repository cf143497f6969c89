import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

const TONES = { added: 'emerald', changed: 'amber', removed: 'rose' } as const;

/** What will happen to a row, or to this many rows. */
export function ChangePill({ state, count }: { state: keyof typeof TONES; count?: number }) {
  const { t } = useTranslation();
  const label = count
    ? t(`priceEditor.file.${state}`, { count })
    : t(`priceEditor.states.${state}`);
  return <Pill tone={TONES[state]} label={label} />;
}
