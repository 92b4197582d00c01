// The server of server.js, seen from Jest. Every call is async, and arguments
// and results are plain data.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { wire } from './appNetwork';

const pending = new Map();
let child;
let lastId = 0;

function call(path, args) {
  const id = ++lastId;
  // Made here, so that a failure points at the test's own line.
  const error = new Error();
  return new Promise((resolve, reject) => {
    pending.set(id, ({ result, failure }) => {
      pending.delete(id);
      error.message = `backend.${path.join('.')}: ${failure}`;
      return failure ? reject(error) : resolve(result);
    });
    child.send({ id, path, args });
  });
}

const remote = (...path) =>
  new Proxy(() => {}, {
    get: (_target, name) => remote(...path, name),
    apply: (_target, _this, args) => call(path, args),
  });

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export const backend = {
  world: remote('world'),
  clock: remote('clock'),
  images: remote('images'),
  runJobs: remote('runJobs'),
  notify: remote('notify'),
  sql: remote('sql'),
  as: who =>
    Object.fromEntries(
      METHODS.map(method => [
        method,
        (...rest) => call(['request'], [who, method, ...rest]),
      ]),
    ),
  /** A new, empty server. Each test has one already; this takes `{ now, env }`. */
  async start(options) {
    wire.reset(await call(['start'], [options]));
  },
};

export function spawnBackend() {
  child = fork(join(__dirname, 'appServerProcess.js'), {
    execArgv: [],
    serialization: 'advanced',
  });
  child.on('message', answer => pending.get(answer.id)(answer));
  child.on('exit', () =>
    pending.forEach(settle => settle({ failure: 'the server exited' })),
  );
}

export async function stopBackend() {
  if (child.connected) {
    child.disconnect();
    await once(child, 'exit');
  }
}
