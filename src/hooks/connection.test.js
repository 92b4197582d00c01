import { useQuery } from '@tanstack/react-query';
import {
  backend,
  network,
  renderHookInApp,
  restartApp,
  waitFor,
} from '../../test/support/app';
import { backoffMs } from '../api/backoff';
import { api } from '../api/client';
import { useNow } from './clock';
import { useOnline } from './connection';

const useConnection = () => ({
  isOnline: useOnline(),
  now: useNow(),
  me: useQuery({
    queryKey: ['kept'],
    queryFn: () => api.get('/me'),
    meta: { keepOffline: true },
  }).data,
});

async function start() {
  const sam = await backend.world.addCustomer();
  const app = await renderHookInApp(useConnection, { as: sam });
  await waitFor(() => expect(app.current.me).toBeDefined());
  return { sam, app };
}

test.each([
  ['no network', network.cut],
  ['a backend that does not answer', network.takeServerDown],
  ['a 502', () => network.takeServerDown(502)],
  ['a 503', () => network.takeServerDown(503)],
  ['a 504', () => network.takeServerDown(504)],
])('%s is offline, and the app recovers and refetches', async (_name, fail) => {
  const { sam, app } = await start();

  fail();
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  await waitFor(() => expect(app.current.isOnline).toBe(false));
  expect(app.current.me.id).toBe(sam.id);

  await backend.as(sam).patch('/me', { phone: '860 555 0133' });
  network.restore();
  await waitFor(() => expect(app.current.me.phone).toMatch(/0133$/));
  expect(app.current.isOnline).toBe(true);
});

test('an idle app notices that the backend went down', async () => {
  const { app } = await start();
  network.takeServerDown();
  await waitFor(() => expect(app.current.isOnline).toBe(false));
});

test("a cold start offline shows the kept answers, by the server's clock", async () => {
  const serverNow = Date.parse('2031-04-20T16:20:00-04:00');
  await backend.clock.set(serverNow);
  const { sam, app } = await start();
  const skew = () => Math.abs(app.current.now - serverNow);
  await waitFor(() => expect(skew()).toBeLessThan(60_000));

  await restartApp(network.cut);

  await waitFor(() => expect(app.current.me?.id).toBe(sam.id));
  expect(app.current.isOnline).toBe(false);
  expect(skew()).toBeLessThan(60_000);
});

test('every failure has one shape, and one lost answer is not an outage', async () => {
  const { app } = await start();
  await expect(api.patch('/me', { phone: 'x' })).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: expect.any(String),
    fields: { phone: expect.any(String) },
  });

  network.timeOut('GET /state');
  network.loseAnswer('GET /notifications');
  const unanswered = { status: 0, fields: {} };
  await expect(api.get('/state')).rejects.toMatchObject({
    ...unanswered,
    code: 'timeout',
  });
  await expect(api.get('/notifications')).rejects.toMatchObject({
    ...unanswered,
    code: 'offline',
  });
  expect(app.current.isOnline).toBe(true);
});

test('a call that gets no answer times out, after 15 seconds by default', async () => {
  await start();
  network.holdAnswer('GET /state');
  await expect(api.get('/state', { timeout: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(api.defaults.timeout).toBe(15_000);
});

test('retries back off to a ceiling, with jitter', () => {
  const waits = attempt => Array.from({ length: 50 }, () => backoffMs(attempt));
  expect(Math.max(...waits(1))).toBeLessThan(Math.min(...waits(3)));
  expect(Math.max(...waits(5000))).toBeLessThanOrEqual(10_000);
  expect(new Set(waits(5)).size).toBeGreaterThan(1);
});
