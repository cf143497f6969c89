import type { DeviceKind } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toggleFault } from '@/lib/booking/faults';

interface Props {
  kind: DeviceKind;
  issue: string;
  onChange: (issue: string) => void;
}

export function FaultChips({ kind, issue, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {t(`faults.${kind}`, { returnObjects: true }).map(({ label, sentence }) => (
        <Chip
          key={label}
          label={label}
          selected={issue.includes(sentence)}
          onPress={() => onChange(toggleFault(issue, sentence))}
        />
      ))}
    </ChipRow>
  );
}
