import { randomUUID } from 'node:crypto';

const ROWS_PER_STATEMENT = 200;

function* batches(rows) {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    yield rows.slice(at, at + ROWS_PER_STATEMENT);
  }
}

// `held` belongs to reservations: a new row starts at 0 and an old one keeps its own.
async function upsert(trx, rows) {
  for (const batch of batches(rows)) {
    const columns = Object.keys(batch[0]).filter(name => name !== 'id');
    await trx
      .insertInto('products')
      .values(batch.map(row => ({ ...row, held: 0 })))
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(
              columns.map(name => [name, eb.ref(`excluded.${name}`)]),
            ),
          ),
      )
      .execute();
  }
}

async function retire(trx, ids, { version, now }) {
  for (const batch of batches(ids)) {
    await trx
      .updateTable('products')
      .set({ retired: 1, version, detailVersion: version, updatedAt: now })
      .where('id', 'in', batch)
      .execute();
  }
}

/**
 * Makes `products` the store's menu, writing only the rows that differ. The
 * store must be locked, and `version` its new menu version. Gives each
 * product's outcome, in order, and the number of products retired.
 */
export async function replaceMenu(trx, storeId, products, { version, now }) {
  const rows = await trx
    .selectFrom('products')
    .selectAll()
    .where('dispensaryId', '=', storeId)
    .execute();
  const unseen = new Map(rows.map(row => [row.externalSku, row]));
  const writes = [];
  const outcomes = products.map(({ onHand, effects, ...rest }) => {
    const details = { ...rest, effects: JSON.stringify(effects), retired: 0 };
    const old = unseen.get(details.externalSku);
    unseen.delete(details.externalSku);
    const hasSameDetails =
      old && Object.keys(details).every(name => details[name] === old[name]);
    if (hasSameDetails && old.onHand === onHand) {
      return 'unchanged';
    }
    writes.push({
      ...details,
      id: old?.id ?? randomUUID(),
      dispensaryId: storeId,
      onHand,
      version,
      detailVersion: hasSameDetails ? old.detailVersion : version,
      updatedAt: now,
    });
    return old && !old.retired ? 'changed' : 'added';
  });
  const gone = [...unseen.values()].filter(row => !row.retired);
  await upsert(trx, writes);
  await retire(
    trx,
    gone.map(row => row.id),
    { version, now },
  );
  return { outcomes, retired: gone.length };
}
