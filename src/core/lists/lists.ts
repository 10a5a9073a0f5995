export type Group<T> = [T, ...T[]];

/** Hermes has no `Map.groupBy`. */
export function groupBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, Group<T>> {
  const groups = new Map<K, Group<T>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function upsert<T extends { id: string }>(
  items: readonly T[],
  item: T,
): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export function without<T extends { id: string }>(
  items: readonly T[],
  id: string,
): T[] {
  return items.filter(item => item.id !== id);
}

export function chunked<T>(items: readonly T[], size: number): T[][] {
  const chunks: T[][] = [];
  for (let at = 0; at < items.length; at += size)
    chunks.push(items.slice(at, at + size));
  return chunks;
}
