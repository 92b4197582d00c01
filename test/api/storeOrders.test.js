import { test } from 'node:test';
import { expect } from 'expect';
import { january, outcomeOf, startShop } from '../support/shop.js';

const UNLISTED = { line: '9 Nowhere Lane', city: 'Manchester', zip: '06040' };

test('only a reviewer who has checked an unlisted address can accept its first order', async t => {
  const { server, world, store, flower, reviewer, act, read, get } =
    await startShop(t);
  const [pat, key] = [
    await world.addCustomer({ address: UNLISTED }),
    await world.addStoreKey(store),
  ];
  const order = await world.reserve(pat, [[flower]]);
  await world.reserve(pat, [[flower]]);
  expect((await read(order)).flags).toEqual(['address_unchecked']);
  expect((await get(key, '/store/orders')).items).toEqual([]);
  expect(
    (await server.as(key).post(`/store/orders/${order.id}/accept`)).status,
  ).toBe(404);
  expect(
    outcomeOf(await act(reviewer, order, 'status', { status: 'confirmed' })),
  ).toBe('422 address_unchecked');

  await act(reviewer, order, 'status', {
    status: 'confirmed',
    addressChecked: true,
  });
  await world.reserve(pat, [[flower]]);
  expect((await get(key, '/store/orders')).items).toHaveLength(2);
});

test('a store fetches, accepts and declines its own orders, but none that is flagged', async t => {
  const { server, world, store, flower, orderAt, read, get } = await startShop(
    t,
    { menu: [{}, {}] },
  );
  const [key, rival] = [
    await world.addStoreKey(store),
    await world.addStoreKey(await world.addStore()),
  ];
  const first = await orderAt('requested');
  const second = await orderAt('requested', { slotStart: january(7) });
  const short = await orderAt('requested', { lines: [[store.products[1]]] });
  await world.setMenu(store, [{}]);
  const ids = async (who, query = '') =>
    (await get(who, `/store/orders${query}`)).items.map(order => order.id);
  const answer = async (who, { id }, action, body) =>
    outcomeOf(await server.as(who).post(`/store/orders/${id}/${action}`, body));
  expect([await ids(key), await ids(rival)]).toEqual([
    [first.id, second.id],
    [],
  ]);

  expect(await answer(rival, first, 'accept')).toBe('404 not_found');
  expect(await answer(key, short, 'accept')).toBe('404 not_found');
  expect(await answer(key, first, 'accept')).toBe('200');
  expect(await answer(key, first, 'decline', { reason: 'out_of_stock' })).toBe(
    '409 wrong_status',
  );
  expect(await answer(key, second, 'decline', { reason: '' })).toBe(
    '422 invalid',
  );
  expect(await answer(key, second, 'decline', { reason: 'out_of_stock' })).toBe(
    '200',
  );
  expect([await ids(key), await ids(key, '?status=confirmed')]).toEqual([
    [],
    [first.id],
  ]);
  expect((await read(second)).timeline.at(-1)).toMatchObject({
    status: 'cancelled',
    actor: 'store',
  });
  expect(await world.stockOf(flower)).toBe(9);
});
