import { once } from 'node:events';
import { createServer } from 'node:http';

/** A store's web server on loopback, which closes when the test ends. */
export async function startFeedHost(t, answer) {
  const requests = [];
  const host = createServer((request, response) => {
    requests.push(request);
    answer(request, response);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    host.close();
    host.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${host.address().port}`, requests };
}
