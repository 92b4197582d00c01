/** Drops what the encryption key sealed or hashed. Gives the customers whose ID was approved or waiting. */
export async function forgetKeyedAccountData(trx) {
  await trx.deleteFrom('passwordResets').execute();
  await trx
    .updateTable('users')
    .set({ registryNumberSealed: null, licenseHash: null })
    .execute();
  return trx
    .selectFrom('users')
    .select('id')
    .where('verifyStatus', 'in', ['pending', 'approved'])
    .where('closedAt', 'is', null)
    .execute();
}
