export interface Group<Item> {
  title?: string;
  items: Item[];
}

/** Groups in order of first appearance, each keeping its items' order. */
export function groupByTitle<Item>(items: Item[], titleOf: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const title = titleOf(item);
    const group = groups.get(title) ?? { title, items: [] };
    group.items.push(item);
    groups.set(title, group);
  }
  return [...groups.values()];
}
