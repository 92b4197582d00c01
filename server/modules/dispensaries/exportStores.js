import { csvHeader, csvLine } from '../../platform/cells.js';
import { listStores } from './queries.js';
import { toRecord } from './storeColumns.js';
import { EXPORTED_FIELDS, formatStoreRow } from './storeRow.js';

/** Every store as CSV text that `importStores` reads back unchanged. */
export async function exportStores(db) {
  const lines = (await listStores(db))
    .sort((a, b) => a.licenseNumber.localeCompare(b.licenseNumber))
    .map(store => csvLine(formatStoreRow(toRecord(store))));
  return csvHeader(EXPORTED_FIELDS) + lines.join('');
}
