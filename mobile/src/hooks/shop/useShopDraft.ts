import { shopSchema } from '@mendlane/domain';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { HOURS_PRESETS } from '@/lib/shop/hoursEditing';
import { correctionsSchema, type Corrections } from '@/lib/shop/placement';
import type { TypedShop } from '@/lib/shop/shopForm';
import { SHOP_DRAFT_KEYS } from '@/offline/drafts';
import { region } from '@/platform/region';

const draftSchema = shopSchema.partial();

const BLANK: TypedShop = {
  name: '',
  addressText: '',
  country: region.country ?? '',
  deviceKinds: [],
  hours: HOURS_PRESETS.weekdays,
  // Left out, it would be the API's 90 days, which the shop's page would then promise.
  warrantyDays: 0,
};

/** A shop being set up, kept across its steps and across a restart. */
export function useShopDraft() {
  const [stored, setStored, loaded] = useStoredSetting<Partial<TypedShop>>(
    SHOP_DRAFT_KEYS.fields,
    draftSchema,
    BLANK,
  );
  const [corrections, setCorrections] = useStoredSetting<Corrections>(
    SHOP_DRAFT_KEYS.corrections,
    correctionsSchema,
    {},
  );
  return {
    draft: { ...BLANK, ...stored },
    corrections,
    loaded,
    update: (change: Partial<TypedShop>) => setStored({ ...stored, ...change }),
    setCorrections,
    clear: () => {
      setStored({});
      setCorrections({});
    },
  };
}
