import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import Papa from 'papaparse';
import { START } from '../support/server.js';
import { createSite, expectFailure } from '../support/site.js';

const rowsOf = csv =>
  Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

const exported = async (site, what, from, to = from) =>
  rowsOf((await site.run(['export', what, '--from', from, '--to', to])).stdout);

test('sales export by the state’s days, with each tax, and users’ text stays text', async t => {
  const site = await createSite(t);
  const { world, clock, as } = await site.open('2027-01-06T23:30:00-05:00');
  const store = await world.addStore({
    name: '=1+1',
    menu: [{ name: `<b>"Haze", '; --` }],
  });
  const sam = await world.addCustomer();
  const late = await world.buy(sam, [store.products]);
  await world.reserve(sam, [store.products]);
  clock.set('2027-01-07T00:00:00-05:00');
  const next = await world.buy(await world.addPatient(), [store.products]);

  expect(await exported(site, 'sales', '2027-01-06')).toEqual([
    expect.objectContaining({
      soldAt: '2027-01-06T23:30:00-05:00',
      code: late.code,
      store: "'=1+1",
      items: `1 x <b>"Haze", '; -- (SKU-1) at 40.00`,
      flowerEquivG: '3.5',
      subtotal: '40.00',
      'Excise tax': '4.30',
      'Sales tax': '2.54',
      'Municipal tax': '1.20',
      total: '48.04',
      collected: '48.04',
      payMethod: 'cash',
      customerId: sam.id,
    }),
  ]);
  expect(await exported(site, 'sales', '1/7/2027')).toMatchObject([
    { code: next.code, program: 'medical', tax: '0.00' },
  ]);
  expect(await exported(site, 'sales', '2027-01-08')).toEqual([]);

  await as(sam).delete('/me', { password: sam.password });
  await site.run(
    'export sales sales.csv --from 2027-01-01 --to 2027-01-31'.split(' '),
  );
  const csv = await readFile(join(site.folder, 'sales.csv'), 'utf8');
  expect(rowsOf(csv).map(row => row.code)).toEqual([late.code, next.code]);
  expect(csv).not.toContain(sam.id);
});

test('the audit export names who saw each photo and who made each move', async t => {
  const site = await createSite(t);
  const { world, as, clock } = await site.open(START);
  const store = await world.addStore({ menu: [{}] });
  const sam = await world.addCustomer({ withPhotos: true });
  const driver = await world.addDriver();
  const order = await world.reserve(sam, [store.products]);
  await world.advance(order, 'picked_up', { driver });
  await as(driver).get(`/reservations/${order.id}/id-photo`);
  clock.set('2027-01-07T00:00:00-05:00');
  await as(sam).post(`/reservations/${order.id}/cancel`);

  const summaryOf = async date =>
    (await exported(site, 'audit', date))
      .filter(row => row.actor !== 'operator')
      .map(({ actor, action, subject, detail }) => [
        actor,
        action,
        subject,
        detail,
      ]);
  const reviewer = expect.stringMatching(/^reviewer-.*@/);
  expect(await summaryOf('2027-01-06')).toEqual([
    [reviewer, 'id_approved', sam.id, ''],
    [driver.email, 'image_viewed', sam.id, 'front'],
    ['customer', 'reservation_requested', order.id, ''],
    [reviewer, 'reservation_confirmed', order.id, ''],
    [reviewer, 'reservation_assigned', order.id, driver.email],
    [driver.email, 'reservation_picked_up', order.id, ''],
  ]);
  expect(await summaryOf('2027-01-07')).toEqual([
    ['customer', 'reservation_cancelled', order.id, ''],
  ]);
});

test('a long export has each row once, though many share an instant', async t => {
  const site = await createSite(t);
  const { context } = await site.open();
  const details = Array.from({ length: 2500 }, (_, at) => String(at));
  await context.db
    .insertInto('auditEvents')
    .values(
      details.map(detail => ({
        at: Date.parse('2020-06-01T12:00Z'),
        action: 'image_viewed',
        detail,
      })),
    )
    .execute();
  expect(
    (await exported(site, 'audit', '2020-06-01')).map(row => row.detail),
  ).toEqual(details);
});

test('an export refuses dates that make no range', async t => {
  const site = await createSite(t);
  const run = line => site.run(`export sales ${line}`.split(' '));
  expectFailure(await run('--from 2027-01-01'), '--to');
  expectFailure(await run('--from 2027-02-30 --to 2027-03-01'), 'Write a date');
  expectFailure(await run('--from 2027-02-02 --to 2027-02-01'), 'is after');
});
