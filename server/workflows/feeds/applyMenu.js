import { flowerMgOf } from '../../../rules/limits.js';
import { lockStore } from '../../modules/dispensaries/index.js';
import { markMenuRefreshed } from '../../modules/dispensaries/menuRefresh.js';
import { releaseSoldHolds } from '../../modules/menus/holds.js';
import { MenuReport } from '../../modules/menus/menuReport.js';
import { readMenu } from '../../modules/menus/reading/readMenu.js';
import { replaceMenu } from '../../modules/menus/replaceMenu.js';
import { MINUTE } from '../../platform/clock.js';
import { afterCommit, transact } from '../../platform/database.js';
import { FileError } from '../../platform/tables.js';

const TILL_LAG_MS = 5 * MINUTE;

/** An older count could bring back stock that has since been sold. */
export class OlderSourceError extends FileError {
  constructor(clock, sourceTime, menuTime) {
    super(
      `This menu, from ${clock.labelOf(sourceTime)}, is older than the one in place, from ${clock.labelOf(menuTime)}.`,
    );
  }
}

/**
 * Replaces a store's menu with CSV or JSON bytes, whose counts were true at
 * `sourceTime`. Gives the report, or throws a FileError and changes nothing.
 */
export async function applyMenu(context, storeId, bytes, { sourceTime } = {}) {
  const { db, clock, profile, catalog } = context;
  const report = new MenuReport();
  const products = await readMenu(bytes, {
    report,
    isAmountKnown: product => flowerMgOf(product, profile) !== null,
  });
  await transact(db, async trx => {
    const { menuVersion: version, menuRefreshedAt } = await lockStore(
      trx,
      storeId,
    );
    const now = clock.now();
    const asOf = Math.min(Math.floor(sourceTime ?? now), now);
    // A time that is still to come means that the machine's clock was set back.
    if (menuRefreshedAt > asOf && menuRefreshedAt <= now) {
      throw new OlderSourceError(clock, asOf, menuRefreshedAt);
    }
    const { outcomes, retired } = await replaceMenu(trx, storeId, products, {
      version,
      now,
    });
    await releaseSoldHolds(trx, storeId, asOf - TILL_LAG_MS, version);
    await markMenuRefreshed(trx, storeId, asOf);
    outcomes.forEach(outcome => report.count(outcome));
    report.retired = retired;
    afterCommit(trx, () => catalog.touch(storeId));
  });
  return report;
}
