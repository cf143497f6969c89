import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/useConnection';
import { dropOffTrouble, hasNewAddress } from '@/lib/repairs/visit';
import { formatDropOff } from '@/lib/shopTime';

interface Props {
  repair: Repair;
  now: Date;
  onReschedule: () => void;
}

/** What would otherwise send a customer to the wrong door, or to a shut one. */
export function VisitNotices({ repair, now, onReschedule }: Props) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const trouble = dropOffTrouble(repair, now);
  return (
    <>
      {trouble && (
        <Notice
          role="status"
          tone="amber"
          icon="calendar"
          title={t(`visit.${trouble}.title`)}
          text={t(`visit.${trouble}.text`, { shop: repair.shop.name, slot: formatDropOff(repair) })}
        >
          <Button
            label={t('visit.newTime')}
            icon="arrow-forward"
            disabled={offline}
            onPress={onReschedule}
          />
          <NeedsConnection text={t('visit.needsConnection')} />
        </Notice>
      )}
      {hasNewAddress(repair) && (
        <Notice
          role="status"
          icon="location"
          title={t('visit.newAddress')}
          text={repair.shop.addressText}
        />
      )}
    </>
  );
}
