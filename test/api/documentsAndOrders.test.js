import { test } from 'node:test';
import { expect } from 'expect';
import { newReviewer, sendCard, sendId } from '../support/documents.js';
import { startServer } from '../support/server.js';

const LICENSE = { idIssuer: 'CT', idNumber: '204518877' };

/** Sam has a reviewed ID, and a store has flower to reserve. */
async function setUp(t) {
  const server = await startServer(t);
  const { world } = server;
  const desk = await newReviewer(server, 'Rita Chen');
  const [flower] = (await world.addStore({ menu: [{ stock: 20 }] })).products;
  const sam = await world.addCustomer({ verifyStatus: 'none' });
  const client = server.as(sam);
  const id = (await desk.approveId((await sendId(client)).body, LICENSE)).body;
  const orderNow = async order =>
    (await client.get(`/reservations/${order.id}`)).body;
  return { server, world, desk, flower, sam, client, id, orderNow };
}

test('an ID revoked after its owner has reserved: the order is cancelled and cannot be completed', async t => {
  const { server, world, desk, flower, sam, client, id, orderNow } =
    await setUp(t);
  const driver = await world.addDriver();
  const waiting = await world.reserve(sam, [[flower, 2]]);
  const atDoor = await world.advance(
    await world.reserve(sam, [[flower]]),
    'arrived',
    { driver },
  );
  await desk.revokeId(id);

  for (const order of [waiting, atDoor]) {
    expect(await orderNow(order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'id_revoked',
    });
  }
  expect(await world.stockOf(flower)).toBe(19);
  const sale = await server
    .as(driver)
    .post(`/reservations/${atDoor.id}/status`, world.saleFor(sam, atDoor));
  expect(sale.status).toBe(409);
  const again = await client.post(
    '/reservations',
    await world.cartFor(sam, [[flower]]),
  );
  expect(again.body.code).toBe('id_required');
});

test('a reservation that races a revocation is refused or cancelled, never left open', async t => {
  const { world, desk, flower, sam, client, id } = await setUp(t);
  const cart = await world.cartFor(sam, [[flower]]);
  const confirm = () => client.post('/reservations', cart);
  await Promise.all([
    confirm(),
    confirm(),
    desk.revokeId(id),
    confirm(),
    confirm(),
  ]);
  const { items } = (await client.get('/reservations')).body;
  expect(items.filter(({ status }) => status !== 'cancelled')).toEqual([]);
  expect(await world.stockOf(flower)).toBe(20);
});

for (const [reason, withdraw] of Object.entries({
  card_revoked: ({ desk }, card) => desk.revokeCard(card),
  card_removed: ({ client }, card) =>
    client.delete(`/medical-cards/${card.id}`),
})) {
  test(`${reason} cancels open medical orders with that reason, and leaves adult-use ones`, async t => {
    const scene = await setUp(t);
    const { world, flower, sam, orderNow } = scene;
    const adultUse = await world.reserve(sam, [[flower]]);
    const card = await world.addCard(sam);
    const medical = await world.reserve(sam, [[flower, 12]]);
    await withdraw(scene, card);

    expect(await orderNow(medical)).toMatchObject({
      status: 'cancelled',
      program: 'medical',
      cancelReason: reason,
    });
    expect((await orderNow(adultUse)).status).toBe('requested');
    expect(await world.stockOf(flower)).toBe(19);
  });
}

test('renewals that wait, or are withdrawn, leave orders and standing alone', async t => {
  const { world, flower, sam, client, orderNow } = await setUp(t);
  await world.addCard(sam);
  await sendId(client);
  const renewal = (await sendCard(client)).body;
  const order = await world.reserve(sam, [[flower, 12]]);
  await client.delete(`/medical-cards/${renewal.id}`);
  expect(await orderNow(order)).toMatchObject({
    status: 'requested',
    program: 'medical',
  });
});

test('a driver sees only the approved ID’s front, and only while their job is open', async t => {
  const { server, world, flower, sam, client, id } = await setUp(t);
  const [driver, stranger] = [await world.addDriver(), await world.addDriver()];
  const statusOf = async (who, path) => (await server.as(who).get(path)).status;
  const pending = (await sendId(client)).body;
  const order = await world.reserve(sam, [[flower]]);
  expect(await statusOf(driver, id.frontPath)).toBe(404);

  await world.advance(order, 'arrived', { driver });
  expect(await statusOf(driver, id.frontPath)).toBe(200);
  expect(await statusOf(stranger, id.frontPath)).toBe(404);
  for (const path of [id.backPath, id.selfiePath, pending.frontPath]) {
    expect(await statusOf(driver, path)).toBe(404);
  }

  await server
    .as(driver)
    .post(`/reservations/${order.id}/status`, world.saleFor(sam, order));
  expect(await statusOf(driver, id.frontPath)).toBe(404);
  const views = await server.context.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('action', '=', 'image_viewed')
    .execute();
  expect(views).toMatchObject([
    { actorId: driver.id, subjectId: sam.id, detail: 'front' },
  ]);
});

test('a driver is shown at most half of a short registry number', async t => {
  const { world, flower, sam } = await setUp(t);
  await world.addCard(sam, { registryNumber: '4321' });
  const order = await world.reserve(sam, [[flower]]);
  const { door } = await world.advance(order, 'en_route');
  expect(door.registryNumberEnding).toBe('21');
});

test('deleting an account removes its documents, and its license brings the day’s purchases to the next one', async t => {
  const { server, world, desk, flower, sam, client } = await setUp(t);
  await sendCard(client);
  await world.buy(sam, [[flower, 8]]);
  await client.delete('/me', { password: sam.password });
  for (const table of ['images', 'idSubmissions', 'medicalCards']) {
    expect(
      await server.context.db.selectFrom(table).selectAll().execute(),
    ).toEqual([]);
  }

  const back = await world.addCustomer({ verifyStatus: 'none' });
  expect(
    (await desk.approveId((await sendId(server.as(back))).body, LICENSE))
      .status,
  ).toBe(200);
  const more = await server
    .as(back)
    .post('/reservations', await world.cartFor(back, [[flower]]));
  expect(more.body.code).toBe('over_limit');
});
