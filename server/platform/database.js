import { join } from 'node:path';
import { Kysely } from 'kysely';
import { postgresDialect, sqliteDialect } from './dialects.js';

export const databaseFileIn = dataDir => join(dataDir, 'dispensary.sqlite');

/** With no URL and no data folder, the database lives in memory. */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  const dialect = databaseUrl
    ? await postgresDialect(databaseUrl, error =>
        log.warn({ err: error }, 'database connection lost'),
      )
    : sqliteDialect(dataDir ? databaseFileIn(dataDir) : ':memory:');
  return new Kysely({ dialect });
}

const waitingForCommit = new WeakMap();

export async function transact(db, work) {
  const effects = [];
  const result = await db.transaction().execute(trx => {
    waitingForCommit.set(trx, effects);
    return work(trx);
  });
  effects.forEach(effect => effect());
  return result;
}

/** Runs `effect` once the transaction has committed, and never if it rolls back. */
export const afterCommit = (trx, effect) =>
  waitingForCommit.get(trx).push(effect);
