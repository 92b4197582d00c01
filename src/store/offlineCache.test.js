import { Buffer } from 'node:buffer';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { device } from '../../test/support/device';
import { createStore } from './createStore';
import { createOfflineCache } from './offlineCache';
import {
  answersForgotten,
  MAX_ENTRIES,
  MAX_ENTRY_BYTES,
  MAX_TOTAL_BYTES,
} from './offlineIndex';
import { signedOut } from './session';

let store, queryClient, cache, stop;

function startApp() {
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });
  cache = createOfflineCache(store, queryClient);
  stop = cache.start();
}

beforeEach(() => {
  store = createStore({});
  startApp();
});
afterEach(() => stop());

const kept = { keepOffline: true };
const bodies = () => Object.fromEntries(device.storage);
const bytesOnDisk = () =>
  Buffer.byteLength([...device.storage.values()].join(''));

async function settle() {
  await cache.flush();
  await cache.flush();
}

async function load(queryKey, data, meta = kept) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta });
  await settle();
}

async function showAfterRestart(queryKey) {
  stop();
  startApp();
  const options = { queryKey, meta: kept, enabled: false };
  const observer = new QueryObserver(queryClient, options);
  const unsubscribe = observer.subscribe(() => {});
  await settle();
  unsubscribe();
  return observer.getCurrentResult().data;
}

test('only marked queries are kept, and each is read back when it is shown', async () => {
  await load(['menu', 'a'], { name: 'A' });
  await load(['menu', 'b'], { name: 'B' });
  await load(['card'], { number: 'secret' }, {});
  expect(device.storage.size).toBe(2);
  expect(await showAfterRestart(['menu', 'a'])).toEqual({ name: 'A' });
  expect(queryClient.getQueryData(['menu', 'b'])).toBeUndefined();
});

test('the cache is bounded by count, and the oldest answer goes first', async () => {
  for (let id = 0; id <= MAX_ENTRIES; id += 1) {
    await load(['menu', id], { id });
  }
  expect(device.storage.size).toBe(MAX_ENTRIES);
  expect(await showAfterRestart(['menu', 0])).toBeUndefined();
  expect(await showAfterRestart(['menu', 1])).toEqual({ id: 1 });
});

test('the cache is bounded by bytes, which accents add to', async () => {
  for (let id = 0; id < 12; id += 1) {
    await load(['menu', id], { text: 'café'.repeat(100_000) });
  }
  expect(bytesOnDisk()).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  expect(await showAfterRestart(['menu', 11])).toBeDefined();
});

test('an answer too large for Android to read back is not kept, nor is its older self', async () => {
  await load(['menu', 'a'], { text: 'small' });
  await load(['menu', 'a'], { text: 'x'.repeat(MAX_ENTRY_BYTES) });
  expect(bodies()).toEqual({});
});

test('stock updates are not written one by one', async () => {
  jest.useFakeTimers();
  await load(['menu', 'a'], { stock: 5 }, { ...kept, live: true });
  [4, 3, 2].forEach(stock =>
    queryClient.setQueryData(['menu', 'a'], { stock }),
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect(Object.values(bodies())).toEqual(['{"stock":5}']);

  await settle();
  expect(Object.values(bodies())).toEqual(['{"stock":2}']);
  jest.useRealTimers();
});

test('a forgotten answer, and one that the server no longer gives, leave the disk', async () => {
  await load(['jobs', 'a', 'door'], { name: 'Sam' });
  await load(['menu', 'a'], { name: 'A' });
  await load(['menu', 'b'], { name: 'B' });
  store.dispatch(answersForgotten(['jobs', 'a']));
  await queryClient.prefetchQuery({
    queryKey: ['menu', 'a'],
    queryFn: () => Promise.reject({ status: 404 }),
    meta: kept,
  });
  await settle();
  expect(Object.values(bodies())).toEqual(['{"name":"B"}']);
});

test('a write under way at sign-out does not outlive it', async () => {
  const queryFn = () => ({ name: 'Sam' });
  await queryClient.fetchQuery({ queryKey: ['orders'], queryFn, meta: kept });
  cache.flush();
  await Promise.resolve();
  store.dispatch(signedOut());
  queryClient.clear();
  await settle();
  expect(bodies()).toEqual({});
});
