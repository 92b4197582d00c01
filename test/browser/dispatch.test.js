import { expect } from 'expect';
import { test } from 'node:test';
import { MINUTE } from '../../server/platform/clock.js';
import {
  checkScreen,
  openTab,
  press,
  see,
  seeNo,
  seeSheet,
  startBrowser,
  type,
} from '../support/browser.js';
import { addJob, MENU } from '../support/doorstep.js';
import { startFeedHost } from '../support/feedHost.js';

const openOrder = (page, { code }) => press(page, new RegExp(code));

test('a new order appears by itself, and is checked, accepted and assigned', async t => {
  const { server, open } = await startBrowser(t);
  const { world } = server;
  const page = await open({ as: await world.addReviewer() });
  await openTab(page, 'Dispatch');
  await see(page, 'No orders in progress');
  await checkScreen(page, 'dispatch-empty');

  const sam = await world.addCustomer({
    address: { line: '9 Unmapped Lane', city: 'Manchester', zip: '06040' },
  });
  const job = await addJob(world, 'requested', { sam, lineCount: 2 });
  await addJob(world, 'picked_up', { store: job.store, dana: job.dana });
  await see(page, '2 active orders');
  await checkScreen(page, 'dispatch');
  await openOrder(page, job.order);
  await see(page, 'Timeline');
  await checkScreen(page, 'dispatch-order');
  await press(page, 'Accept order');
  await seeSheet(page);
  await checkScreen(page, 'dispatch-address');
  await press(page, 'Checked, accept order');
  await press(page, 'Assign a driver');
  await see(page, '1 open job');
  await checkScreen(page, 'dispatch-drivers');
  await press(page, /Dana Brooks/);
  await seeNo(page, 'Choose the driver');
  expect((await server.as(sam).get(job.path)).body).toMatchObject({
    status: 'confirmed',
    driverId: job.dana.id,
  });
  await press(page, 'Cancel order');
  await checkScreen(page, 'dispatch-cancel');
});

test('a door report is settled, and an order left at arrived gets its outcome', async t => {
  const { server, open } = await startBrowser(t);
  const { world } = server;
  const left = await addJob(world, 'arrived');
  const disputed = await addJob(world, 'en_route', left);
  const rita = await world.addReviewer();
  await server
    .as(rita)
    .post(`${disputed.path}/cancel`, { reason: 'no_driver' });
  await server.as(left.dana).post(`${disputed.path}/door-reports`, {
    ...world.saleFor(left.sam, disputed.order),
    reportId: 'report-1',
    happenedAt: new Date(server.clock.now()).toISOString(),
  });
  server.clock.advance(21 * MINUTE);
  const page = await open({ as: rita, colorScheme: 'dark' });
  await openTab(page, 'Dispatch');
  await see(page, 'Left at arrived');
  await checkScreen(page, 'dispatch-flagged');

  await openOrder(page, disputed.order);
  await see(page, 'Dana Brooks reported a sale');
  await checkScreen(page, 'dispatch-report');
  await press(page, 'Record the sale');
  await press(page, 'Yes, they were sold');
  await seeNo(page, 'Dana Brooks reported a sale');
  await press(page, 'Back');

  await openOrder(page, left.order);
  await press(page, 'Record the outcome');
  await type(page, 'Name on the ID', 'Sam Rivera');
  await type(page, 'Date of birth', '05041990');
  await type(page, 'ID expires', '05042035');
  await checkScreen(page, 'dispatch-record');
  await press(page, 'Check ID');
  await press(page, 'Debit');
  await press(page, 'Complete sale');
  await see(page, 'Sale complete');
  await press(page, 'Back');
  await see(page, 'No orders in progress');
});

test('Feeds shows each feed’s last success and last error, and says when it is offline', async t => {
  const { server, open } = await startBrowser(t);
  const menu = [
    {
      sku: '1',
      name: 'Haze',
      category: 'Flower',
      size: '3.5g',
      price: 40,
      stock: 3,
    },
  ];
  const host = await startFeedHost(t, ({ url }, response) =>
    response.writeHead(url === '/good' ? 200 : 500).end(JSON.stringify(menu)),
  );
  const { world } = server;
  await world.addStore({ name: 'Silk City', feedUrl: `${host.url}/good` });
  await world.addStore({ name: 'Hockanum', feedUrl: `${host.url}/bad` });
  await world.addStore({ name: 'Case Mountain', menu: MENU });
  await server.runJobs();
  const page = await open({ as: await world.addReviewer() });
  await openTab(page, 'Feeds');
  for (const text of ['Failing', 'Up to date', /^Last error: /]) {
    await see(page, text);
  }
  await checkScreen(page, 'dispatch-feeds');

  await page.context().setOffline(true);
  await openTab(page, 'Dispatch');
  await see(page, 'No connection');
  await checkScreen(page, 'dispatch-offline');
});
