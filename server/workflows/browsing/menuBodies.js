// A menu is turned into bytes once for each version of its store.
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { isoOf } from '../../platform/clock.js';

const MAX_CACHED_BYTES = 48 * 1024 * 1024;

export function createMenuBodies() {
  const bodies = new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: body => body.plain.length,
  });

  return function bodyOf({ store, products }, { zipped }) {
    let body = bodies.get(store.id);
    if (body?.store !== store) {
      const menu = {
        items: [...products.values()],
        next: null,
        version: store.menuVersion,
        refreshedAt: isoOf(store.menuRefreshedAt),
      };
      body = { store, plain: Buffer.from(JSON.stringify(menu)) };
      bodies.set(store.id, body);
    }
    return zipped
      ? (body.zipped ??= gzipSync(body.plain, { level: 3 }))
      : body.plain;
  };
}
