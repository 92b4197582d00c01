// A server with one store and one person of each role, and what tests of orders do with them.
import { randomUUID } from 'node:crypto';
import { isoOf } from '../../server/platform/clock.js';
import { startServer } from './server.js';

const twoDigits = number => String(number).padStart(2, '0');

/** An hour in New York in January 2027. Tests start on Wednesday the 6th, at noon. */
export const january = (day, hour = 17) =>
  `2027-01-${twoDigits(day)}T${twoDigits(hour)}:00:00-05:00`;

/** An answer in brief, such as "201" or "409 out_of_stock". */
export const outcomeOf = ({ status, body }) =>
  status < 300 ? String(status) : `${status} ${body.code}`;

/** Every item of a paged list. `betweenPages` runs after each page. */
export async function readAllPages(client, path, betweenPages) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
    );
    items.push(...body.items);
    cursor = body.next;
    await betweenPages?.();
  }
  return items;
}

/** `menu` and `cells` make the store. The rest goes to `startServer`. */
export async function startShop(t, { menu = [{}], cells, ...options } = {}) {
  const server = await startServer(t, options);
  const { world, clock } = server;
  const store = await world.addStore({ menu, ...cells });
  const [flower] = store.products;
  const sam = await world.addCustomer();
  const driver = await world.addDriver();
  const reviewer = await world.addReviewer();

  const get = async (who, path) => (await server.as(who).get(path)).body;
  const act = (who, { id }, action, body) =>
    server.as(who).post(`/reservations/${id}/${action}`, body);
  const send =
    path =>
    async (customer, lines, { key, ...more } = {}) =>
      server
        .as(customer)
        .post(
          path,
          await world.cartFor(customer, lines, more),
          key && { 'idempotency-key': key },
        );

  return {
    server,
    world,
    clock,
    store,
    flower,
    sam,
    driver,
    reviewer,
    get,
    act,
    confirm: send('/reservations'),
    quote: async (...cart) => (await send('/quotes')(...cart)).body,
    /** The order as a reviewer sees it now, with its flags and door reports. */
    read: ({ id }) => get(reviewer, `/dispatch/${id}`),
    /** A new order taken up to `status` by the shop's driver. */
    orderAt: async (
      status,
      { customer = sam, lines = [[flower]], ...more } = {},
    ) => {
      const order = await world.reserve(customer, lines, more);
      return status === 'requested'
        ? order
        : world.advance(order, status, { driver, customer });
    },
    /** Sends from a driver's outbox. */
    report: (order, report, who = driver) =>
      act(who, order, 'door-reports', {
        reportId: randomUUID(),
        happenedAt: isoOf(clock.now()),
        ...report,
      }),
    settle: ({ id }, wasSold) =>
      server.as(reviewer).post(`/door-reports/${id}/resolution`, { wasSold }),
    async runJobsAt(time) {
      clock.set(time);
      await server.runJobs();
    },
  };
}
