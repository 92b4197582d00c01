/** Records the time of the source that the store's menu now reflects. */
export const markMenuRefreshed = (trx, id, menuRefreshedAt) =>
  trx
    .updateTable('dispensaries')
    .set({ menuRefreshedAt })
    .where('id', '=', id)
    .execute();
