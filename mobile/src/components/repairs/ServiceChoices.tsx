import { SERVICES, type DeviceKind, type Service } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { usualServices } from '@/lib/booking/faults';

interface Props {
  kind: DeviceKind;
  chosen: Service[];
  onChange: (chosen: Service[]) => void;
}

export function ServiceChoices({ kind, chosen, onChange }: Props) {
  const { t } = useTranslation();
  // Settled once, so that no chip moves under the finger.
  const [offered] = useState([...new Set([...chosen, ...usualServices(kind), ...SERVICES])]);
  const toggle = (service: Service) =>
    onChange(
      chosen.includes(service) ? chosen.filter((other) => other !== service) : [...chosen, service],
    );
  return (
    <ChipRow>
      {offered.map((service) => (
        <Chip
          key={service}
          label={t(`services.${service}`)}
          selected={chosen.includes(service)}
          onPress={() => toggle(service)}
        />
      ))}
    </ChipRow>
  );
}
