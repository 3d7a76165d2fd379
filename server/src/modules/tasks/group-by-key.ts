/** Groups `items` in order. Node 20 has no `Map.groupBy`. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}
