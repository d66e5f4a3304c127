/** Keeps the order of `items`, both among and within the groups. Hermes has no `Map.groupBy`. */
export function groupBy<TItem, TKey>(
  items: readonly TItem[],
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<TItem extends { id: string }>(
  items: readonly TItem[],
): Map<string, TItem> {
  const itemsById = new Map<string, TItem>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** Ascending code-unit order, which is chronological for YYYY-MM-DD dates. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

interface Cache<TKey, TValue> {
  get(key: TKey): TValue | undefined;
  set(key: TKey, value: TValue): void;
}

/** Caches every result of `compute`. With a `WeakMap` as `cache`, a result lasts as long as its key. */
export function memoize<TKey, TValue>(
  compute: (key: TKey) => TValue,
  cache: Cache<TKey, TValue> = new Map(),
): (key: TKey) => TValue {
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
