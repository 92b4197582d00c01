// A driver, a customer and their order, for the tests of the doorstep and of dispatch.

export const MENU = [
  { name: 'Maple Haze' },
  {
    name: 'Blackberry Night Gummies',
    brand: 'Orchard Kitchen',
    category: 'Edibles',
    strain_type: 'Indica',
    size: '100mg',
    thc: '100mg',
    price: '22.00',
  },
];

/** Sam's $48.04 order, taken to `status` with Dana. Pass what an earlier call gave to share it. */
export async function addJob(world, status, given = {}) {
  const store =
    given.store ??
    (await world.addStore({ name: 'Silk City Greens', menu: MENU }));
  const dana = given.dana ?? (await world.addDriver());
  const sam = given.sam ?? (await world.addCustomer());
  const lines = store.products
    .slice(0, given.lineCount ?? 1)
    .map(product => [product, 1]);
  const order = await world.reserve(sam, lines, { slotStart: given.slotStart });
  if (status !== 'requested') {
    await world.advance(order, status, { driver: dana, customer: sam });
  }
  return { store, dana, sam, order, path: `/reservations/${order.id}` };
}
