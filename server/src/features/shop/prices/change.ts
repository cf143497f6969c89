import {
  applyPriceChanges,
  LIMITS,
  modelKey,
  pricesByKey,
  problem,
  repeatedPrices,
  type NewPriceList,
  type Price,
  type PriceChange,
  type PriceEdit,
  type PriceList,
  type Problem,
} from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import type { JsonBytes } from '../../../db/json';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { found, invalidField, Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { requireOwner } from '../membership';
import { readVisibleShop } from '../queries';
import {
  findListOutline,
  findPricesOfModels,
  findStoredPrices,
  inCurrencyOf,
  readSavedListJson,
  type ListOutline,
  type PricedShop,
} from './queries';
import { storePrices, type Rewrite } from './store';

interface Target {
  caller: Caller;
  params: { id: string };
}

const eachRow = (list: string, indexes: number[], cause: Problem) => ({
  fields: Object.fromEntries(
    indexes.slice(0, LIMITS.priceFaultsNamed).map((index) => [`${list}.${index}`, cause]),
  ),
});

const awaitsReview = (shop: PricedShop, { currency }: ListOutline) =>
  currency !== null && currency !== shop.currency;

const rewriteList = (
  services: Services,
  { caller, params: { id } }: Target,
  { currency, reviewed }: Pick<PriceEdit, 'currency' | 'reviewed'>,
  plan: (trx: Trx, shop: PricedShop, outline: ListOutline) => Promise<Rewrite>,
): Promise<JsonBytes<PriceList>> =>
  transact(services, async (trx) => {
    const [, user, shop, outline] = await Promise.all([
      lockRows(trx, { shops: [id] }),
      readUser(trx, caller.id),
      readVisibleShop(trx, id, caller),
      findListOutline(trx, { id }).then(found),
    ]);
    requireOwner(user, id);
    if ((currency && currency !== shop.currency) || (awaitsReview(shop, outline) && !reviewed)) {
      throw new Refusal('edit_conflict', {
        problem: problem('price_currency_changed', { currency: shop.currency }),
      });
    }
    await storePrices(trx, shop, await plan(trx, shop, outline), services.clock());
    return readSavedListJson(trx, shop);
  });

export function replacePrices(services: Services, target: Target, list: NewPriceList) {
  const repeats = repeatedPrices(list.items).map(({ index }) => index);
  if (repeats.length > 0) throw new Refusal('invalid', eachRow('items', repeats, 'price_repeated'));
  return rewriteList(services, target, { ...list, reviewed: true }, async (trx, shop) => ({
    stored: await findStoredPrices(trx, shop),
    wanted: list.items,
    after: 0,
  }));
}

function withChanges(rows: Price[], changes: PriceChange[], otherRows: number): Price[] {
  const { items, clashes } = applyPriceChanges(rows, changes);
  if (clashes.length > 0) {
    throw new Refusal('edit_conflict', eachRow('changes', clashes, 'edit_conflict'));
  }
  if (items.length + otherRows > LIMITS.prices) {
    throw invalidField('changes', problem('price_limit', { count: LIMITS.prices }));
  }
  const repeats = new Set(repeatedPrices(items).map(({ row }) => row));
  if (repeats.size > 0) {
    const indexes = changes.flatMap(({ to }, index) => (to && repeats.has(to) ? index : []));
    throw new Refusal('invalid', eachRow('changes', indexes, 'price_repeated'));
  }
  return items;
}

/** A row that is removed and added again goes to the end. */
const mayReorder = (changes: PriceChange[]) =>
  pricesByKey(changes.flatMap(({ from, to }) => to ?? from ?? [])).size < changes.length;

/** A change bears only on the rows of its own model, so the others are seldom read. */
export const editPrices = (services: Services, target: Target, edit: PriceEdit) =>
  rewriteList(services, target, edit, async (trx, shop, outline) => {
    const { changes } = edit;
    const modelKeys = [...new Set(changes.map(({ from, to }) => modelKey((to ?? from)?.model)))];
    const stored = await (awaitsReview(shop, outline) || mayReorder(changes)
      ? findStoredPrices(trx, shop)
      : findPricesOfModels(trx, { id: shop.id, modelKeys }));
    const wanted = withChanges(inCurrencyOf(shop, stored), changes, outline.length - stored.length);
    return { stored, wanted, after: outline.lastPosition };
  });
