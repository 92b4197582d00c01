import { test } from 'node:test';
import { expect } from 'expect';
import { expectBooksToBalance } from '../support/books.js';
import { january, outcomeOf, startShop } from '../support/shop.js';

async function setUp(t, options) {
  const shop = await startShop(t, { menu: [{ stock: 30 }], ...options });
  const move = async (order, slotStart, who = shop.sam) =>
    outcomeOf(await shop.act(who, order, 'slot', { slotStart }));
  return { ...shop, move };
}

test('a move keeps the stock and the price, frees the old slot, and tells the driver', async t => {
  const { server, world, store, flower, driver, orderAt, move, read, get } =
    await setUp(t, { cells: { slotCapacity: 1 } });
  const order = await orderAt('confirmed', {
    lines: [[flower, 8]],
    slotStart: january(7),
  });
  await world.setMenu(store, [{ stock: 8, price: '99.00' }]);
  expect(await move(order, january(7, 19))).toBe('200');
  expect(await move(order, january(7, 19))).toBe('200');
  expect(await read(order)).toMatchObject({
    status: 'confirmed',
    totalCents: order.totalCents,
    slot: { timeLabel: '7 – 8 PM' },
    events: [{ event: 'assigned' }, { event: 'slot_changed' }],
  });
  expect(await world.stockOf(flower)).toBe(0);
  expect((await get(driver, '/notifications')).items.at(-1).title).toBe(
    'New delivery time',
  );
  await expectBooksToBalance(server);
});

test('42 g booked for Thursday, the card’s last day, then moved to Monday: the move is refused', async t => {
  const { world, flower, move, read } = await setUp(t);
  const pat = await world.addPatient({ card: { expiresOn: '2027-01-07' } });
  const order = await world.reserve(pat, [[flower, 12]], {
    slotStart: january(7),
  });
  expect(await move(order, january(11), pat)).toBe('422 program_changed');
  expect((await read(order)).slotStart).toBe(order.slotStart);
});

test('a move is checked like a booking: the ID, the hours, the day’s limit and the slot’s room', async t => {
  const { world, flower, sam, move } = await setUp(t, {
    cells: { slotCapacity: 1, hours: '10:00-21:00' },
  });
  const pat = await world.addCustomer({ idExpiresOn: '2027-01-09' });
  await world.reserve(sam, [[flower]], { slotStart: january(9) });
  await world.reserve(pat, [[flower, 8]], { slotStart: january(8) });
  const order = await world.reserve(pat, [[flower]], { slotStart: january(7) });
  expect(await move(order, january(10), pat)).toBe('422 id_expired');
  expect(await move(order, january(7, 22), pat)).toBe('422 slot_unavailable');
  expect(await move(order, january(8, 12), pat)).toBe('422 over_limit');
  expect(await move(order, january(9), pat)).toBe('409 slot_full');
});

test('a move stays within 7 days of the booking, so stock cannot be held for ever', async t => {
  const { clock, orderAt, move } = await setUp(t);
  const order = await orderAt('requested', { slotStart: january(12) });
  clock.set(january(11));
  expect(await move(order, january(13, 13))).toBe('422 slot_unavailable');
  expect(await move(order, january(13, 12))).toBe('200');
});

test('a move is refused when the taxes would now differ', async t => {
  const { server, orderAt, move } = await setUp(t);
  const order = await orderAt('requested');
  server.context.profile.taxes.adultUse[0].percent = 12;
  expect(await move(order, january(8))).toBe('409 price_changed');
});

test('only its customer moves an order, and only before pick-up', async t => {
  const { world, orderAt, move } = await setUp(t);
  const order = await orderAt('picked_up');
  expect(await move(order, january(8), await world.addCustomer())).toBe(
    '404 not_found',
  );
  expect(await move(order, january(8))).toBe('409 wrong_status');
});

test('a moved order expires by its new slot', async t => {
  const { orderAt, move, read, runJobsAt } = await setUp(t);
  const order = await orderAt('requested');
  await move(order, january(8));
  await runJobsAt(january(8, 19));
  expect((await read(order)).status).toBe('requested');
  await runJobsAt(january(8, 20));
  expect((await read(order)).status).toBe('expired');
});
