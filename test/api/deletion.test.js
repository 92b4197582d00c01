import { test } from 'node:test';
import { expect } from 'expect';
import { issueResetCode } from '../../server/modules/accounts/index.js';
import { expectBooksToBalance } from '../support/books.js';
import { newReviewer, sendId } from '../support/documents.js';
import { january, outcomeOf, startShop } from '../support/shop.js';
import { tablesHolding } from '../support/tableScan.js';

const PRIVATE = 'Private words';

/** Pat has an address of her own, a reviewed ID and a card. */
async function setUp(t) {
  const shop = await startShop(t, { menu: [{ stock: 100 }] });
  const { server, world } = shop;
  const { db } = server.context;
  const desk = await newReviewer(server, 'Rita Chen');
  async function addPat() {
    const person = await world.addCustomer({
      verifyStatus: 'none',
      legalName: 'Pat Quillfeather',
      dob: '1971-03-09',
      phone: '860-555-0177',
      address: {
        line: '9 Nowhere Lane',
        city: 'Manchester',
        zip: '06040',
        instructions: PRIVATE,
      },
    });
    const { body: id } = await sendId(server.as(person));
    await desk.approveId(id, { idIssuer: 'CT', idNumber: '204518877' });
    await desk.get(id.frontPath);
    return {
      ...person,
      submissionId: id.id,
      cardId: (await world.addCard(person)).id,
    };
  }
  const pat = await addPat();
  const rowsOf = table => db.selectFrom(table).selectAll().execute();
  const traces = [
    pat.id,
    pat.email,
    'quillfeather',
    pat.dob,
    pat.phone,
    pat.addressId,
    'Nowhere',
    pat.submissionId,
    pat.cardId,
    PRIVATE,
  ];

  return {
    ...shop,
    pat,
    addPat,
    rowsOf,
    order: (status, more) => shop.orderAt(status, { customer: pat, ...more }),
    remove: (password = pat.password) =>
      server.as(pat).delete('/me', { password }),
    /** Each table that still points to Pat. */
    tablesWithTraces: () => tablesHolding(db, traces),
  };
}

test('deletion needs the password, ends every session, and frees the email', async t => {
  const { server, world, pat, remove } = await setUp(t);
  const otherPhone = server.as(await world.signIn(pat));
  expect(outcomeOf(await remove('a guess'))).toBe('422 wrong_password');
  expect((await otherPhone.get('/me')).status).toBe(200);
  expect((await remove()).body.id).toBe(pat.id);
  const answers = [
    await otherPhone.get('/me'),
    await server.as().post('/auth/login', pat),
    await server.as().post('/auth/signup', pat),
  ];
  expect(answers.map(answer => answer.status)).toEqual([401, 401, 201]);
});

test('deletion cancels open orders, keeps sales, and leaves nothing in any table that points to the person', async t => {
  const {
    server,
    world,
    flower,
    pat,
    driver,
    order,
    act,
    report,
    read,
    remove,
    tablesWithTraces,
    runJobsAt,
  } = await setUp(t);
  const client = server.as(pat);
  const expired = await order('requested');
  const sold = await order('en_route');
  await report(sold, {
    ...world.saleFor(pat, sold),
    collectedCents: 3900,
    reason: PRIVATE,
  });
  const refused = await order('arrived');
  await act(driver, refused, 'status', {
    status: 'refused',
    reason: 'nobody_home',
  });
  await act(driver, refused, 'return');
  const cancelled = await order('requested');
  await act(pat, cancelled, 'cancel', { reason: PRIVATE });
  await runJobsAt(january(7));
  const accepted = await order('confirmed');
  await client.post('/reservations', await world.cartFor(pat, [[flower]]), {
    'idempotency-key': PRIVATE,
  });
  await client.post('/reviews', {
    productId: flower.id,
    rating: 5,
    text: PRIVATE,
  });
  await client.post('/other-purchases', {
    date: '2027-01-05',
    flowerEquivG: 1,
    note: PRIVATE,
  });
  await client.post('/push-registrations', {
    pushToken: PRIVATE,
    platform: 'ios',
  });
  await issueResetCode(server.context, pat);
  const receipt = await read(sold);
  expect((await tablesWithTraces()).length).toBeGreaterThanOrEqual(14);

  await remove();
  expect(await tablesWithTraces()).toEqual([]);
  expect(await read(sold)).toEqual({
    ...receipt,
    userId: null,
    addressId: null,
    address: null,
    customer: null,
    amountReason: null,
  });
  expect(
    await Promise.all([expired, refused, cancelled, accepted].map(read)),
  ).toMatchObject([
    { status: 'expired' },
    { refuseReason: 'nobody_home' },
    { cancelReason: null },
    { status: 'cancelled', cancelReason: 'account_deleted' },
  ]);
  expect(await world.stockOf(flower)).toBe(99);
  await expectBooksToBalance(server);
});

for (const status of ['picked_up', 'en_route', 'arrived']) {
  test(`deletion with an order ${status} calls it off at once, and erases the rest when the goods are back`, async t => {
    const {
      server,
      world,
      flower,
      pat,
      driver,
      order,
      act,
      get,
      remove,
      tablesWithTraces,
    } = await setUp(t);
    const job = await order(status);
    await remove();
    await server.runJobs();
    expect((await server.as(pat).get('/me')).status).toBe(401);
    expect((await get(driver, '/notifications')).items.at(-1).title).toBe(
      'Job cancelled',
    );
    expect(await get(driver, `/reservations/${job.id}`)).toMatchObject({
      status: 'cancelled',
      goods: 'out',
      customer: null,
      address: null,
    });
    expect((await tablesWithTraces()).sort()).toEqual([
      'auditEvents',
      'reservations',
      'users',
    ]);

    await act(driver, job, 'return');
    await server.runJobs();
    expect(await tablesWithTraces()).toEqual([]);
    expect(await world.stockOf(flower)).toBe(100);
  });
}

for (const isErased of [false, true]) {
  test(`a sale reported after deletion, ${isErased ? 'and after' : 'but before'} erasure, is recorded and leaves no trace`, async t => {
    const {
      server,
      world,
      flower,
      pat,
      reviewer,
      order,
      act,
      report,
      read,
      settle,
      remove,
      tablesWithTraces,
    } = await setUp(t);
    const job = await order('en_route');
    await remove();
    if (isErased) {
      await act(reviewer, job, 'return');
      await server.runJobs();
    }
    expect(
      (await report(job, { ...world.saleFor(pat, job), reason: PRIVATE })).body
        .sentToReviewer,
    ).toBe(true);
    await settle((await read(job)).reports[0], true);
    await server.runJobs();
    expect(await read(job)).toMatchObject({
      goods: 'sold',
      collectedCents: 4000,
    });
    expect(await tablesWithTraces()).toEqual([]);
    expect(await world.stockOf(flower)).toBe(99);
  });
}

test('what races a deletion is refused or erased with the rest', async t => {
  const { server, world, flower, pat, remove, tablesWithTraces } =
    await setUp(t);
  const cart = await world.cartFor(pat, [[flower]]);
  async function reserveUntilSignedOut() {
    let status;
    while (status !== 401) {
      ({ status } = await server.as(pat).post('/reservations', cart));
      expect([201, 401, 422]).toContain(status);
    }
  }
  await Promise.all([
    reserveUntilSignedOut(),
    reserveUntilSignedOut(),
    remove(),
  ]);
  expect(await tablesWithTraces()).toEqual([]);
  expect(await world.stockOf(flower)).toBe(100);
});

test('signing up again resets no limit, however often, and what is kept for that goes after 30 days', async t => {
  const {
    server,
    flower,
    pat,
    addPat,
    order,
    confirm,
    get,
    remove,
    rowsOf,
    runJobsAt,
  } = await setUp(t);
  await order('completed', { lines: [[flower, 38]] });
  await server
    .as(pat)
    .post('/other-purchases', { date: '2027-01-06', flowerEquivG: 3.5 });
  await order('requested');
  await remove();
  for (const life of ['second', 'third']) {
    const back = await addPat();
    expect([life, (await get(back, '/allotment')).medical.remainingG]).toEqual([
      life,
      3.5,
    ]);
    expect(outcomeOf(await confirm(back, [[flower, 2]]))).toBe(
      '422 over_limit',
    );
    await server.as(back).delete('/me', back);
  }
  await runJobsAt('2027-02-04T23:00:00-05:00');
  expect(await rowsOf('otherPurchases')).toMatchObject(
    Array(2).fill({ userId: null, note: null }),
  );
  await runJobsAt('2027-02-05T00:00:00-05:00');
  expect(await rowsOf('otherPurchases')).toEqual([]);
});
