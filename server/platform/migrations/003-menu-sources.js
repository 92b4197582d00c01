export async function up(db) {
  const addInstant = (table, column) =>
    db.schema.alterTable(table).addColumn(column, 'bigint').execute();
  // The latest of our sales that `onHand` takes into account.
  await addInstant('products', 'countedSaleAt');
  // The time that the menu's source claimed, which may be in the future.
  await addInstant('dispensaries', 'menuSourceTime');
}
