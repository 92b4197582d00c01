// Two real `serve` processes on one PostgreSQL.
import { test } from 'node:test';
import { expect } from 'expect';
import { JOBS } from '../../server/jobs.js';
import { DAY, MINUTE } from '../../server/platform/clock.js';
import { runIfDue } from '../../server/platform/jobRunner.js';
import { expectBooksToBalance } from '../support/books.js';
import { startFeedHost } from '../support/feedHost.js';
import { menuCsv, menuRow } from '../support/menuFiles.js';
import { createSite, eventually, expectFailure } from '../support/site.js';
import { openSocket } from '../support/socket.js';

const serveTwice = site => Promise.all([site.serve(), site.serve()]);

const rowsOf = ({ context }, table) =>
  context.db.selectFrom(table).selectAll().execute();

test('processes that start at once on an empty database migrate it once', async t => {
  const site = await createSite(t);
  const servers = await Promise.all([site.serve(), site.serve(), site.serve()]);
  for (const server of servers) {
    expect((await server.as().get('/health')).status).toBe(200);
    expect(await server.kill('SIGTERM')).toMatchObject({
      status: 0,
      stdout: expect.not.stringContaining('"level":50'),
    });
  }
});

test('two processes behave as one', async t => {
  const site = await createSite(t);
  const direct = await site.open();
  const { world } = direct;
  const [a, b] = await serveTwice(site);

  await t.test(
    'an order on one reaches the other’s sockets, menu and search, once',
    async () => {
      const store = await world.addStore({
        menu: [{ name: 'Quince', stock: 5 }],
      });
      const sam = await world.addCustomer();
      const stockAt = async path =>
        (await b.as(sam).get(path)).body.items[0]?.stock;
      const paths = [`/dispensaries/${store.id}/menu`, '/products?q=quince'];
      const expectStock = stock =>
        eventually(async () =>
          expect(await Promise.all(paths.map(stockAt))).toEqual([stock, stock]),
        );
      await expectStock(5);
      const sockets = [
        await openSocket(t, a, sam),
        await openSocket(t, b, sam),
      ];
      for (const socket of sockets) {
        await eventually(async () =>
          expect((await socket.join(`menus:${store.id}`)).status).toBe('ok'),
        );
        await socket.join(`users:${sam.id}`);
      }
      const expectHeard = stocks =>
        eventually(() =>
          sockets.forEach(socket => {
            expect(
              socket.payloadsOf('stock_update').map(update => update.stock),
            ).toEqual(stocks);
            expect(socket.payloadsOf('notification')).toHaveLength(
              stocks.length,
            );
          }),
        );

      const { body: order } = await a
        .as(sam)
        .post(
          '/reservations',
          await world.cartFor(sam, [[store.products[0], 2]]),
        );
      await expectStock(3);
      await expectHeard([3]);
      await b.as(sam).post(`/reservations/${order.id}/cancel`);
      await expectHeard([3, 5]);
    },
  );

  await t.test(
    'customers racing through both get no more than the stock, and a retry on the other doubles nothing',
    async () => {
      const { products } = await world.addStore({ menu: [{ stock: 4 }] });
      const attempts = [];
      for (let count = 0; count < 12; count += 1) {
        const customer = await world.addCustomer();
        const cart = await world.cartFor(customer, [products]);
        attempts.push(
          ...[a, b].map(
            server => () =>
              server
                .as(customer)
                .post('/reservations', cart, { 'idempotency-key': 'same' }),
          ),
        );
      }
      const answers = await Promise.all(attempts.map(attempt => attempt()));
      expect(new Set(answers.map(({ status }) => status))).toEqual(
        new Set([201, 409]),
      );
      expect(new Set(answers.flatMap(({ body }) => body.id ?? [])).size).toBe(
        4,
      );
      await expectBooksToBalance(direct);
    },
  );

  await t.test(
    'signing out on one ends the session and its socket on the other',
    async () => {
      const sam = await world.addCustomer();
      const socket = await openSocket(t, b, sam);
      await a.as(sam).post('/auth/logout');
      expect(await socket.closed).toBe(1008);
      expect((await b.as(sam).get('/me')).status).toBe(401);
    },
  );

  await t.test('wrong passwords count together', async () => {
    const { email } = await world.addCustomer();
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, at) =>
        [a, b][at % 2]
          .as()
          .post('/auth/login', { email, password: 'a wrong guess' }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ]);
  });
});

test('a due job runs once, however many processes ask', async t => {
  const site = await createSite(t);
  const servers = [await site.open(), await site.open()];
  let runs = 0;
  const job = { name: 'count', everyMs: DAY, run: () => (runs += 1) };
  await Promise.all(
    [...servers, ...servers, ...servers].map(({ context }) =>
      runIfDue(context, job),
    ),
  );
  expect(runs).toBe(1);
});

test('two processes read a feed once and expire an order once', async t => {
  const site = await createSite(t);
  const direct = await site.open(new Date(Date.now() - DAY).toISOString());
  const { world } = direct;
  const feed = await startFeedHost(t, (_request, response) =>
    response.end(menuCsv([menuRow('A')])),
  );
  const store = await world.addStore({ menu: [{}], feedUrl: feed.url });
  await world.reserve(await world.addCustomer(), [store.products]);

  const servers = await serveTwice(site);
  await eventually(async () => {
    expect(await rowsOf(direct, 'jobRuns')).toHaveLength(JOBS.length);
    expect(await rowsOf(direct, 'feeds')).toMatchObject([
      { lastSuccessAt: expect.any(Number) },
    ]);
  });
  await Promise.all(servers.map(server => server.kill('SIGTERM')));
  expect(feed.requests).toHaveLength(1);
  const { orders } = await expectBooksToBalance(direct);
  expect(orders[0].timeline.map(entry => entry.status)).toEqual([
    'requested',
    'expired',
  ]);
});

test('the feed and the job of a killed process are taken over when their minute is up', async t => {
  const site = await createSite(t);
  const direct = await site.open();
  // The first request is never answered, so its process dies holding the feed and the job.
  const feed = await startFeedHost(
    t,
    (_request, response) =>
      feed.requests.length > 1 && response.end(menuCsv([menuRow('A')])),
  );
  const store = await direct.world.addStore({ feedUrl: feed.url });
  const sam = await direct.world.addCustomer();
  const doomed = await site.serve();
  await eventually(() => expect(feed.requests).toHaveLength(1));
  await doomed.kill('SIGKILL');
  const survivor = await site.serve();

  for (const table of ['jobRuns', 'feeds']) {
    await direct.context.db
      .updateTable(table)
      .set(eb => ({ dueAt: eb('dueAt', '-', MINUTE) }))
      .execute();
  }
  await eventually(async () =>
    expect(
      (await survivor.as(sam).get(`/dispensaries/${store.id}/menu`)).body.items,
    ).toHaveLength(1),
  );
  expect(feed.requests).toHaveLength(2);
});

test('a server that was left running stops when its key is given up', async t => {
  const site = await createSite(t);
  const server = await site.serve();
  await site.run(['forget-encrypted-data', '--yes-the-key-is-lost'], {
    env: { ENCRYPTION_KEY: 'x'.repeat(32) },
  });
  expectFailure(await server.ended, 'another encryption key');
});
