import { expect } from 'expect';
import { test } from 'node:test';
import {
  checkScreen,
  openTab,
  press,
  see,
  startBrowser,
} from '../support/browser.js';
import {
  addAddress,
  approve,
  deliver,
  dispatch,
  fillCart,
  NEWCOMER,
  newcomerBuys,
  openPhones,
  reservationsOf,
  reserve,
  sendCard,
  sendId,
  signUp,
} from '../support/journeys.js';

const STORE = 'Silk City Botanicals';
const MAPLE_HAZE = { store: /^Silk City/, product: /^Maple Haze/ };
const ADDRESS = { typed: '150 carter st', found: /150 Carter Street/ };

test('a newcomer is verified and reserves, dispatch assigns, and the driver completes the sale', async t => {
  const browser = await startBrowser(t);
  const { world } = browser.server;
  const { products } = await world.addStore({ name: STORE, menu: [{}] });

  const sold = await newcomerBuys(browser, {
    address: ADDRESS,
    order: { ...MAPLE_HAZE, qty: 2, total: '$96.08' },
  });

  expect(sold).toMatchObject({ collectedCents: 9608, payMethod: 'debit' });
  expect(await world.stockOf(products[0])).toBe(8);
});

test('a patient receives 42 g tax-free; her card lapses, and the same cart is requoted as adult use and stopped by the limit', async t => {
  const browser = await startBrowser(t);
  const { server } = browser;
  await server.world.addStore({
    name: STORE,
    menu: [{ size: '14g', price: '100.00' }],
  });
  const cart = { ...MAPLE_HAZE, qty: 3 };
  const person = {
    ...NEWCOMER,
    card: { registryNumber: 'MMP-4471902', expiresOn: '2027-01-07' },
  };
  const { page, desk, van, driver } = await openPhones(browser);
  await signUp(page, person);
  await sendId(page, person);
  await sendCard(page, person);
  await approve(desk, 'IDs', person);
  await approve(desk, 'Cards', person);

  await addAddress(page, ADDRESS);
  await page.reload();
  await fillCart(page, cart);
  await see(page, 'Exempt (medical)');
  const code = await reserve(page, '$300.00');
  await dispatch(desk, code, driver);
  await deliver(van, page, { code, person, total: '$300.00' });

  await page.reload();
  await fillCart(page, cart);
  await see(page, 'Exempt (medical)');
  server.clock.set('2027-01-08T12:00:00-05:00');
  await page.reload();
  await openTab(page, 'Cart');
  await see(page, 'Adult-use order');
  await see(page, '$360.30');
  await checkScreen(page, 'journey-lapsed-cart');
  await press(page, 'Schedule delivery');
  await press(page, 'Confirm reservation');
  await see(page, 'Not reserved yet');
  await see(page, 'This order is 14 g over what you may buy.');

  expect(await reservationsOf(server, person)).toMatchObject([
    { status: 'completed', program: 'medical', flowerEquivG: 42, taxCents: 0 },
  ]);
});
