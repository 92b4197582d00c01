// Runs a command with TEST_DATABASE_URL: the one given, or a throwaway cluster's.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgresCluster } from '../test/support/postgresCluster.js';

const [command, ...args] = process.argv.slice(2);

let child;
let interrupted = false;

// An interrupt ends the command, so that this process lives to stop the cluster.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    interrupted = true;
    child?.kill(signal);
  });
}

async function runCommand(url) {
  if (interrupted) {
    return 1;
  }
  child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  const [status] = await once(child, 'exit');
  return status ?? 1;
}

async function main() {
  if (!command) {
    throw new Error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENTS]');
  }
  if (process.env.TEST_DATABASE_URL) {
    return runCommand(process.env.TEST_DATABASE_URL);
  }
  const cluster = await startPostgresCluster().catch(error => {
    throw new Error(
      `PostgreSQL did not start. Install it, or set TEST_DATABASE_URL.\n${error.message}`,
    );
  });
  return runCommand(cluster.url).finally(cluster.stop);
}

process.exitCode = await main().catch(error => {
  console.error(error.message);
  return 1;
});
