import { foldText, searchShops, type Suggestions } from '@mendlane/domain';

/** Whether the text more likely means the first need than any shop or place. */
export function meansNeed(text: string, { needs = [], shops, places }: Suggestions): boolean {
  const [need] = needs;
  if (!need || shops.some(({ name }) => foldText(name) === foldText(text))) return false;
  return (
    need.clearlyBest ?? (Boolean(need.model && need.service) || shops.length + places.length === 0)
  );
}

/** Whether the text more likely means the first shop than the first place. */
export function meansShop(text: string, { shops: [shop], places: [place] }: Suggestions): boolean {
  if (!shop || !place) return shop !== undefined;
  const typed = foldText(text);
  const name = foldText(shop.name);
  // A place that does not begin with the text may be only a guess at a typo.
  return name === typed || (name.startsWith(typed) && !foldText(place.label).startsWith(typed));
}

/** How many of the suggested shops the name filter would keep. Suggestions also cross scripts. */
export const countNamed = (name: string, { shops }: Suggestions): number =>
  searchShops(shops, { name }, new Date()).length;
