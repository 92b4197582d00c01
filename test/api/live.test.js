import { test } from 'node:test';
import { expect } from 'expect';
import { Socket } from 'phoenix';
import WebSocket from 'ws';
import { sendExpiryReminders } from '../../server/workflows/verifying/reminders.js';
import { readAllPages, startShop } from '../support/shop.js';

const options = { timeout: 30_000 };

function connect(t, server, { token }) {
  const socket = new Socket(`${server.url.replace('http', 'ws')}/socket`, {
    authToken: token,
    transport: WebSocket,
    reconnectAfterMs: () => 1000,
  });
  t.after(() => socket.disconnect());
  socket.connect();
  return socket;
}

/** Resolves to the join's `reply`, and `heard(count)`, which waits for that many `event`s. */
function listen(socket, topic, event) {
  const channel = socket.channel(topic);
  const events = [];
  let wake;
  channel.on(event, payload => {
    events.push(payload);
    wake?.();
  });
  async function heard(count) {
    while (events.length < count) {
      await new Promise(resolve => (wake = resolve));
    }
    return events;
  }
  return new Promise(resolve => {
    channel
      .join()
      .receive('ok', reply => resolve({ reply, heard }))
      .receive('error', reply => {
        channel.leave();
        resolve({ reply });
      });
  });
}

test(
  'a hold, a cancellation and a feed each send stock_update, in rising versions; a refused Confirm sends none',
  options,
  async t => {
    const { server, world, store, flower, sam, act, confirm, get } =
      await startShop(t, { menu: [{ stock: 5 }, {}] });
    const { reply, heard } = await listen(
      connect(t, server, await world.addCustomer()),
      `menus:${store.id}`,
      'stock_update',
    );
    const order = await world.reserve(sam, [[flower, 2]]);
    await heard(1);
    await confirm(sam, [[flower, 4]]);
    await act(sam, order, 'cancel');
    await heard(2);
    await world.setMenu(store, [{ stock: 7 }, {}]);
    await world.setMenu(store, [{ sku: 'SKU-2' }]);

    const updates = await heard(4);
    expect(updates).toEqual(
      [3, 5, 7, 0].map(stock => ({
        productId: flower.id,
        stock,
        updatedAt: '2027-01-06T17:00:00.000Z',
        version: expect.any(Number),
      })),
    );
    const versions = [reply, ...updates].map(each => each.version);
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
    expect((await get(sam, `/dispensaries/${store.id}/menu`)).version).toBe(
      versions.at(-1),
    );
  },
);

test(
  'a new price sends menu_changed, and the menu then has it',
  options,
  async t => {
    const { server, world, store, sam, get } = await startShop(t);
    const { heard } = await listen(
      connect(t, server, sam),
      `menus:${store.id}`,
      'menu_changed',
    );
    await world.setMenu(store, [{ price: '45.00' }]);
    const [{ version }] = await heard(1);
    expect(await get(sam, `/dispensaries/${store.id}/menu`)).toMatchObject({
      version,
      items: [{ priceCents: 4500 }],
    });
  },
);

test(
  'each status change reaches its customer once, and the join says where to catch up from',
  options,
  async t => {
    const { server, world, sam, orderAt, get } = await startShop(t);
    const order = await orderAt('requested');
    const { reply, heard } = await listen(
      connect(t, server, sam),
      `users:${sam.id}`,
      'notification',
    );
    await orderAt('confirmed', { customer: await world.addCustomer() });
    await world.advance(order, 'arrived');
    await server.context.relay.poll();
    await orderAt('requested');
    const { items } = await get(sam, `/notifications?after=${reply.latestId}`);
    expect(items).toHaveLength(6);
    expect(await heard(6)).toEqual(items);
  },
);

test(
  'another user’s topic, an unknown store and an unknown topic cannot be joined',
  options,
  async t => {
    const { server, sam, reviewer } = await startShop(t);
    const socket = connect(t, server, reviewer);
    for (const topic of [
      `users:${sam.id}`,
      'menus:nowhere',
      'constructor:x',
      'users',
    ]) {
      expect((await listen(socket, topic, 'notification')).reply).toEqual({
        reason: 'refused',
      });
    }
  },
);

test(
  'signing out closes that session’s socket, and its token opens no other',
  options,
  async t => {
    const { server, sam } = await startShop(t);
    const socket = connect(t, server, sam);
    await listen(socket, `users:${sam.id}`, 'notification');
    const closed = new Promise(resolve => socket.onClose(resolve));
    await server.as(sam).post('/auth/logout');
    expect((await closed).code).toBe(1008);
    const { message } = await new Promise(resolve =>
      connect(t, server, sam).onError(resolve),
    );
    expect(message).toContain('401');
  },
);

test('each notification setting silences its own kind, and no other', async t => {
  const { server, world, orderAt } = await startShop(t);
  const customer = await world.addCustomer({ idExpiresOn: '2027-01-09' });
  const client = server.as(customer);
  const change = async notificationSettings =>
    (await client.patch('/me', { notificationSettings })).body
      .notificationSettings;
  await change({ expiryReminders: false });
  await sendExpiryReminders(server.context);
  await orderAt('requested', { customer });
  expect(await change({ orderUpdates: false })).toEqual({
    orderUpdates: false,
    slotReminders: true,
    expiryReminders: false,
  });
  await orderAt('requested', { customer });
  await world.addCard(customer);
  expect(
    (await readAllPages(client, '/notifications')).map(({ kind, silent }) => [
      kind,
      silent,
    ]),
  ).toEqual([
    ['id_expiring', true],
    ['reservation', false],
    ['reservation', true],
    ['card', false],
  ]);
});

test('a push registration keeps the device with its session', async t => {
  const { server, sam } = await startShop(t);
  const device = { platform: 'ios', model: 'iPhone 15' };
  expect(
    (
      await server
        .as(sam)
        .post('/push-registrations', { pushToken: 'abc', ...device })
    ).status,
  ).toBe(201);
  const rows = await server.context.db
    .selectFrom('sessions')
    .selectAll()
    .where('pushToken', '=', 'abc')
    .execute();
  expect(rows).toMatchObject([
    { ownerId: sam.id, device: JSON.stringify(device) },
  ]);
});
