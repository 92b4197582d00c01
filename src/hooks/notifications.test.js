import { useStore } from 'react-redux';
import notifee from '@notifee/react-native';
import {
  backend,
  device,
  network,
  renderHookInApp,
  restartApp,
  sleep,
  waitFor,
  wake,
} from '../../test/support/app';
import { useUser } from './account';
import { useNotifications } from './notifications';
import { usePagedList } from './pagedList';

const navigationRef = {
  isReady: () => true,
  addListener: () => () => {},
  navigate: jest.fn(),
};
const display = jest.spyOn(notifee, 'displayNotification');
const shown = () => display.mock.calls.map(([{ title }]) => title);
const waitUntilShown = (...titles) =>
  waitFor(() => expect(shown()).toEqual(titles));

function usePush() {
  useNotifications(navigationRef);
  return { user: useUser(), store: useStore() };
}

const send = (user, title, extra) =>
  backend.notify(user, { kind: 'id', title, body: 'News.', ...extra });

async function start(user) {
  const app = await renderHookInApp(usePush, { as: user });
  const session = () => app.current.store.getState().session;
  await waitFor(() => expect(session().lastNotificationId).not.toBeNull());
  return app;
}

beforeEach(jest.clearAllMocks);

test('each notification shows once, live or caught up, and none from before the sign-in', async () => {
  const sam = await backend.world.addCustomer();
  await send(sam, 'before');
  await start(sam);
  await send(sam, 'live');
  await waitUntilShown('live');

  network.cut();
  await send(sam, 'offline');
  network.restore();
  await waitUntilShown('live', 'offline');

  sleep();
  network.silenceSockets();
  await send(sam, 'asleep');
  wake();
  await waitUntilShown('live', 'offline', 'asleep');

  await restartApp(() => send(sam, 'closed'));
  await waitUntilShown('live', 'offline', 'asleep', 'closed');
});

test('a long catch-up loses nothing that arrives meanwhile', async () => {
  const sam = await backend.world.addCustomer();
  await start(sam);
  const missed = Array.from({ length: 35 }, (_, index) => `missed ${index}`);
  const catchUp = network.holdAnswer('GET /notifications');
  await restartApp(async () => {
    for (const title of missed) {
      await send(sam, title);
    }
  });
  await catchUp.answered;
  await send(sam, 'meanwhile');
  catchUp.release();
  await waitUntilShown(...missed, 'meanwhile');
});

test('a silent notification refreshes the data and shows nothing', async () => {
  const sam = await backend.world.addCustomer();
  const app = await start(sam);
  const notificationSettings = { orderUpdates: false };
  await backend.as(sam).patch('/me', { notificationSettings });
  await send(sam, 'silent', { kind: 'reservation' });
  await waitFor(() =>
    expect(app.current.user.notificationSettings.orderUpdates).toBe(false),
  );
  expect(shown()).toEqual([]);
});

test('the device is registered with its details, and not by the session token', async () => {
  const sam = await backend.world.addCustomer();
  await start(sam);
  const sessions = async () =>
    JSON.stringify(await backend.sql('select * from sessions'));
  await waitFor(async () => expect(await sessions()).toContain('Test Phone'));
  expect(await sessions()).not.toContain(sam.token);
});

const params = { reservationId: 'r1' };

test.each([
  ['customer', 'reservation', 'OrdersTab', { screen: 'Reservation', params }],
  ['customer', 'id_expiring', 'ProfileTab', { screen: 'IdCapture' }],
  ['customer', 'card', 'ProfileTab', { screen: 'MedicalCard' }],
  ['driver', 'job', 'JobsTab', { screen: 'Job', params }],
])(
  "a %s's tap on %s news opens its screen",
  async (role, kind, tab, target) => {
    const { addCustomer, addDriver } = backend.world;
    await start(await (role === 'customer' ? addCustomer() : addDriver()));
    device.tapNotification({ id: 'n', data: { kind, ...target.params } });
    expect(navigationRef.navigate.mock.calls).toEqual([
      [tab, { ...target, initial: false }],
    ]);
  },
);

test('a paged list grows a page at a time, to its end', async () => {
  const sam = await backend.world.addCustomer();
  for (let index = 0; index < 35; index += 1) {
    await send(sam, `news ${index}`);
  }
  const list = await renderHookInApp(
    () => usePagedList({ queryKey: ['news'], path: '/notifications' }),
    { as: sam },
  );
  await waitFor(() => expect(list.current.data?.items).toHaveLength(30));
  list.current.loadMore();
  list.current.loadMore();
  await waitFor(() => expect(list.current.data.items).toHaveLength(35));
  expect(list.current.hasNextPage).toBe(false);
});
