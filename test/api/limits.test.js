import { test } from 'node:test';
import { expect } from 'expect';
import { january, outcomeOf, startShop } from '../support/shop.js';

const menu = [{ stock: 200 }];
const on = day => ({ slotStart: january(day) });

test('8 × 3.5 g, or 280 × 0.1 g: exactly 28 g is allowed, and one more is not', async t => {
  const { store, sam, confirm } = await startShop(t, {
    menu: [{}, { size: '0.1g', stock: 300 }],
  });
  for (const [at, qty] of [8, 280].entries()) {
    const product = store.products[at];
    expect(
      outcomeOf(await confirm(sam, [[product, qty + 1]], on(7 + at))),
    ).toBe('422 over_limit');
    expect(
      (await confirm(sam, [[product, qty]], on(7 + at))).body.flowerEquivG,
    ).toBe(28);
  }
});

test('21 g and 14 g for one day, sent together to two stores: one of them is over_limit', async t => {
  const { world, flower, sam, confirm } = await startShop(t);
  const [other] = (await world.addStore({ menu })).products;
  const answers = await Promise.all([
    confirm(sam, [[flower, 6]], { slotStart: january(7, 0) }),
    confirm(sam, [[other, 4]], { slotStart: january(7, 23) }),
  ]);
  expect(answers.map(outcomeOf).sort()).toEqual(['201', '422 over_limit']);
  expect(answers.find(answer => answer.status === 422).body).toMatchObject({
    overG: 7,
    nextSlot: { date: '2027-01-08' },
  });
});

test('a 100 mg edible whose size reads .1g and whose THC reads 0.16% counts 0.4 g, and the quote shows each line’s share', async t => {
  const { store, sam, quote } = await startShop(t, {
    menu: [
      {
        name: 'Peach Chews 100mg',
        category: 'Edibles',
        size: '.1g',
        thc: '0.16%',
      },
      { category: 'Pre-Rolls', size: '0.5g ea | 5-Pack' },
      { category: 'Vapes', size: '1g', thc: '' },
      { name: 'Mint Balm', category: 'Topicals', size: '', thc: '200mg' },
    ],
  });
  expect(
    await quote(
      sam,
      store.products.map(product => [product]),
    ),
  ).toMatchObject({
    flowerEquivG: 6.9,
    lines: [
      { flowerEquivG: 0.4, factor: { gramsPerMgThc: 0.004 } },
      { flowerEquivG: 2.5, factor: { gramsPerGram: 1 } },
      { flowerEquivG: 4 },
      { flowerEquivG: 0 },
    ],
    problems: [],
  });
});

test('with no slot chosen, a cart is judged on the first day that has room for it', async t => {
  const { server, flower, sam, orderAt } = await startShop(t, { menu });
  await orderAt('requested', { lines: [[flower, 6]], ...on(6) });
  const judged = async qty => {
    const items = [{ productId: flower.id, qty }];
    const {
      body: { limit, problems },
    } = await server
      .as(sam)
      .post('/quotes', { dispensaryId: flower.dispensaryId, items });
    return [limit.date, limit.remainingG, problems.length];
  };
  expect(await judged(2)).toEqual(['2027-01-06', 7, 0]);
  expect(await judged(3)).toEqual(['2027-01-07', 28, 0]);
  expect(await judged(9)).toEqual(['2027-01-06', 7, 1]);
});

test('an order gives its amount back once its goods are in the store, and a sale never does', async t => {
  const { flower, sam, driver, act, orderAt, quote, runJobsAt } =
    await startShop(t, { menu });
  const usedG = async () =>
    (await quote(sam, [[flower]], { slotStart: january(6, 23) })).limit.usedG;
  await orderAt('completed');
  await orderAt('requested');
  const inStore = await orderAt('confirmed');
  const inCar = await orderAt('picked_up');
  const steps = [await usedG()];
  for (const step of [
    () => act(sam, inStore, 'cancel'),
    () => act(sam, inCar, 'cancel'),
    () => act(driver, inCar, 'return'),
    () => runJobsAt(january(6, 16)),
  ]) {
    await step();
    steps.push(await usedG());
  }
  expect(steps).toEqual([14, 10.5, 10.5, 7, 3.5]);
});

test('a patient’s 140 g holds in every 30 days that the slot falls in, later bookings included', async t => {
  const { world, clock, flower, confirm, orderAt } = await startShop(t, {
    menu,
  });
  const pat = await world.addPatient();
  await orderAt('completed', {
    customer: pat,
    lines: [[flower, 30]],
    ...on(6),
  });
  await world.reserve(pat, [[flower, 10]], on(12));
  expect(outcomeOf(await confirm(pat, [[flower]], on(8)))).toBe(
    '422 over_limit',
  );

  clock.set('2027-02-04T09:00:00-05:00');
  const refused = await confirm(pat, [[flower]], {
    slotStart: '2027-02-04T23:00:00-05:00',
  });
  expect(refused.body).toMatchObject({
    code: 'over_limit',
    nextSlot: { date: '2027-02-05' },
  });
  const { start: slotStart } = refused.body.nextSlot;
  expect(outcomeOf(await confirm(pat, [[flower, 31]], { slotStart }))).toBe(
    '422 over_limit',
  );
  expect(outcomeOf(await confirm(pat, [[flower, 30]], { slotStart }))).toBe(
    '201',
  );
});

test('an adult-use customer sees what remains on each delivery day, and which orders used it', async t => {
  const { store, flower, sam, orderAt, get } = await startShop(t);
  await orderAt('completed');
  const order = await orderAt('requested', { lines: [[flower, 2]], ...on(7) });
  const { adultUseDays, ...rest } = await get(sam, '/allotment');
  expect(rest).toEqual({
    program: 'adultUse',
    programReason: 'no_card',
    medical: null,
  });
  expect(adultUseDays.map(day => day.remainingG)).toEqual([
    24.5, 21, 28, 28, 28, 28, 28, 28,
  ]);
  expect(adultUseDays.slice(0, 2)).toMatchObject([
    { usedG: 3.5, reservedG: 0 },
    {
      dayLabel: 'Thu, Jan 7',
      usedG: 0,
      reservedG: 7,
      entries: [{ id: order.id, code: order.code, storeName: store.name }],
    },
  ]);
});

test('a patient sees used, reserved and remaining of their own allotment, and when more frees up', async t => {
  const { server, world, flower, orderAt, confirm, get } = await startShop(t, {
    menu,
  });
  const pat = await world.addPatient({ card: { allotmentG: 50 } });
  const noted = await server.as(pat).post('/other-purchases', {
    date: '2026-12-20',
    flowerEquivG: 20,
    note: 'In Hartford',
  });
  await orderAt('completed', { customer: pat, lines: [[flower, 2]] });
  await world.reserve(pat, [[flower, 4]], on(8));
  expect((await get(pat, '/allotment')).medical).toMatchObject({
    limitG: 50,
    usedG: 27,
    reservedG: 14,
    remainingG: 9,
    freesUp: [
      { date: '2027-01-19', flowerEquivG: 20 },
      { date: '2027-02-05', flowerEquivG: 7 },
      { date: '2027-02-07', flowerEquivG: 14 },
    ],
    entries: [
      { source: 'noted', note: 'In Hartford' },
      { isReserved: false },
      { isReserved: true },
    ],
  });
  expect(outcomeOf(await confirm(pat, [[flower, 3]]))).toBe('422 over_limit');
  await server.as(pat).delete(`/other-purchases/${noted.body.id}`);
  expect(outcomeOf(await confirm(pat, [[flower, 3]]))).toBe('201');
});

test('only a patient notes a purchase, within the window, and only they can remove it', async t => {
  const { server, world, sam } = await startShop(t);
  const pat = await world.addPatient();
  const note = (who, date, flowerEquivG = 1) =>
    server.as(who).post('/other-purchases', { date, flowerEquivG });
  const answers = [
    await note(pat, '2026-12-08'),
    await note(pat, '2026-12-07'),
    await note(pat, '2027-01-07'),
    await note(pat, '2027-01-06', -5),
    await note(sam, '2027-01-06'),
  ];
  expect(answers.map(outcomeOf)).toEqual([
    '201',
    '422 invalid',
    '422 invalid',
    '422 invalid',
    '422 medical_only',
  ]);
  expect(answers[1].body.fields.date).toBe(
    'Choose a day within the last 30 days.',
  );
  expect(
    (await server.as(sam).delete(`/other-purchases/${answers[0].body.id}`))
      .status,
  ).toBe(404);
});

test('a patient who is over the limit can still be brought goods that count toward none', async t => {
  const { server, world, orderAt } = await startShop(t, {
    menu: [{ category: 'Topical' }],
  });
  const customer = await world.addPatient();
  const noted = await server
    .as(customer)
    .post('/other-purchases', { date: '2027-01-06', flowerEquivG: 150 });
  expect(noted.status).toBe(201);
  expect((await orderAt('completed', { customer })).status).toBe('completed');
});
