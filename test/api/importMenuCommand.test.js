import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { expect } from 'expect';
import { menuCsv, menuRow, productsBySku } from '../support/menuFiles.js';
import { startServer, TEST_KEY } from '../support/server.js';

const MAIN = fileURLToPath(
  new URL('../../server/cli/main.js', import.meta.url),
);

test('import menu reports its rows beside a running server, and fails in one line without harm', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'menu-'));
  const server = await startServer(t, { env: { DATA_DIR: folder } });
  t.after(() => rm(folder, { recursive: true }));
  const store = await server.world.addStore();
  const file = join(folder, 'menu.csv');
  const run = (...args) =>
    spawnSync(process.execPath, [MAIN, 'import', 'menu', ...args], {
      env: { DATA_DIR: folder, ENCRYPTION_KEY: TEST_KEY },
      encoding: 'utf8',
    });
  const expectFailure = (result, cause) => {
    expect(result.status).toBe(1);
    expect(result.stderr.trim().split('\n')).toEqual([
      expect.stringContaining(cause),
    ]);
  };

  await writeFile(
    file,
    menuCsv([menuRow('A'), menuRow('B', { stock: 'few' })]),
  );
  expect(run(store.licenseNumber, file)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Rejected line 3: stock "few".*\n1 added/),
  });
  expectFailure(run('NO-SUCH', file), 'No store');
  await writeFile(file, '');
  expectFailure(run(store.licenseNumber, file), 'empty');
  await writeFile(file, menuCsv([menuRow('C')]));
  await utimes(file, 1e9, 1e9);
  expectFailure(run(store.licenseNumber, file), '--current');
  expect(Object.keys(await productsBySku(server.context, store))).toEqual([
    'A',
  ]);
  expect(run(store.licenseNumber, file, '--current').stdout).toMatch(
    /Retired 1.*\n1 added/,
  );
});
