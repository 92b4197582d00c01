// Deleting an account and signing up again resets no limit.
import {
  addOtherPurchase,
  eraseOtherPurchases,
  usageByDay,
} from '../../modules/reservations/index.js';

/** Leaves only grams and dates, under the license's keyed hash, until they stop counting. */
export async function carryPurchases(trx, context, { id, licenseHash }) {
  const days = licenseHash ? await usageByDay(trx, context, id) : [];
  await eraseOtherPurchases(trx, id);
  for (const { program, date, flowerMg } of days) {
    await addOtherPurchase(trx, {
      licenseHash,
      source: 'earlier_account',
      program,
      date,
      flowerMg,
    });
  }
}
