import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiUrl } from '../services/apiAddress';
import { backoffMs } from './backoff';
import { api, onUnanswered } from './client';
import { isUnanswered } from './errors';

const PROBE_TIMEOUT_MS = 5000;

const serverAnswers = () =>
  api.get('/health', { anonymous: true, timeout: PROBE_TIMEOUT_MS }).then(
    // A Wi-Fi sign-in page answers 200 too, but not with our JSON.
    health => Boolean(health.today),
    error => !isUnanswered(error),
  );

/**
 * Keeps react-query's `onlineManager` and `focusManager` true, which the rest
 * of the app reads. Online means that our server answers: one lost call only
 * raises the question, and /health settles it. Returns a function that stops.
 */
export function watchConnectivity() {
  let isProbing = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  function settle(isOnline) {
    clearTimeout(timer);
    failures = isOnline ? 0 : failures + 1;
    onlineManager.setOnline(isOnline);
    if (!isOnline) {
      timer = setTimeout(probe, backoffMs(failures));
    }
  }

  async function probe() {
    if (isProbing) {
      return;
    }
    isProbing = true;
    const isOnline = await serverAnswers();
    isProbing = false;
    if (!isStopped) {
      settle(isOnline);
    }
  }

  function onNetworkChange({ isConnected, isInternetReachable }) {
    if (isConnected === false) {
      settle(false);
    } else if (isInternetReachable === false || !onlineManager.isOnline()) {
      failures = 0;
      probe();
    }
  }

  function onAppStateChange(state) {
    // iOS is also `inactive` behind a permission prompt, which is no sleep.
    focusManager.setFocused(state !== 'background');
    if (state === 'active' && !onlineManager.isOnline()) {
      probe();
    }
  }

  // Replaces react-query's own listeners for the browser's events.
  onlineManager.setEventListener(() => {});
  focusManager.setEventListener(() => {});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  const stopNetwork = NetInfo.addEventListener(onNetworkChange);
  const appState = AppState.addEventListener('change', onAppStateChange);
  const stopCalls = onUnanswered(() => onlineManager.isOnline() && probe());

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopNetwork();
    stopCalls();
    appState.remove();
  };
}
