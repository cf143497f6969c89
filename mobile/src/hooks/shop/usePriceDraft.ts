import {
  applyPriceChanges,
  pricesByKey,
  type Price,
  type PriceChange,
  type PriceList,
  type Shop,
} from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { isRefusal } from '@/api/ApiError';
import { editPrices } from '@/api/prices';
import type { EditConflict } from '@/hooks/useSaveEdit';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import {
  changesOf,
  draftIn,
  ownPrices,
  stateOf,
  storedPriceDraftSchema,
  type PriceDraft,
} from '@/lib/shop/priceDraft';
import { describeOffer, priceName } from '@/lib/shop/priceWords';
import { toastSuccess } from '@/lib/toast';
import { formDraftKey } from '@/offline/drafts';
import { usePrices } from './usePrices';

const CLASHES_ASKED_AT_ONCE = 20;

/** Sends changes to the list as it is shown. If that is out of date, it is read again. */
export function useEditPrices(shop: Shop, { currency, toReview }: PriceList, onSaved?: () => void) {
  const { keep, refresh } = usePrices(shop);
  return useMutation({
    mutationFn: (changes: PriceChange[]) =>
      editPrices(shop.id, { changes, currency, reviewed: toReview !== undefined }),
    onSuccess: (saved) => keep(saved).then(onSaved),
    onError: (error) => (isRefusal(error, 'edit_conflict') ? refresh() : undefined),
  });
}

/** The owner's unsaved changes, which outlast a restart, and the saving of them. */
export function usePriceDraft(shop: Shop, list: PriceList) {
  const { currency } = list;
  const [stored, store] = useStoredSetting(
    formDraftKey(`shop.prices.${shop.id}`),
    storedPriceDraftSchema,
    undefined,
  );
  const draft = draftIn(currency, stored);
  const discard = () => store(undefined);
  const edit = useEditPrices(shop, list, () => {
    discard();
    toastSuccess(t('common.saved'));
  });

  function askAboutClashes(): EditConflict | null {
    const saved = pricesByKey(ownPrices(list));
    const clashes = Object.entries(draft)
      .filter(([key, entry]) => {
        const theirs = saved.get(key);
        return stateOf(entry) && applyPriceChanges(theirs ? [theirs] : [], [entry]).clashes.length;
      })
      .slice(0, CLASHES_ASKED_AT_ONCE);
    if (clashes.length === 0) return null;

    const describe = (price: Price | null | undefined) =>
      price ? describeOffer(price, currency) : t('editConflict.removed');
    return {
      rows: clashes.flatMap(([part, { from, to }]) => {
        const price = to ?? from;
        const values = { mine: describe(to), theirs: describe(saved.get(part)) };
        return price ? { part, label: priceName(price), ...values } : [];
      }),
      onSettle: (givenUp) => {
        const rebased = { ...draft };
        for (const [key, entry] of clashes)
          rebased[key] = { ...entry, from: saved.get(key) ?? null };
        const entries = Object.fromEntries(
          Object.entries(rebased).filter(([key]) => !givenUp.includes(key)),
        );
        store({ currency, entries });
        edit.mutate(changesOf(entries));
      },
      onClose: edit.reset,
    };
  }
  const conflict = isRefusal(edit.error, 'edit_conflict') ? askAboutClashes() : null;

  return {
    draft,
    change: (entries: PriceDraft) => {
      edit.reset();
      store({ currency, entries: { ...draft, ...entries } });
    },
    discard: () => {
      edit.reset();
      discard();
    },
    save: () => edit.mutate(changesOf(draft)),
    saving: edit.isPending,
    error: conflict ? null : edit.error,
    conflict,
  };
}
