// A real server with a small heap is offered far more than it accepts.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { truncate, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import sharp from 'sharp';
import { sendId } from '../support/documents.js';
import { createSite, expectFailure } from '../support/site.js';
import { openSocket } from '../support/socket.js';

const MB = 1024 * 1024;
const OFFERED_MB = 400;
const PEAK_MB = 350;
const SMALL_HEAP = {
  postgres: null,
  env: { NODE_OPTIONS: '--max-old-space-size=128' },
};

const JSON_TYPE = { 'content-type': 'application/json' };
const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=edge' };
const DECLARED = { 'content-length': OFFERED_MB * MB };
const PART = '--edge\r\nContent-Disposition: form-data; name="front"';

/** Sends until it is answered or cut off. Gives the status, if one came, and how much went. */
async function offer(url, headers, opening) {
  const sending = request(url, { method: 'POST', headers, agent: false });
  let outcome;
  const over = once(sending, 'response').then(
    ([response]) => (outcome = response.statusCode),
    () => (outcome = 'cut off'),
  );
  sending.on('error', () => {}).write(opening);
  const filler = Buffer.alloc(MB, 'x');
  let sentMb = 0;
  for (; !outcome && sentMb < OFFERED_MB - 1; sentMb += 1) {
    await Promise.race([
      over,
      new Promise(resolve =>
        sending.write(filler, () => setImmediate(resolve)),
      ),
    ]);
  }
  sending.destroy();
  return { outcome, sentMb };
}

test(
  'oversized requests are refused early, under a memory cap',
  { skip: process.platform !== 'linux' },
  async t => {
    const site = await createSite(t, SMALL_HEAP);
    const sam = await (await site.open()).world.addCustomer();
    const server = await site.serve();
    const authorization = `Bearer ${sam.token}`;

    for (const [what, path, headers, opening] of [
      ['declared JSON', '/auth/login', { ...JSON_TYPE, ...DECLARED }, '"'],
      ['chunked JSON', '/auth/login', JSON_TYPE, '"'],
      [
        'a declared upload',
        '/id-submissions',
        { ...FORM_TYPE, ...DECLARED },
        PART,
      ],
      [
        'a chunked photo',
        '/id-submissions',
        FORM_TYPE,
        `${PART}; filename="a.jpg"\r\n\r\n`,
      ],
      ['a chunked field', '/id-submissions', FORM_TYPE, `${PART}\r\n\r\n`],
      ['a part’s headers', '/id-submissions', FORM_TYPE, PART],
      ['a form with no part', '/id-submissions', FORM_TYPE, 'x'],
    ]) {
      const { outcome, sentMb } = await offer(
        server.url + path,
        { authorization, ...headers },
        opening,
      );
      expect([what, String(outcome), sentMb < 80]).toEqual([
        what,
        expect.stringMatching(/413|422|cut off/),
        true,
      ]);
    }

    const vast = await sharp({
      create: {
        width: 12_000,
        height: 12_000,
        channels: 3,
        background: 'gray',
      },
    })
      .png()
      .toBuffer();
    expect((await sendId(server.as(sam), { front: vast })).status).toBe(413);
    expect(
      (
        await server
          .as(sam)
          .get('/me', undefined, { cookie: 'x'.repeat(20_000) })
      ).status,
    ).toBe(431);
    const socket = await openSocket(t, server, sam);
    socket.ws.send('x'.repeat(20 * MB));
    expect([1006, 1009]).toContain(await socket.closed);

    expect((await server.as(sam).get('/me')).status).toBe(200);
    const [, peakKb] = readFileSync(`/proc/${server.pid}/status`, 'utf8').match(
      /VmHWM:\s+(\d+)/,
    );
    t.diagnostic(`peak memory ${Math.round(peakKb / 1024)} MB`);
    expect(peakKb / 1024).toBeLessThan(PEAK_MB);
  },
);

test('a file that is one endless line is refused by every import, with a small heap', async t => {
  const site = await createSite(t, SMALL_HEAP);
  const { licenseNumber } = await (await site.open()).world.addStore();
  const file = join(site.folder, 'vast');
  for (const opening of ['', '"', '{', '[']) {
    await writeFile(file, opening + 'x'.repeat(2 * MB));
    await truncate(file, OFFERED_MB * MB);
    for (const what of [['stores'], ['addresses'], ['menu', licenseNumber]]) {
      expectFailure(await site.run(['import', ...what, file]), 'error: ');
    }
  }
});

test('a menu of millions of empty parts is refused before it is parsed', async t => {
  const site = await createSite(t, SMALL_HEAP);
  const { licenseNumber } = await (await site.open()).world.addStore();
  const file = join(site.folder, 'hollow');
  for (const text of [
    `[${'{},'.repeat(6 * MB)}{}]`,
    '['.repeat(9 * MB) + ']'.repeat(9 * MB),
    `sku,name,brand,category,price,stock${'\n'.repeat(19 * MB)}`,
  ]) {
    await writeFile(file, text);
    expectFailure(
      await site.run(['import', 'menu', licenseNumber, file]),
      'far more lines or values',
    );
  }
});
