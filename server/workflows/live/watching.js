import { repeat } from '../../platform/repeat.js';

const POLL_EVERY_MS = 300;

/** Keeps this process in step with other processes and commands. Resolves to a stop. */
export async function watchDatabase(context) {
  async function poll() {
    try {
      await context.sessions.poll();
      await context.catalog.poll();
      await context.relay.poll();
      context.isDatabaseUp = true;
    } catch (error) {
      context.isDatabaseUp = false;
      throw error;
    }
  }
  await poll();
  return repeat(poll, {
    pauseMs: POLL_EVERY_MS,
    log: context.log,
    name: 'watching the database',
  });
}
