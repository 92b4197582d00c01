import { once } from 'node:events';
import { buildApp } from './app.js';
import { startJobs } from './platform/jobRunner.js';
import { watchDatabase } from './workflows/live/watching.js';

const DRAIN_MS = 20_000;

/** Serves until SIGTERM or SIGINT, then finishes the requests and jobs under way. */
export async function serveUntilStopped(context, jobs, onListening) {
  const { host, port } = context.settings;
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const stopWatching = await watchDatabase(context);
  const app = await buildApp(context);
  const url = await app.listen({ host, port, backlog: 4096 });
  const stopJobs = startJobs(context, jobs);
  onListening?.(url);

  await stopSignal;
  context.log.info('draining');
  // Keep-alive connections go idle as their answers leave, and would otherwise hold the close open.
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 100);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await Promise.all([app.close(), stopJobs()]);
  clearInterval(closeIdle);
  clearTimeout(giveUp);
  await stopWatching();
}
