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

/** Caches every result of `compute` for the lifetime of the returned function. */
export function memoize<TKey, TValue>(compute: (key: TKey) => TValue): (key: TKey) => TValue {
  const cache = new Map<TKey, TValue>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
