// The steps of a whole order in Chromium, each through one role's screens.
import { expect } from 'expect';
import { control, openTab, press, see, type, uploadPhoto } from './browser.js';
import { cardPhoto, idBack, idPhotos } from '../../server/demo/specimens.js';
import { PASSWORD } from './world.js';

/** Give a `card` of `{ registryNumber, expiresOn }` to make a patient. */
export const NEWCOMER = {
  email: 'noor@example.com',
  password: PASSWORD,
  legalName: 'Noor Haddad',
  dob: '1993-08-17',
  phone: '860-555-0142',
};

export async function giveBirthDate(page, dob) {
  await type(page, 'Date of birth', dob);
  await press(page, 'Continue');
}

/** From the age gate to the first ID photo. `onStep` runs on each filled-in step. */
export async function signUp(page, person, onStep) {
  await giveBirthDate(page, person.dob);
  await type(page, 'Email', person.email);
  await type(page, 'Password', person.password);
  await onStep?.('account');
  await press(page, 'Continue');
  await type(page, 'Legal name', person.legalName);
  await type(page, 'Phone', person.phone);
  await onStep?.('person');
  await press(page, 'Continue');
  if (person.card) {
    await press(page, /^Medical/);
    await type(page, 'Registry number', person.card.registryNumber);
  }
  await onStep?.('program');
  await press(page, 'Create account');
  await see(page, 'Front of your ID');
}

export async function signIn(page, { email, password }) {
  await type(page, 'Email', email);
  await type(page, 'Password', password);
  await press(page, 'Sign in');
}

export async function sendId(page, person) {
  for (const photo of Object.values(await idPhotos(person))) {
    await uploadPhoto(page, 'Take photo', photo);
    await press(page, 'Use this photo');
  }
  await press(page, 'Send for review');
}

/** The form that follows a patient's ID. It already has the number from sign-up. */
export async function sendCard(page, person) {
  await type(page, 'Expiry date', person.card.expiresOn);
  await uploadPhoto(page, 'Take photo', await cardPhoto(person));
  await control(page, 'Retake').waitFor();
  await press(page, 'Send for review');
}

/** `queue` is 'IDs' or 'Cards', and holds this person alone. */
export async function approve(desk, queue, person) {
  await press(desk, `${queue} · 1`);
  await press(desk, new RegExp(person.legalName));
  await press(desk, 'Approve');
  await see(desk, new RegExp(`^No ${queue} are waiting`, 'i'));
}

/** `typed` is the start of an address, and `found` matches the suggestion to take. */
export async function addAddress(page, { typed, found }) {
  await openTab(page, 'Profile');
  await press(page, /Addresses/);
  await press(page, 'Add an address');
  await type(page, 'Street address', typed);
  await press(page, found);
  await press(page, 'Save address');
  await see(page, 'Address saved');
}

/** From Home, through the store's menu, to the cart. `store` and `product` match their cards' labels. */
export async function fillCart(page, { store, product, qty = 1 }) {
  await openTab(page, 'Home');
  await press(page, store);
  await press(page, product);
  for (let count = 1; count < qty; count += 1) {
    await press(page, 'Increase quantity');
  }
  await press(page, 'Add to cart');
  await openTab(page, 'Cart');
  await see(page, 'Total at the door');
}

/** Confirms the cart for the next slot, and leaves its reservation open. Gives the code. */
export async function reserve(page, total) {
  await press(page, 'Schedule delivery');
  await press(page, 'Confirm reservation');
  await see(page, `Have ${total} ready`);
  const code = await page
    .getByText(/^[A-Z0-9]{6}$/)
    .first()
    .textContent();
  await press(page, 'Track reservation');
  await see(page, 'Requested');
  return code;
}

export async function dispatch(desk, code, driver) {
  await openTab(desk, 'Dispatch');
  await press(desk, new RegExp(code));
  await press(desk, 'Accept order');
  await press(desk, 'Assign a driver');
  await press(desk, new RegExp(driver.legalName));
}

/** The driver's whole job, while the `customer`'s open reservation follows it. */
export async function deliver(van, customer, { code, person, total }) {
  await press(van, new RegExp(code));
  for (const step of ['Picked up', 'En route', 'Arrived']) {
    await press(van, step);
    await see(customer, step);
  }
  await press(van, 'Start handover');
  await uploadPhoto(van, 'Scan the barcode', await idBack(person));
  await see(van, /^Age \d+$/);
  if (person.card) {
    await press(van, /^Medical card checked/);
  }
  await press(van, 'Check ID');
  await press(van, 'Debit');
  await press(van, 'Complete sale');
  await see(van, `${total} collected by debit`);
  await see(customer, 'Completed');
}

/** A phone for a newcomer, and one each for a reviewer and a driver, who sign in. */
export async function openPhones({ server: { world }, open }) {
  const driver = await world.addDriver();
  const [page, desk, van] = await Promise.all([open(), open(), open()]);
  for (const [phone, person] of [
    [desk, await world.addReviewer()],
    [van, driver],
  ]) {
    await press(phone, 'Sign in');
    await signIn(phone, person);
  }
  return { page, desk, van, driver };
}

export async function reservationsOf(server, person) {
  const { body: session } = await server.as().post('/auth/login', person);
  return (await server.as(session).get('/reservations')).body.items;
}

/** From the age gate to a completed sale. `order` suits `fillCart`, and has the `total` to pay. */
export async function newcomerBuys(browser, { address, order }) {
  const { page, desk, van, driver } = await openPhones(browser);
  await signUp(page, NEWCOMER);
  await sendId(page, NEWCOMER);
  await see(page, 'Pending review');
  await approve(desk, 'IDs', NEWCOMER);
  await press(page, 'Browse stores');

  await addAddress(page, address);
  await fillCart(page, order);
  const code = await reserve(page, order.total);
  await dispatch(desk, code, driver);
  await see(page, /Dana/);
  await deliver(van, page, { code, person: NEWCOMER, total: order.total });

  const reservations = await reservationsOf(browser.server, NEWCOMER);
  expect(reservations).toMatchObject([{ code, status: 'completed' }]);
  return reservations[0];
}
