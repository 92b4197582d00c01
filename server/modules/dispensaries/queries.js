const stores = db => db.selectFrom('dispensaries').selectAll();

export const findStore = (db, id) =>
  stores(db).where('id', '=', id).executeTakeFirst();

/** Letter case does not matter in a license number. */
export const findStoreByLicense = (db, licenseNumber) =>
  stores(db)
    .where(({ eb, fn, val }) =>
      eb(
        fn('upper', ['licenseNumber']),
        '=',
        fn('upper', [val(licenseNumber.trim())]),
      ),
    )
    .executeTakeFirst();

/** Every store, licensed or not, in the order in which stores are locked. */
export const listStores = db => stores(db).orderBy('id').execute();

/** Takes the store's lock by raising its menu's version, and gives its row. */
export const lockStore = (trx, id) =>
  trx
    .updateTable('dispensaries')
    .set(eb => ({ menuVersion: eb('menuVersion', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
