import { test } from 'node:test';
import { expect } from 'expect';
import { plainPhoto } from '../support/forms.js';
import { watchForLeaks } from '../support/leaks.js';
import { startServer } from '../support/server.js';

test(
  'a patient’s purchase leaks nothing, and the check would notice if it did',
  { skip: Boolean(process.env.TEST_DATABASE_URL) },
  async t => {
    const leaks = watchForLeaks();
    const server = await startServer(t, { extend: leaks.extend });
    const { world, context } = server;
    const pat = await world.addPatient({
      withPhotos: true,
      card: { registryNumber: 'MMP-7654321' },
    });
    await server.as().post('/auth/login', pat);
    await world.buy(pat, [(await world.addStore({ menu: [{}] })).products]);
    expect(await leaks.find(server)).toEqual([]);

    context.log.info([pat.password, pat.dob, pat.token].join());
    await context.db
      .updateTable('images')
      .set({ sealed: await plainPhoto() })
      .execute();
    await context.db
      .updateTable('users')
      .set({ rejectReason: 'MMP-7654321' })
      .execute();
    expect(new Set(await leaks.find(server)).size).toBe(5);
  },
);
