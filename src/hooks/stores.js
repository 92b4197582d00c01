import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { reading } from '../api/client';

// The next free slot moves with the clock and with other people's orders.
const REFRESH_MS = 60_000;

// No position is sent: it stays on the phone, and one saved list serves every address.
const storesQuery = {
  queryKey: ['stores'],
  queryFn: reading('/dispensaries'),
  staleTime: REFRESH_MS,
  meta: { keepOffline: true, atStart: true },
};

/** A query whose `data.items` is every licensed store, by name. */
export const useStores = () =>
  useQuery({ ...storesQuery, refetchInterval: REFRESH_MS });

/** A query whose `data` is the store, or null if it is no longer listed. */
export function useStore(id) {
  const select = useCallback(
    ({ items }) => items.find(store => store.id === id) ?? null,
    [id],
  );
  return useQuery({ ...storesQuery, select });
}

/** A query whose `data` is the state's limits, taxes and `outline`. */
export const useStateProfile = () =>
  useQuery({
    queryKey: ['state'],
    queryFn: reading('/state'),
    staleTime: Infinity,
    meta: { keepOffline: true },
  });
