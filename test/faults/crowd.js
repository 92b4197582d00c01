// Customers who reserve and cancel against whichever server is up, and retry as the app does.
import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { expectBooksToBalance, sumOf } from '../support/books.js';

export const DATABASES = {
  SQLite: null,
  PostgreSQL: process.env.TEST_DATABASE_URL,
};

/** Lifts the cap on open reservations. */
export const BUSY = { RATE_LIMIT_SCALE: '1000' };

const CUSTOMERS = 8;
const ON_HAND = 100_000;
const CANCEL_EVERY = 4;

export async function gatherCrowd(site) {
  const direct = await site.open();
  const { world } = direct;
  // Topicals count toward no limit.
  const menu = ['Balm', 'Salve', 'Lotion'].map(name => ({
    name,
    category: 'Topical',
    stock: ON_HAND,
  }));
  const store = await world.addStore({ menu, slotCapacity: 1000 });
  const lines = store.products.map((product, at) => [product, at + 1]);
  const shoppers = [];
  while (shoppers.length < CUSTOMERS) {
    const customer = await world.addCustomer();
    const { body: slots } = await direct
      .as(customer)
      .get(`/dispensaries/${store.id}/slots`);
    const cart = await world.cartFor(customer, lines, {
      slotStart: slots.items[5 + shoppers.length].start,
    });
    shoppers.push({ customer, cart, key: randomUUID() });
  }
  // The killed server is then the database's only user, so each start has to recover it.
  await direct.close();

  const acknowledged = new Map();

  /** One request. What got no answer, or a 503, is sent again next time. */
  async function step(server, shopper) {
    const client = server.as(shopper.customer);
    if (shopper.cancelling) {
      const answer = await client.post(
        `/reservations/${shopper.cancelling}/cancel`,
      );
      if (answer.body.status === 'cancelled') {
        acknowledged.set(shopper.cancelling, 'cancelled');
        shopper.cancelling = null;
        return 'done';
      }
      return answer.status;
    }
    const { status, body } = await client.post('/reservations', shopper.cart, {
      'idempotency-key': shopper.key,
    });
    if (status !== 201) {
      return status;
    }
    acknowledged.set(body.id, 'requested');
    shopper.key = randomUUID();
    shopper.cancelling = acknowledged.size % CANCEL_EVERY === 0 && body.id;
    return 'done';
  }

  const round = async server =>
    new Set(await Promise.all(shoppers.map(shopper => step(server, shopper))));

  return {
    store,
    customer: shoppers[0].customer,

    /** Everyone sends one request. Gives the outcomes: "done", or an error's status. */
    round,

    /** Everyone keeps sending until a request fails, and `onDone` is told of each that did not. Gives the failures. */
    rush: async (server, onDone) =>
      new Set(
        await Promise.all(
          shoppers.map(async shopper => {
            let outcome;
            while (
              (outcome = await step(server, shopper).catch(
                () => 'no answer',
              )) === 'done'
            ) {
              onDone();
            }
            return outcome;
          }),
        ),
      ),

    /** Settles what was under way. The database must then hold exactly what was acknowledged. */
    async expectNothingLost(server) {
      expect(await round(server)).toEqual(new Set(['done']));
      const { orders } = await expectBooksToBalance(await site.open());
      expect(new Map(orders.map(order => [order.id, order.status]))).toEqual(
        acknowledged,
      );
      const held = orders
        .filter(order => order.status === 'requested')
        .flatMap(order => order.receipt.items);
      const { body } = await server
        .as(shoppers[0].customer)
        .get(`/dispensaries/${store.id}/menu`);
      expect(sumOf(body.items, 'stock') + sumOf(held, 'qty')).toBe(
        ON_HAND * menu.length,
      );
      return orders.length;
    },
  };
}
