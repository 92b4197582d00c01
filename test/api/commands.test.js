import { existsSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { createSite, eventually, expectFailure } from '../support/site.js';
import { PASSWORD } from '../support/world.js';

const ADD_DANA = [
  'staff',
  'add',
  '--role',
  'driver',
  '--email',
  'Dana@Example.com',
  '--name',
  'Dana Brooks',
];
const DANA = { email: 'dana@example.com', password: PASSWORD };

test('every command has --help, which touches no data', async t => {
  const site = await createSite(t, { postgres: null });
  const seen = [];
  async function visit(path) {
    const { status, stdout } = await site.run([...path, '--help']);
    expect(status).toBe(0);
    expect(stdout).toContain(['Usage: dispensary-delivery', ...path].join(' '));
    seen.push(path.join(' '));
    const listed = stdout.split('Commands:')[1] ?? '';
    for (const [, name] of listed.matchAll(/^ {2}(?!help)(\S+)/gm)) {
      await visit([...path, name]);
    }
  }
  await visit([]);
  expect(seen).toEqual(
    expect.arrayContaining([
      'demo',
      'restore',
      'import menu',
      'export audit',
      'store-key revoke',
    ]),
  );
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
});

test('a mistyped command fails in one line', async t => {
  const site = await createSite(t);
  for (const [line, cause] of [
    ['serv', 'Did you mean serve?'],
    ['backup', "missing required argument 'file'"],
    [
      'staff add --role boss --email a@example.com --name A',
      'driver, reviewer',
    ],
    ['staff disable nobody@example.com', 'No member of staff'],
    ['reset-code nobody@example.com', 'No account'],
    ['store-key issue NO-SUCH', 'No store'],
    ['import stores absent.csv', 'absent.csv'],
  ]) {
    expectFailure(await site.run(line.split(' ')), cause);
  }
});

test('serve names a bad setting in one line, and does not start', async t => {
  const site = await createSite(t, { postgres: null });
  const taken = new URL((await site.serve()).url).port;
  await writeFile(join(site.folder, 'plain'), '{}');
  for (const [env, cause] of [
    [{ PORT: 'eighty' }, 'Setting PORT'],
    [{ PORT: taken }, 'already in use'],
    [{ RATE_LIMIT_SCALE: '0' }, 'Setting RATE_LIMIT_SCALE'],
    [{ ENCRYPTION_KEY: 'short' }, 'Setting ENCRYPTION_KEY'],
    [{ DATABASE_URL: 'mysql://127.0.0.1/x' }, 'Setting DATABASE_URL'],
    [
      { DATABASE_URL: `postgres://127.0.0.1:${taken}/x`, ENCRYPTION_KEY: '' },
      'required with DATABASE_URL',
    ],
    [{ TRUST_PROXY: 'everyone' }, 'Setting TRUST_PROXY'],
    [{ STATE_PROFILE: 'atlantis' }, 'state profile'],
    [{ STATE_PROFILE: './plain' }, 'state profile'],
    [{ DATA_DIR: 'plain' }, 'Setting DATA_DIR'],
  ]) {
    expectFailure(await site.run(['serve'], { env }), cause);
  }
});

test('the key is made once and kept private, and a missing or wrong one stops the start', async t => {
  const site = await createSite(t, {
    postgres: null,
    env: { ENCRYPTION_KEY: '' },
  });
  const keyFile = join(site.env.DATA_DIR, 'encryption.key');
  await site.run(['staff', 'list']);
  expect((await stat(keyFile)).mode.toString(8)).toBe('100600');
  const key = await readFile(keyFile, 'utf8');

  expectFailure(
    await site.run(['serve'], { env: { ENCRYPTION_KEY: 'x'.repeat(32) } }),
    'not the one',
  );
  await rm(keyFile);
  expectFailure(await site.run(['serve']), 'The encryption key is missing');
  expect(existsSync(keyFile)).toBe(false);
  expect(
    (await site.run(['staff', 'list'], { env: { ENCRYPTION_KEY: key } }))
      .status,
  ).toBe(0);
});

test('staff are added, listed, disabled and enabled beside a running server', async t => {
  const site = await createSite(t);
  const server = await site.serve();
  const signIn = () => server.as().post('/auth/login', DANA);
  expect((await site.run(['staff', 'list'])).stdout).toBe('');

  expectFailure(await site.run(ADD_DANA, { input: 'short\n' }), 'at least 8');
  expect((await site.run(ADD_DANA, { input: `${PASSWORD}\n` })).status).toBe(0);
  expectFailure(
    await site.run(ADD_DANA, { input: PASSWORD }),
    'already has an account',
  );
  const { body: dana } = await signIn();
  expect((await server.as(dana).get('/me')).body.role).toBe('driver');

  await site.run(['staff', 'disable', DANA.email]);
  await eventually(async () =>
    expect((await server.as(dana).get('/me')).status).toBe(401),
  );
  expect((await signIn()).body.code).toBe('account_disabled');
  expect((await site.run(['staff', 'list'])).stdout).toBe(
    'dana@example.com\tdriver\tdisabled\tDana Brooks\n',
  );

  await site.run(['staff', 'enable', DANA.email]);
  expect((await signIn()).status).toBe(200);
  expect((await server.as(dana).get('/me')).status).toBe(401);
});

test('a store’s key works until it is replaced or revoked', async t => {
  const site = await createSite(t);
  const server = await site.open();
  const { licenseNumber } = await server.world.addStore();
  const keyCommand = async action =>
    (await site.run(['store-key', action, licenseNumber])).stdout.trim();
  const expectAnswer = (key, status) =>
    eventually(async () =>
      expect((await server.as(key).get('/store/orders')).status).toBe(status),
    );

  const first = await keyCommand('issue');
  await expectAnswer(first, 200);
  const second = await keyCommand('issue');
  await expectAnswer(first, 401);
  await expectAnswer(second, 200);
  expect(await keyCommand('revoke')).toContain('Revoked');
  await expectAnswer(second, 401);
  expect(await keyCommand('revoke')).toContain('had no key');
});

test('reset-code prints a code that works once', async t => {
  const site = await createSite(t);
  const server = await site.open();
  const { email } = await server.world.addDriver();
  const code = (await site.run(['reset-code', email])).stdout.trim();
  const reset = () =>
    server
      .as()
      .post('/auth/resets', { email, code, password: 'another password' });
  expect((await reset()).status).toBe(200);
  expect((await reset()).body.code).toBe('wrong_code');
});
