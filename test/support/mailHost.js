import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** An SMTP server on loopback. It emits `mail` with each message's text, and closes when the test ends. */
export async function startMailHost(t) {
  const inbox = new EventEmitter();
  const host = createServer(socket => {
    const answer = text => socket.write(`${text}\r\n`);
    let lines = null;
    t.after(() => socket.destroy());
    answer('220 ready');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', line => {
      if (!lines) {
        lines = line === 'DATA' ? [] : null;
        answer(lines ? '354 go on' : '250 ok');
      } else if (line === '.') {
        answer('250 queued');
        inbox.emit('mail', lines.join('\n'));
        lines = null;
      } else {
        lines.push(line);
      }
    });
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close());
  return { url: `smtp://127.0.0.1:${host.address().port}`, inbox };
}
