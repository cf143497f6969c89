import type { Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useDraftPrice } from '@/hooks/booking/useDraftPrice';
import { withService } from '@/lib/booking/draftNeed';
import { usualServices } from '@/lib/booking/faults';
import { describeShopPrice } from '@/lib/discovery/need';

export function FaultChips({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const { draft, update } = useBookingDraft();
  const { service: booked, price } = useDraftPrice(shop);
  const chosen = draft.services ?? [];
  // Those that came with the draft lead, and no chip changes places under a finger.
  const [leading] = useState(chosen);
  const offered = new Set([...leading, ...usualServices(draft.device?.kind ?? 'other'), ...chosen]);
  return (
    <>
      <ChipRow>
        {[...offered].map((service) => (
          <Chip
            key={service}
            label={t(`faults.${service}.label`)}
            selected={chosen.includes(service)}
            onPress={() => update(withService(draft, service, !chosen.includes(service)))}
          />
        ))}
      </ChipRow>
      {booked && price && (
        <IconLine
          icon="pricetag-outline"
          text={t('need.priceOf', {
            service: t(`services.${booked}`),
            price: describeShopPrice(price, shop),
          })}
        />
      )}
    </>
  );
}
