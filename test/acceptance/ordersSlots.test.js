import {
  backend,
  device,
  openTab,
  press,
  renderApp,
  see,
  seeNo,
  waitFor,
} from '../support/app';

const { world } = backend;
const TOMORROW_AT_5 = '2027-01-07T22:00:00.000Z';

let sam;
let store;
let haze;

beforeEach(async () => {
  sam = await world.addCustomer();
  store = await world.addStore({ menu: [{}] });
  [haze] = store.products;
});

describe('moving a slot', () => {
  async function moveToTomorrow(order) {
    await renderApp({ as: sam });
    await openTab('Orders');
    await press(new RegExp(`^Reservation ${order.code},`));
    await press('Change time');
    await press('Tomorrow');
    await press('5 – 6 PM');
  }

  test('it keeps the stock, and the reminder moves with it', async () => {
    const order = await world.reserve(sam, [[haze, 2]]);
    await moveToTomorrow(order);
    await press('Move to Thu, Jan 7, 5 – 6 PM');

    await see('Delivery time changed');
    expect(
      (await backend.as(sam).get(`/reservations/${order.id}`)).body.slotStart,
    ).toBe(TOMORROW_AT_5);
    expect(await world.stockOf(haze)).toBe(8);
    await waitFor(() =>
      expect(device.scheduledNotifications).toMatchObject([
        { title: 'Your delivery is due 5 – 6 PM' },
      ]),
    );
  });

  test('a slot that fills meanwhile is explained', async () => {
    await world.changeStore(store, { slotCapacity: 1 });
    await moveToTomorrow(await world.reserve(sam, [[haze]]));
    await world.reserve(await world.addCustomer(), [[haze]], {
      slotStart: TOMORROW_AT_5,
    });
    await press(/^Move to/);
    await see('That slot has just filled up. Choose another.');
  });

  test('a day after the card’s last is explained', async () => {
    sam = await world.addPatient({ card: { expiresOn: '2027-01-06' } });
    await moveToTomorrow(await world.reserve(sam, [[haze]]));
    await press(/^Move to/);
    await see(/^Your medical card expires before that day/);
  });

  test('a day with no room under the limit is explained', async () => {
    await world.reserve(sam, [[haze, 8]], { slotStart: TOMORROW_AT_5 });
    await moveToTomorrow(await world.reserve(sam, [[haze]]));
    await press(/^Move to/);
    await see(/would be 3.5 g over your limit/);
  });

  test('no slot is offered more than 7 days after the order was made', async () => {
    const order = await world.reserve(sam, [[haze]], {
      slotStart: '2027-01-11T17:00:00-05:00',
    });
    await backend.clock.set('2027-01-09T12:00:00-05:00');
    await moveToTomorrow(order);
    await press('Wed, Jan 13');
    await seeNo('Thu, Jan 14');
    await seeNo('1 – 2 PM');
    await press('12 – 1 PM');
    await press('Move to Wed, Jan 13, 12 – 1 PM');
    await see('Delivery time changed');
  });

  test('a pick-up meanwhile ends it', async () => {
    const order = await world.reserve(sam, [[haze]]);
    await moveToTomorrow(order);
    await world.advance(order, 'picked_up');
    await see('The time can no longer be changed');
  });
});

describe('the reminder', () => {
  const expectReminders = count =>
    waitFor(() => expect(device.scheduledNotifications).toHaveLength(count));

  test('it comes half an hour ahead, names the ID and the amount, and goes with a cancellation', async () => {
    const order = await world.reserve(sam, [[haze]], {
      slotStart: TOMORROW_AT_5,
    });
    await renderApp({ as: sam });
    await waitFor(() => {
      const [{ body, at }] = device.scheduledNotifications;
      expect(body).toBe(
        `Have your ID and $48.04 ready for reservation ${order.code}.`,
      );
      expect((at - Date.now()) / 3_600_000).toBeCloseTo(28.5, 1);
    });
    await backend.as(sam).post(`/reservations/${order.id}/cancel`);
    await expectReminders(0);
  });

  test('it follows the setting', async () => {
    await world.reserve(sam, [[haze]], { slotStart: TOMORROW_AT_5 });
    await renderApp({ as: sam });
    await expectReminders(1);
    await openTab('Profile');
    await press(/^Notification/);
    await press(/^Delivery reminders/);
    await expectReminders(0);
  });
});
