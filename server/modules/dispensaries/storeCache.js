import { LRUCache } from 'lru-cache';

const MAX_STORES = 5000;

/**
 * Remembers `compute(context, store, today)` for each store, until the store's
 * details or the date change.
 */
export function cachedPerStore(compute) {
  const cache = new LRUCache({ max: MAX_STORES });
  return (context, store) => {
    const today = context.clock.today();
    let entry = cache.get(store.id);
    if (entry?.version !== store.infoVersion || entry.today !== today) {
      const value = compute(context, store, today);
      entry = { version: store.infoVersion, today, value };
      cache.set(store.id, entry);
    }
    return entry.value;
  };
}
