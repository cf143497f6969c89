import { DEVICE_KINDS, SERVICES, type DeviceKind } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useListedModels } from '@/hooks/discovery/useListedModels';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { usualServices } from '@/lib/booking/faults';
import { KIND_ICONS } from '@/theme/icons';

const MODELS_WORTH_SEARCHING = 7;

interface Props {
  onClose: () => void;
}

export function KindSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  return (
    <OptionSheet
      title={t('booking.device.question')}
      options={[undefined, ...DEVICE_KINDS].map((kind) => ({
        value: kind,
        label: t(kind ? `deviceKinds.${kind}` : 'shops.filters.anyKind'),
      }))}
      value={filters.kind}
      onChange={(kind) => change({ kind })}
      onClose={onClose}
    />
  );
}

export function ServiceSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  const { kind } = filters;
  const services = new Set([...(kind ? usualServices(kind) : []), ...SERVICES]);
  return (
    <OptionSheet
      title={t('need.serviceQuestion')}
      options={[undefined, ...services].map((service) => ({
        value: service,
        label: t(service ? `services.${service}` : 'need.anyService'),
      }))}
      value={filters.service}
      onChange={(service) => change({ service })}
      onClose={onClose}
    />
  );
}

export function ModelSheet({ kind, onClose }: Props & { kind: DeviceKind }) {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  const source = useListedModels(kind);
  const models = [...new Set([undefined, filters.model, ...(source.data ?? [])])];
  const instead = source.data ? (
    <EmptyState icon={KIND_ICONS[kind]} title={t('need.noModels')} />
  ) : (
    <LoadState source={source} cards={2} />
  );
  return (
    <OptionSheet
      searchable={models.length > MODELS_WORTH_SEARCHING}
      title={t('need.model')}
      options={models.map((model) => ({ value: model, label: model ?? t('need.anyModel') }))}
      value={filters.model}
      onChange={(model) => change({ model })}
      onClose={onClose}
    >
      {source.data?.length ? undefined : instead}
    </OptionSheet>
  );
}
