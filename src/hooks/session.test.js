import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'react-redux';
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
import { api } from '../api/client';
import { quantitySet } from '../store/cart';
import { saveNow } from '../store/lifecycle';
import { entryQueued, selectOutbox } from '../store/outbox';
import { addressChosen } from '../store/preferences';
import { useSignIn, useSignOut, useUpdateMe, useUser } from './account';

function useSession() {
  const user = useUser();
  return {
    user,
    signIn: useSignIn().mutateAsync,
    signOut: useSignOut().mutateAsync,
    updateMe: useUpdateMe().mutateAsync,
    store: useStore(),
    queryClient: useQueryClient(),
    kept: useQuery({
      queryKey: ['kept', user?.id],
      queryFn: () => api.get('/me'),
      enabled: Boolean(user),
      meta: { keepOffline: true },
    }).data,
  };
}

const disk = () => JSON.stringify([...device.storage]);
const keychain = () => JSON.stringify([...device.keychain]);
const memory = ({ store, queryClient }) =>
  JSON.stringify([
    store.getState(),
    queryClient.getQueriesData({}),
    queryClient
      .getMutationCache()
      .getAll()
      .map(({ state }) => state),
  ]);
const credentialsOf = ({ email, password }) => ({ email, password });

const fillCart = store =>
  store.dispatch(
    quantitySet({
      dispensaryId: 'north',
      storeName: 'North',
      product: { id: 'lemon-mints', stock: 3 },
      qty: 2,
    }),
  );

test("A signs out, B signs in, the app restarts: nothing of A's remains, query cache included", async () => {
  const ana = await backend.world.addCustomer({ legalName: 'Ana Alder' });
  const ben = await backend.world.addCustomer({ legalName: 'Ben Birch' });
  const app = await renderHookInApp(useSession, { as: ana });
  fillCart(app.current.store);
  app.current.store.dispatch(addressChosen('home-of-ana'));
  await waitFor(() => expect(disk()).toMatch(/offline:.*Ana Alder/));

  const traces = [ana.id, ana.email, ana.token, 'Alder', 'mints', 'of-ana'];
  const expectNoTrace = () => {
    const everything = disk() + keychain() + memory(app.current);
    expect(traces.filter(trace => everything.includes(trace))).toEqual([]);
  };

  await app.current.signOut();
  await waitFor(expectNoTrace);
  await app.current.signIn(credentialsOf(ben));
  await restartApp();

  await waitFor(() => expect(app.current.kept?.legalName).toBe('Ben Birch'));
  expectNoTrace();
  expect((await backend.as(ana).get('/me')).status).toBe(401);
});

test('the token is in the keychain alone, and the session, cart and key survive a restart', async () => {
  const sam = await backend.world.addCustomer();
  const app = await renderHookInApp(useSession);
  await app.current.signIn(credentialsOf(sam));
  fillCart(app.current.store);
  const { cart } = app.current.store.getState();

  await restartApp();

  expect(app.current.user.id).toBe(sam.id);
  expect(app.current.store.getState().cart).toEqual(cart);
  const [{ password: token }] = device.keychain.values();
  expect((await backend.as(token).get('/me')).status).toBe(200);
  expect(disk()).not.toContain(token);
  expect(disk()).not.toContain(sam.password);
});

test("a 401 signs out and stops the socket; a driver's unsent handovers wait for that driver", async () => {
  const dana = await backend.world.addDriver();
  const eli = await backend.world.addDriver();
  const app = await renderHookInApp(useSession, { as: dana });
  const outbox = () => selectOutbox(app.current.store.getState());
  const entry = { id: 'handover' };
  app.current.store.dispatch(entryQueued({ driverId: dana.id, entry }));
  await app.current.store.dispatch(saveNow());

  await backend.as(dana).post('/auth/logout');

  await waitFor(() => expect(app.current.user).toBeNull());
  await waitFor(() => expect(device.keychain.size).toBe(0));
  await waitFor(() => expect(network.openSockets()).toBe(0));
  await app.current.signIn(credentialsOf(eli));
  expect(outbox()).toEqual([]);
  await app.current.signOut();
  await restartApp();
  await app.current.signIn(credentialsOf(dana));
  expect(outbox()).toEqual([entry]);
});

test('a wrong password is an error for the form, not a sign-out', async () => {
  const sam = await backend.world.addCustomer();
  const app = await renderHookInApp(useSession, { as: sam });
  await expect(
    app.current.signIn({ email: sam.email, password: 'not the password' }),
  ).rejects.toMatchObject({ status: 401 });
  expect(app.current.store.getState().session.user.id).toBe(sam.id);
});

test('a late answer for the last user neither reaches nor signs out the next', async () => {
  const ana = await backend.world.addCustomer();
  const ben = await backend.world.addCustomer();
  const app = await renderHookInApp(useSession, { as: ana });
  const answer = network.holdAnswer('GET /state');
  const refusal = network.holdAnswer('GET /notifications');
  const calls = [api.get('/state')];
  await answer.answered;
  // With no network, the app hears nothing of the session's end until it calls.
  network.cut();
  await backend.as(ana).post('/auth/logout');
  device.online = true;
  calls.push(api.get('/notifications'));
  const outcomes = Promise.allSettled(calls);
  await refusal.answered;
  await app.current.signOut();
  await app.current.signIn(credentialsOf(ben));

  answer.release();
  refusal.release();

  const codes = (await outcomes).map(({ reason }) => reason.code);
  expect(codes).toEqual(['cancelled', 'cancelled']);
  expect(app.current.store.getState().session.user.id).toBe(ben.id);
});

test('signing out works offline', async () => {
  const sam = await backend.world.addCustomer();
  const app = await renderHookInApp(useSession, { as: sam });
  network.cut();
  await app.current.signOut();
  expect(disk() + keychain()).not.toContain(sam.id);
  expect(device.keychain.size).toBe(0);
});

test('a token that outlived a reinstall, or a user without one, is signed out', async () => {
  for (const lost of [device.storage, device.keychain]) {
    const sam = await backend.world.addCustomer();
    const app = await renderHookInApp(useSession, { as: sam });
    await restartApp(() => lost.clear());
    expect(app.current.user).toBeNull();
    expect(device.keychain.size).toBe(0);
    expect(disk()).not.toContain(sam.id);
  }
});

test('the user follows a change made here, and one made elsewhere on waking', async () => {
  const sam = await backend.world.addCustomer();
  const app = await renderHookInApp(useSession, { as: sam });
  await app.current.updateMe({ phone: '860 555 0111' });
  await waitFor(() => expect(app.current.user.phone).toMatch(/0111$/));

  sleep();
  await backend.as(sam).patch('/me', { phone: '860 555 0122' });
  wake();
  await waitFor(() => expect(app.current.user.phone).toMatch(/0122$/));
});
