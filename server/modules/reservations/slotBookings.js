// How many orders each store's slot holds. Callers lock the store before changing it.
export async function slotTaken(db, dispensaryId, slotStart) {
  const row = await db
    .selectFrom('slotBookings')
    .select('taken')
    .where('slotStart', '=', slotStart)
    .where('dispensaryId', '=', dispensaryId)
    .executeTakeFirst();
  return row?.taken ?? 0;
}

export const shiftSlot = (trx, { dispensaryId, slotStart }, by) =>
  trx
    .insertInto('slotBookings')
    .values({ dispensaryId, slotStart, taken: by })
    .onConflict(conflict =>
      conflict
        .columns(['slotStart', 'dispensaryId'])
        .doUpdateSet(eb => ({ taken: eb('slotBookings.taken', '+', by) })),
    )
    .execute();

/** One query. Gives `isFull(storeId, start)` for slots from `from` on, at one store or at all. */
export async function fullSlots(db, from, storeId) {
  const query = db
    .selectFrom('slotBookings')
    .innerJoin('dispensaries', 'dispensaries.id', 'slotBookings.dispensaryId')
    .select(['dispensaryId', 'slotStart'])
    .where('slotStart', '>=', from)
    .whereRef('taken', '>=', 'slotCapacity');
  const rows = await (
    storeId ? query.where('dispensaryId', '=', storeId) : query
  ).execute();
  const full = new Set(rows.map(row => `${row.dispensaryId} ${row.slotStart}`));
  return (id, start) => full.size > 0 && full.has(`${id} ${start}`);
}
