import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterToggle } from '@/components/ui/FilterToggle';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { FilterSheet } from './FilterSheet';

export function FilterButton() {
  const { t } = useTranslation();
  const count = useShopFilters().active.length;
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterToggle
        label={count > 0 ? t('shops.filters.titleWithCount', { count }) : t('shops.filters.title')}
        count={count}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  );
}
