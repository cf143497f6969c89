import {
  applyPriceChanges,
  LIMITS,
  problem,
  repeatedPrices,
  type NewPriceList,
  type Price,
  type PriceEdit,
  type PriceList,
  type Problem,
} from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { invalidField, Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { requireOwner } from '../membership';
import { readVisibleShop } from '../queries';
import { findStoredPrices, inCurrencyOf } from './queries';
import { keepReplacedPrices } from './shown-price';
import { storePrices } from './store';

interface Target {
  caller: Caller;
  params: { id: string };
}

const eachRow = (list: string, indexes: number[], cause: Problem) => ({
  fields: Object.fromEntries(
    indexes.slice(0, LIMITS.priceFaultsNamed).map((index) => [`${list}.${index}`, cause]),
  ),
});

const rewriteList = (
  services: Services,
  { caller, params: { id } }: Target,
  { currency, reviewed }: Pick<PriceEdit, 'currency' | 'reviewed'>,
  rewrite: (rows: Price[]) => Price[],
): Promise<PriceList> =>
  transact(services, async (trx) => {
    await lockRows(trx, { shops: [id] });
    requireOwner(await readUser(trx, caller.id), id);
    const shop = await readVisibleShop(trx, id, caller);
    const stored = await findStoredPrices(trx, shop);
    const awaitsReview = stored.some((row) => row.currency !== shop.currency);
    if ((currency && currency !== shop.currency) || (awaitsReview && !reviewed)) {
      throw new Refusal('edit_conflict', {
        problem: problem('price_currency_changed', { currency: shop.currency }),
      });
    }
    const items = rewrite(inCurrencyOf(shop, stored));
    await keepReplacedPrices(trx, id, { stored, wanted: items }, services.clock());
    await storePrices(trx, shop, stored, items);
    return { items, currency: shop.currency };
  });

export function replacePrices(services: Services, target: Target, list: NewPriceList) {
  const repeats = repeatedPrices(list.items).map(({ index }) => index);
  if (repeats.length > 0) throw new Refusal('invalid', eachRow('items', repeats, 'price_repeated'));
  return rewriteList(services, target, { ...list, reviewed: true }, () => list.items);
}

export const editPrices = (services: Services, target: Target, edit: PriceEdit) =>
  rewriteList(services, target, edit, (rows) => {
    const { items, clashes } = applyPriceChanges(rows, edit.changes);
    if (clashes.length > 0) {
      throw new Refusal('edit_conflict', eachRow('changes', clashes, 'edit_conflict'));
    }
    if (items.length > LIMITS.prices) {
      throw invalidField('changes', problem('price_limit', { count: LIMITS.prices }));
    }
    const repeats = new Set(repeatedPrices(items).map(({ row }) => row));
    if (repeats.size > 0) {
      const indexes = edit.changes.flatMap(({ to }, index) => (to && repeats.has(to) ? index : []));
      throw new Refusal('invalid', eachRow('changes', indexes, 'price_repeated'));
    }
    return items;
  });
