/** Groups `items` by key, in first-seen order. Hermes has no Map.groupBy. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item for each key. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Orders by code unit, which is chronological for ISO 8601 text and faster than localeCompare. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The first item with the largest value. Undefined if `items` is empty. */
export function findMaxBy<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}
