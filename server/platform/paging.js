import { z } from 'zod';
import { Refusal } from './refusal.js';

export const PAGE_SIZE = 30;

export const cursorOf = position =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position inside a cursor, checked against `schema`; undefined for the first page. */
export function readCursor(cursor, schema) {
  try {
    return cursor
      ? schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')))
      : undefined;
  } catch {
    throw new Refusal(
      422,
      'invalid',
      'That cursor is not one of ours. Start from the first page.',
    );
  }
}

/** Takes rows read with a limit of `size + 1`; the extra one only shows that more follow. */
export function pageOf(rows, positionOf, size = PAGE_SIZE) {
  const items = rows.slice(0, size);
  return {
    items,
    next: rows.length > size ? cursorOf(positionOf(items.at(-1))) : null,
  };
}

export const wholeList = items => ({ items, next: null });

export const listOf = item =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const cursorQuery = z.object({
  cursor: z.string().max(2000).optional(),
});

const BATCH_SIZE = 1000;

/** All of a query's rows, by `column` and then id, without holding a connection between batches. */
export async function* inBatches(query, column) {
  const ordered = query.orderBy(column).orderBy('id').limit(BATCH_SIZE);
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows;
    const last = rows.at(-1);
    rows = await ordered
      .where(eb =>
        eb(eb.refTuple(column, 'id'), '>', eb.tuple(last[column], last.id)),
      )
      .execute();
  }
}
