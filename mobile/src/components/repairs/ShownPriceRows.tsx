import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { describeShownPrice } from '@/lib/discovery/need';

/** The service that was booked, and the price that the customer saw for it. */
export function ShownPriceRows({ repair: { service, shownPrice, currency } }: { repair: Repair }) {
  const { t } = useTranslation();
  return (
    <>
      {service && <DetailRow label={t('need.service')} value={t(`services.${service}`)} />}
      {shownPrice && (
        <DetailRow label={t('need.shownPrice')} value={describeShownPrice(shownPrice, currency)} />
      )}
    </>
  );
}
