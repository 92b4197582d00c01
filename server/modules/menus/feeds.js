import { MINUTE } from '../../platform/clock.js';

const FEED_EVERY_MS = 5 * MINUTE;
// The feed of a process that dies is taken over when its lease runs out.
export const FEED_LEASE_MS = MINUTE;

/** Each feed's record, by store id. */
export async function feedRecords(db) {
  const rows = await db.selectFrom('feeds').selectAll().execute();
  return new Map(rows.map(row => [row.dispensaryId, row]));
}

// An edited store is read at once, since its feed's address may have been put right.
const isDue = (record, store, now) =>
  record.dueAt <= now ||
  record.dueAt > now + 2 * FEED_EVERY_MS ||
  record.infoVersion < store.infoVersion;

async function claim(db, store, record, now) {
  const lease = { dueAt: now + FEED_LEASE_MS, infoVersion: store.infoVersion };
  const query = record
    ? db
        .updateTable('feeds')
        .set(lease)
        .where('dispensaryId', '=', store.id)
        .where('dueAt', '=', record.dueAt)
        .where('infoVersion', '=', record.infoVersion)
    : db
        .insertInto('feeds')
        .values({ dispensaryId: store.id, ...lease })
        .onConflict(conflict => conflict.doNothing());
  return Boolean(await query.returning('dispensaryId').executeTakeFirst());
}

/** Those of `stores` whose feed is due and that no other process has claimed. */
export async function claimDueFeeds(db, stores, now) {
  const records = await feedRecords(db);
  const claimed = [];
  for (const store of stores) {
    const record = records.get(store.id);
    if (
      (!record || isDue(record, store, now)) &&
      (await claim(db, store, record, now))
    ) {
      claimed.push(store);
    }
  }
  return claimed;
}

const finish = (db, storeId, startedAt, outcome) =>
  db
    .updateTable('feeds')
    .set({ dueAt: startedAt + FEED_EVERY_MS, ...outcome })
    .where('dispensaryId', '=', storeId)
    .execute();

export function recordFeedSuccess(db, storeId, startedAt, report) {
  const [first] = report.rejected;
  return finish(db, storeId, startedAt, {
    lastSuccessAt: startedAt,
    rejectedRows: report.rejectedCount,
    firstRejection: first ? `Line ${first.line}: ${first.cause}` : null,
  });
}

export const recordFeedError = (db, storeId, startedAt, lastError) =>
  finish(db, storeId, startedAt, { lastErrorAt: startedAt, lastError });
