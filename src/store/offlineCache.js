import storage from '@react-native-async-storage/async-storage';
import { answerKept, answersForgotten } from './offlineIndex';

const PREFIX = 'offline:';
const SAVE_DELAY_MS = 100;
const PAGES_KEPT = 5;
const GONE_STATUSES = [403, 404];

// An upper bound on the UTF-8 size.
const bytesOf = text =>
  text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

// A restored list refetches every page that it holds.
const firstPages = data =>
  data.pageParams
    ? {
        pages: data.pages.slice(0, PAGES_KEPT),
        pageParams: data.pageParams.slice(0, PAGES_KEPT),
      }
    : data;

/**
 * Keeps the answers of queries marked `meta: { keepOffline: true }`. The saved
 * state lists them; each body is an item of its own, read only when a screen
 * asks for that query, so a full cache costs a cold start nothing. With
 * `meta.live`, pushed changes wait for `flush`.
 */
export function createOfflineCache(store, queryClient) {
  const queries = queryClient.getQueryCache();
  const due = new Set();
  const dueAtFlush = new Set();
  const onDisk = new WeakMap();
  let work = Promise.resolve();
  let timer;

  const index = () => store.getState().offlineIndex;
  const entryOf = query => index().find(({ hash }) => hash === query.queryHash);
  const isCurrent = query => queries.get(query.queryHash) === query;

  // In order, so that a wipe comes after any write already under way. A full or
  // damaged disk costs only the offline copy.
  function enqueue(task) {
    work = work.then(task).catch(() => {});
    return work;
  }

  async function removeUnlisted() {
    const keys = await storage.getAllKeys();
    const listed = new Set(index().map(({ hash }) => PREFIX + hash));
    await storage.removeMany(
      keys.filter(key => key.startsWith(PREFIX) && !listed.has(key)),
    );
  }

  async function save(query) {
    if (!isCurrent(query)) {
      return;
    }
    const { data, dataUpdatedAt: fetchedAt } = query.state;
    const hash = query.queryHash;
    const kept = entryOf(query);
    if (kept && onDisk.get(query) === data) {
      store.dispatch(answerKept({ ...kept, fetchedAt }));
      return;
    }
    const text = JSON.stringify(firstPages(data));
    store.dispatch(
      answerKept({
        hash,
        bytes: bytesOf(text),
        fetchedAt,
        atStart: query.meta.atStart,
      }),
    );
    if (entryOf(query)) {
      await storage.setItem(PREFIX + hash, text);
      onDisk.set(query, data);
    }
  }

  async function restore(query, { fetchedAt }) {
    const text = await storage.getItem(PREFIX + query.queryHash);
    if (text && isCurrent(query) && query.state.data === undefined) {
      const data = JSON.parse(text);
      onDisk.set(query, data);
      queryClient.setQueryData(query.queryKey, data, { updatedAt: fetchedAt });
      due.delete(query);
      dueAtFlush.delete(query);
    }
  }

  function saveAll(...sets) {
    sets.forEach(set => {
      set.forEach(query => enqueue(() => save(query)));
      set.clear();
    });
    return work;
  }

  function onQueryEvent({ type, query, action }) {
    if (!query.meta?.keepOffline) {
      return;
    }
    if (type === 'observerAdded' && query.state.data === undefined) {
      const entry = entryOf(query);
      if (entry) {
        enqueue(() => restore(query, entry));
      }
    } else if (action?.type === 'success') {
      if (action.manual && query.meta.live) {
        dueAtFlush.add(query);
      } else {
        due.add(query);
        clearTimeout(timer);
        timer = setTimeout(() => saveAll(due), SAVE_DELAY_MS);
      }
    } else if (
      action?.type === 'error' &&
      GONE_STATUSES.includes(action.error.status)
    ) {
      store.dispatch(answersForgotten(query.queryKey));
    }
  }

  /** Reads the answers marked `atStart`, so that the first screen is drawn once, and whole. */
  function restoreFirstScreen() {
    for (const entry of index().filter(({ atStart }) => atStart)) {
      const query = queries.build(queryClient, {
        queryKey: JSON.parse(entry.hash),
      });
      enqueue(() => restore(query, entry));
    }
    return work;
  }

  const flush = () => saveAll(due, dueAtFlush);

  /** Call once the saved state has loaded. Returns a function that stops. */
  function start() {
    let known = index();
    enqueue(removeUnlisted);
    const stops = [
      queries.subscribe(onQueryEvent),
      store.subscribe(() => {
        const before = known;
        known = index();
        const isListed = old => known.some(({ hash }) => hash === old.hash);
        if (known !== before && !before.every(isListed)) {
          enqueue(removeUnlisted);
        }
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach(stop => stop());
  }

  return { start, restoreFirstScreen, flush };
}
