import { test } from 'node:test';
import { expect } from 'expect';
import { startShop } from '../support/shop.js';

const detailsIn = (shown, { id, email, dob, phone, addressId }) =>
  Object.entries({
    id,
    email,
    dob,
    phone,
    addressId,
    name: 'Rivera',
    street: 'Carter',
  })
    .filter(([, text]) => JSON.stringify(shown).includes(text))
    .map(([detail]) => detail);

test('no customer can read, re-order, move or cancel another’s reservation, nor an unassigned driver touch it', async t => {
  const { server, world, orderAt, act, get, report, read } = await startShop(t);
  const order = await orderAt('confirmed');
  const [pat, stranger] = [await world.addCustomer(), await world.addDriver()];
  const look = (who, path = '') =>
    server.as(who).get(`/reservations/${order.id}${path}`);
  const answers = await Promise.all([
    look(pat),
    look(pat, '/reorder'),
    act(pat, order, 'cancel'),
    act(pat, order, 'status', { status: 'cancelled' }),
    act(pat, order, 'slot', { slotStart: order.slotStart }),
    look(stranger),
    look(stranger, '/id-photo'),
    act(stranger, order, 'status', { status: 'picked_up' }),
    act(stranger, order, 'return'),
    report(order, { status: 'arrived' }, stranger),
  ]);
  expect(answers.map(answer => answer.status)).toEqual(Array(10).fill(404));
  for (const who of [pat, stranger]) {
    expect(
      (await get(who, `/reservations?q=${order.code}&userId=${order.userId}`))
        .items,
    ).toEqual([]);
    expect((await get(who, '/notifications')).items).toEqual([]);
  }
  expect(await read(order)).toMatchObject({ status: 'confirmed', reports: [] });
});

test('a driver gets the birth date only from En route, and nothing of the customer once the job closes', async t => {
  const { server, world, driver, orderAt, act, get } = await startShop(t);
  const pat = await world.addPatient({
    withPhotos: true,
    card: { registryNumber: 'MMP-7654321' },
  });
  const order = await orderAt('picked_up', { customer: pat });
  const move = async body => (await act(driver, order, 'status', body)).body;
  const photoStatus = async () =>
    (await server.as(driver).get(`/reservations/${order.id}/id-photo`)).status;
  expect(detailsIn(order, pat)).toEqual([
    'id',
    'phone',
    'addressId',
    'name',
    'street',
  ]);

  const enRoute = await move({ status: 'en_route' });
  expect(enRoute.door).toMatchObject({
    dob: pat.dob,
    today: '2027-01-06',
    tomorrowStartsAt: '2027-01-07T05:00:00.000Z',
    minimumAge: 21,
    registryNumberEnding: '4321',
  });
  expect(JSON.stringify(enRoute)).not.toContain('7654321');
  expect(await photoStatus()).toBe(200);

  await move({ status: 'arrived' });
  const shown = [
    await move(world.saleFor(pat, order)),
    await get(driver, `/reservations/${order.id}`),
    await get(driver, '/reservations'),
    await get(driver, '/notifications'),
  ];
  expect(shown[0].status).toBe('completed');
  expect(detailsIn(shown, pat)).toEqual([]);
  expect(await photoStatus()).toBe(404);
});

test('a store sees what it must pack and under which program, and nothing of the person', async t => {
  const { server, world, store, orderAt, get } = await startShop(t);
  const [pat, key] = [await world.addPatient(), await world.addStoreKey(store)];
  const order = await orderAt('requested', { customer: pat });
  const shown = [
    (await get(key, '/store/orders')).items[0],
    (await server.as(key).post(`/store/orders/${order.id}/accept`)).body,
  ];
  expect(shown).toMatchObject(
    Array(2).fill({
      code: order.code,
      program: 'medical',
      items: [{ externalSku: 'SKU-1', qty: 1 }],
    }),
  );
  expect(detailsIn(shown, pat)).toEqual([]);
  for (const path of [
    '/reservations',
    `/reservations/${order.id}`,
    `/reservations/${order.id}/id-photo`,
    '/dispatch',
  ]) {
    expect((await server.as(key).get(path)).status).toBe(403);
  }
});

test('a customer learns the driver’s first name, and nothing of the reviewer', async t => {
  const { sam, driver, reviewer, orderAt, act, get } = await startShop(t);
  const order = await orderAt('arrived');
  await act(reviewer, order, 'status', { status: 'refused', reason: 'no_id' });
  const shown = JSON.stringify([
    await get(sam, '/reservations'),
    await get(sam, '/notifications'),
  ]);
  expect(
    ['Dana', 'Brooks', driver.email, reviewer.id, 'Chen'].filter(text =>
      shown.includes(text),
    ),
  ).toEqual(['Dana']);
});
