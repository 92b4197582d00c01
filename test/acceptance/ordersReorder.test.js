import {
  backend,
  findControl,
  fireEvent,
  network,
  openTab,
  press,
  renderApp,
  restartApp,
  see,
  seeNo,
  type,
} from '../support/app';

const { world } = backend;
const HAZE = { sku: 'HAZE' };
const FOG = { sku: 'FOG', name: 'River Fog', price: '30.00' };
const CONFIRM = /^Confirm · /;

let sam;
let store;

beforeEach(async () => {
  sam = await world.addCustomer();
  store = await world.addStore({ name: 'Elm Street', menu: [HAZE, FOG] });
});

/** Buys these quantities of the menu's rows. A feed the next morning then lists `menu`. */
async function buyThenList(quantities, menu = [HAZE, FOG]) {
  await world.buy(
    sam,
    quantities.map((qty, at) => [store.products[at], qty]),
    { slotStart: '2027-01-06T22:00:00Z' },
  );
  await backend.clock.set('2027-01-07T09:00:00-05:00');
  store = await world.setMenu(store, menu);
}

async function orderAgain() {
  await renderApp({ as: sam });
  await press('Order again');
}

async function addWorkAddress() {
  const { get, post } = backend.as(sam);
  const [{ placeId }] = (await get('/places?q=150 Carter')).body.items;
  return (await post('/addresses', { label: 'Work', placeId })).body;
}

const openOrders = async () =>
  (await backend.as(sam).get('/reservations?status=requested')).body.items;

async function expectReserved(expected) {
  await see('Confirmation code');
  expect(await openOrders()).toMatchObject([expected]);
}

/** Puts the last order in the cart, and opens its preview again. */
async function fillCartAndReturn() {
  await orderAgain();
  await press('Change items in the cart');
  await see('Your cart');
  await openTab('Home');
  await press('Order again');
}

describe('Confirm', () => {
  test('it reserves the marked lines at the usual hour, for the total on screen', async () => {
    await buyThenList([1, 1], [HAZE, { ...FOG, sku: 'FOG-2', price: '35.00' }]);
    await orderAgain();
    await see('Unchanged');
    await see('New batch');
    await see('Was $30.00, now $35.00');
    await press('Confirm · $90.07');
    await expectReserved({
      totalCents: 9007,
      addressId: sam.addressId,
      slot: { date: '2027-01-07', timeLabel: '5 – 6 PM' },
      items: store.products.map(({ id }) => ({ productId: id, qty: 1 })),
    });
  });

  test('the slot and the address can be changed first', async () => {
    await buyThenList([1]);
    const work = await addWorkAddress();
    await orderAgain();
    await press(/^Change time/);
    await press('7 – 8 PM');
    await press(/^Change address/);
    await press(/Work/);
    await press(CONFIRM);
    await expectReserved({
      addressId: work.id,
      slot: { timeLabel: '7 – 8 PM' },
    });
  });

  test('a price that rises behind the preview is shown before anything is reserved', async () => {
    await buyThenList([1]);
    await orderAgain();
    await findControl('Confirm · $48.04', { disabled: false });
    await world.setMenu(store, [{ ...HAZE, price: '50.00' }]);
    await press('Confirm · $48.04');

    await see(/^Not reserved/);
    await see('Was $40.00, now $50.00');
    expect(await openOrders()).toEqual([]);
    await press('Confirm · $60.06');
    await expectReserved({ totalCents: 6006 });
  });

  test('a lost answer still ends in one reservation, though its hold took the last unit', async () => {
    await buyThenList([1], [{ ...HAZE, stock: 1 }]);
    await orderAgain();
    network.timeOut('POST /reservations');
    await press(CONFIRM);
    await expectReserved({ totalCents: 4804 });
  });

  test('confirming again after a restart mid-Confirm makes no second reservation', async () => {
    await buyThenList([1]);
    await orderAgain();
    const held = network.holdAnswer('POST /reservations');
    await press(CONFIRM);
    await held.answered;
    await restartApp();
    await press('Order again');
    await press(CONFIRM);
    await expectReserved({ totalCents: 4804 });
  });

  test('a Confirm that never reached the server can be retried', async () => {
    await buyThenList([1]);
    await orderAgain();
    const button = await findControl(CONFIRM, { disabled: false });
    network.takeServerDown();
    fireEvent.press(button);
    await see(/^We didn't hear back/);
    network.restore();
    await press('Retry · $48.04');
    await expectReserved({ totalCents: 4804 });
  });

  test('it leaves an existing cart alone', async () => {
    await buyThenList([2]);
    await fillCartAndReturn();
    await press(CONFIRM);
    await expectReserved({ items: [{ qty: 2 }] });
    await findControl('Cart, 2');
  });
});

describe('lines that need a decision', () => {
  test('Acceptance check 10: with one item at stock 0, the cart has the others plus a flag', async () => {
    await buyThenList([2, 1], [HAZE, { ...FOG, stock: 0 }]);
    await renderApp({ as: sam });
    await openTab('Orders');
    await press('Re-order');
    await see('Sold out');
    await seeNo(CONFIRM);
    await press('Add to cart');

    await see('Your cart');
    await findControl('Cart, 2');
    await see('Maple Haze');
    await see('River Fog');
    await see('Sold out');
    await see('$96.08');
  });

  test('Stock 3, 2 already in the cart, re-order adds 2: the line stays, at 3, with the reason', async () => {
    await buyThenList([2], [{ ...HAZE, stock: 3 }]);
    await fillCartAndReturn();
    await press('Change items in the cart');
    await findControl('Cart, 3');
    await see('Reduced from 4: only 3 in stock');
  });

  test('a short line is reduced to what is in stock', async () => {
    await buyThenList([3], [{ ...HAZE, stock: 2 }]);
    await orderAgain();
    await see('Only 2 of 3 left');
    await press('Add to cart');
    await see('Reduced from 3: only 2 in stock');
  });

  test('two old batches that lead to one short listing keep what it has', async () => {
    store = await world.setMenu(store, [{ sku: 'OLD' }, HAZE]);
    await buyThenList([2, 1], [{ ...HAZE, stock: 2 }]);
    await orderAgain();
    await press('Add to cart');
    await findControl('Cart, 2');
    await see('Reduced from 3: only 2 in stock');
  });

  test('of two equal listings, the customer chooses', async () => {
    await buyThenList([1], [{ sku: 'A' }, { sku: 'B', thc: '25%' }]);
    await orderAgain();
    await findControl('Add to cart', { disabled: true });
    await press(/SKU B/);
    await press(CONFIRM);
    await expectReserved({ items: [{ externalSku: 'B' }] });
  });

  test('another size is only offered, and is taken once picked', async () => {
    await buyThenList([1], [{ sku: 'BIG', size: '7g', price: '70.00' }, FOG]);
    await orderAgain();
    await see('No longer on the menu');
    await findControl('Add to cart', { disabled: true });
    await press(/Maple Haze · \$70.00/);
    await see('In place of Maple Haze');
    await press(CONFIRM);
    await expectReserved({ items: [{ externalSku: 'BIG' }] });
  });

  test('an order over the limit can be cut to fit', async () => {
    sam = await world.addPatient({ card: { expiresOn: '2027-01-06' } });
    await buyThenList([10]);
    await orderAgain();
    await see('Adult-use order');
    await findControl('Update medical card');
    await see('Over the purchase limit');
    await press('Reduce to fit');
    await see('Reduced from 10 to fit your limit');
    await findControl('Cart, 8');
  });

  test('a lapsed card stops Confirm, and explains the new taxes', async () => {
    sam = await world.addPatient({ card: { expiresOn: '2027-01-06' } });
    await buyThenList([1]);
    await orderAgain();
    await see(/^Your medical card expire/);
    await see('$48.04');
    await findControl('Add to cart');
    await seeNo(CONFIRM);
  });
});

describe('the store and the address', () => {
  test('an unlicensed store is explained, and another has the whole order', async () => {
    await buyThenList([1, 1]);
    const other = await world.addStore({ name: 'Oak Lane', menu: [HAZE, FOG] });
    await world.changeStore(store, { licenseExpiresOn: '2027-01-06' });
    await orderAgain();
    await see('Elm Street is no longer licensed');
    await press('See it at Oak Lane');
    await see('Same product');
    await press(CONFIRM);
    await expectReserved({ dispensaryId: other.id });
  });

  test('from an unlicensed store, Home opens on the stores that deliver', async () => {
    await buyThenList([1]);
    await world.changeStore(store, { licenseExpiresOn: '2027-01-06' });
    await orderAgain();
    await press('See stores that deliver', { nth: 0 });
    await findControl('Delivers to me', { checked: true });
  });

  test('another store’s cart is replaced only after asking', async () => {
    await buyThenList([1, 1], [HAZE]);
    await world.addStore({ name: 'Oak Lane', menu: [HAZE, FOG] });
    await orderAgain();
    await press('Add to cart');
    await findControl('Cart, 1');
    await openTab('Home');
    await press('Order again');
    await press('See it at Oak Lane');

    await press('Change items in the cart');
    await press(/^Keep/);
    await findControl('Cart, 1');
    await press('Change items in the cart');
    await press(/^(Replace|Start)/);
    await findControl('Cart, 2');
  });

  test('with no address left, one added from the preview is used', async () => {
    await buyThenList([1]);
    await backend.as(sam).delete(`/addresses/${sam.addressId}`);
    await orderAgain();
    await press('Add an address', { nth: 0 });
    await type('Street address', '150 Carter');
    await press(/^150 Carter/);
    await press('Save address');
    await press(CONFIRM);
    await expectReserved({
      address: { line: expect.stringMatching(/^150 Carter/) },
    });
  });

  test('a deleted address is never replaced unasked', async () => {
    await buyThenList([1]);
    const work = await addWorkAddress();
    await backend.as(sam).delete(`/addresses/${sam.addressId}`);
    await orderAgain();
    await see('That address was deleted');
    await seeNo(CONFIRM);
    await press('Deliver to Work');
    await press(CONFIRM);
    await expectReserved({ addressId: work.id });
  });
});
