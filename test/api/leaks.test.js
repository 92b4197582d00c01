import { test } from 'node:test';
import { expect } from 'expect';
import { startWatchedServer } from '../support/leaks.js';

test('a patient’s purchase leaks nothing, and the check would notice if it did, even once overwritten', async t => {
  const server = await startWatchedServer();
  t.after(server.close);
  const { world, context } = server;
  const { db, log, vault } = context;
  const pat = await world.addPatient({
    withPhotos: true,
    card: { registryNumber: 'MMP-7654321' },
  });
  await server.as().post('/auth/login', pat);
  await world.buy(pat, [(await world.addStore({ menu: [{}] })).products]);
  expect(await server.findLeaks()).toEqual([]);

  log.info([pat.password, pat.dob, pat.token, 'MMP-7654321'].join());
  const [{ sealed }] = await db.selectFrom('images').selectAll().execute();
  for (const [image, rejectReason] of [
    [vault.open(sealed), 'MMP-7654321'],
    [sealed, null],
  ]) {
    await db.updateTable('images').set({ sealed: image }).execute();
    await db.updateTable('users').set({ rejectReason }).execute();
  }
  expect(await server.findLeaks()).toEqual([
    `The log holds ${pat.password}`,
    'The log holds MMP-7654321',
    `The log holds ${pat.dob}`,
    `The log holds ${pat.token}`,
    'The database holds MMP-7654321',
    'The database holds a readable image',
  ]);
});
