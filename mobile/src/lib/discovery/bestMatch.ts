import { foldText, type Suggestions } from '@mendlane/domain';

/** Whether the text more likely means the first shop than the first place. */
export function meansShop(text: string, { shops: [shop], places: [place] }: Suggestions): boolean {
  if (!shop || !place) return shop !== undefined;
  const typed = foldText(text);
  const name = foldText(shop.name);
  // A place that does not begin with the text may be only a guess at a typo.
  return name === typed || (name.startsWith(typed) && !foldText(place.label).startsWith(typed));
}
