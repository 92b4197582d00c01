import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `work` now and after each pause, never overlapping. Returns a stop that waits for it. */
export function repeat(work, { pauseMs, log, name }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    let failing = false;
    while (!signal.aborted) {
      try {
        await work();
        failing = false;
      } catch (error) {
        // An outage is logged once, not on every round.
        if (!failing) {
          log.error({ err: error }, `${name} failed`);
        }
        failing = true;
      }
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}
