// What must never be readable in a log or in the database file, checked after each browser test.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';

const TOKEN = /[0-9a-f]{64}/;
// The openings of a JPEG or a PNG, long enough not to occur in ciphertext by chance.
const IMAGE_MARKS = ['ffd8ffdb0043', 'ffd8ffe00010', '89504e470d0a'].map(hex =>
  Buffer.from(hex, 'hex'),
);
// A shorter one could be part of any id.
const isTelling = secret => secret?.length >= 7;

async function databaseBytes(db) {
  const folder = await mkdtemp(join(tmpdir(), 'leaks-'));
  const file = join(folder, 'copy');
  await sql`vacuum into ${file}`.execute(db);
  return readFile(file).finally(() => rm(folder, { recursive: true }));
}

/** Give `extend` to `startServer`. `find(server)` then lists every leak. */
export function watchForLeaks() {
  const passwords = new Set();
  return {
    extend: app =>
      app.addHook('onResponse', async ({ body }) => {
        passwords.add(body?.password);
      }),

    async find({ logs, context: { db, vault, settings } }) {
      const users = await db.selectFrom('users').selectAll().execute();
      const cards = await db.selectFrom('medicalCards').selectAll().execute();
      const numbers = [
        ...users.map(user => user.registryNumberSealed),
        ...cards.map(card => card.numberSealed),
      ]
        .filter(Boolean)
        .map(sealed => String(vault.open(sealed)));
      const log = logs.join('');
      const stored = settings.databaseUrl
        ? Buffer.alloc(0)
        : await databaseBytes(db);
      const within = (where, text, secrets) =>
        secrets
          .filter(secret => isTelling(secret) && text.includes(secret))
          .map(secret => `${where} holds ${secret}`);
      return [
        ...within('The log', log, [
          ...passwords,
          ...numbers,
          ...users.flatMap(user => [user.dob, user.email]),
          log.match(TOKEN)?.[0],
        ]),
        ...within('The database', stored, [...passwords, ...numbers]),
        ...(IMAGE_MARKS.some(mark => stored.includes(mark))
          ? ['The database holds a readable image']
          : []),
      ];
    },
  };
}
