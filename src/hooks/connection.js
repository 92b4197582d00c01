import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { healthQuery } from '../api/queryClient';

const subscribe = listener => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

/** False with no network, and when the network is up but the server is not. */
export const useOnline = () => useSyncExternalStore(subscribe, isOnline);

/** A query whose `data` is `{ today, stateName, minimumAge, ... }`. */
export const useHealth = () => useQuery(healthQuery);
