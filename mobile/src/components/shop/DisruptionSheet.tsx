import { deviceName, type Disruption, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { DROP_OFFS_LISTED } from '@/lib/shop/hoursEditing';
import { formatSlot } from '@/lib/shopTime';
import { KIND_ICONS } from '@/theme/icons';

interface Props {
  disruption: Disruption<Repair>;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before saving a change that upsets confirmed drop-offs. */
export function DisruptionSheet({ disruption: { stranded, retimed }, ...answers }: Props) {
  const { t } = useTranslation();
  const count = stranded.length;
  const later = count - DROP_OFFS_LISTED;
  return (
    <ConfirmSheet
      {...answers}
      title={
        count > 0 ? t('shopForm.disruption.title', { count }) : t('shopForm.disruption.zoneTitle')
      }
      subtitle={count > 0 ? t('shopForm.disruption.help', { count }) : undefined}
      keepLabel={t('common.unsaved.stay')}
      confirmLabel={t('shopForm.disruption.confirm')}
    >
      {retimed > 0 && (
        <Notice
          tone="amber"
          icon="globe-outline"
          text={t('shopForm.disruption.retimed', { count: retimed })}
        />
      )}
      {count > 0 && (
        <Menu>
          {stranded
            .slice(0, DROP_OFFS_LISTED)
            .map(({ id, device, customer, confirmedSlot, shop }) => (
              <MenuRow
                key={id}
                icon={KIND_ICONS[device.kind]}
                tone="amber"
                title={formatSlot(confirmedSlot, shop.timezone)}
                subtitle={`${customer.name} · ${deviceName(device)}`}
              />
            ))}
        </Menu>
      )}
      {later > 0 && <Text variant="meta">{t('ownShop.stranded.later', { count: later })}</Text>}
    </ConfirmSheet>
  );
}
