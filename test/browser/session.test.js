import { test } from 'node:test';
import {
  openTab,
  see,
  seeNo,
  startBrowser,
  waitUntilInstalled,
} from '../support/browser.js';

test('a session outlasts a reload with no network, and the app comes back by itself', async t => {
  const { server, open } = await startBrowser(t);
  const sam = await server.world.addCustomer({ legalName: 'Sam Rivera' });
  const page = await open({ as: sam });
  await waitUntilInstalled(page);

  await page.context().setOffline(true);
  await page.reload();
  await openTab(page, 'Profile');
  await see(page, 'Sam Rivera');
  await see(page, /offline/);

  await page.context().setOffline(false);
  await seeNo(page, /offline/);
});

test('a session that ends on the server leaves nothing in the browser', async t => {
  const { server, open } = await startBrowser(t);
  const sam = await server.world.addCustomer();
  const page = await open({ as: sam });
  await openTab(page, 'Profile');

  await server.as(sam).post('/auth/logout');

  await see(page, 'Sign in');
  await page.waitForFunction(
    traces =>
      !traces.some(trace => JSON.stringify(localStorage).includes(trace)),
    [sam.id, sam.token],
  );
});
