export interface Group<Item> {
  title?: string;
  items: Item[];
}

/**
 * Groups in order of first appearance, each keeping its items' order. Where titles are slow to
 * word, `keyOf` tells the groups apart, and each is worded once.
 */
export function groupByTitle<Item>(
  items: Item[],
  titleOf: (item: Item) => string,
  keyOf: (item: Item) => string | number = titleOf,
): Group<Item>[] {
  const groups = new Map<string | number, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { title: titleOf(item), items: [item] });
  }
  return [...groups.values()];
}
