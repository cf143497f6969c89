import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { KIND_ICONS } from '@/theme/icons';
import { KindSheet, ModelSheet, ServiceSheet } from './NeedSheets';

/** The need by taps. Under the search field, which shows a chosen model, that has no chip. */
export function NeedChips({ underSearch }: { underSearch?: boolean }) {
  const { t } = useTranslation();
  const { kind, service, model } = useNeed().need;
  const [sheet, setSheet] = useState<'kind' | 'service' | 'model'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Chip
        selected={kind !== undefined}
        icon={kind && KIND_ICONS[kind]}
        trailingIcon="chevron-down"
        label={t(kind ? `deviceKinds.${kind}` : 'shops.filters.kind')}
        onPress={() => setSheet('kind')}
      />
      <Chip
        selected={service !== undefined}
        trailingIcon="chevron-down"
        label={t(service ? `services.${service}` : 'need.service')}
        onPress={() => setSheet('service')}
      />
      {kind && (model ? !underSearch : service) && (
        <Chip
          selected={model !== undefined}
          trailingIcon="chevron-down"
          label={model ?? t('need.model')}
          onPress={() => setSheet('model')}
        />
      )}
      {sheet === 'kind' && <KindSheet onClose={close} />}
      {sheet === 'service' && <ServiceSheet onClose={close} />}
      {sheet === 'model' && kind && <ModelSheet kind={kind} onClose={close} />}
    </>
  );
}
