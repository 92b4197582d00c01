import { dirname, resolve } from 'node:path';
import { WEEKDAYS } from '../../../rules/periods.js';
import { CellError, parseZip } from '../../platform/cells.js';
import { ImportReport } from '../../platform/importReport.js';
import { FileError, readTable } from '../../platform/tables.js';
import { licenseKey, saveStores } from './saveStores.js';
import { isFeedFile } from './storeCells.js';
import {
  HEADER_ALIASES,
  parseStoreRow,
  REQUIRED_FIELDS,
  RowError,
} from './storeRow.js';

const MAX_ROWS = 20_000;

// The state's list names the business apart from the store, and splits the address.
const LAYOUT = {
  columns: {
    ...HEADER_ALIASES,
    business: [],
    city: ['town'],
    state: [],
    zip: ['zip code', 'postal code'],
  },
  required: REQUIRED_FIELDS,
};

function joinAddress({ address, city, state }, zip, profile) {
  return address && city
    ? `${address}, ${city}, ${state || profile.code} ${zip ?? ''}`
    : address;
}

// A blank in the state's list means that the state does not know, so it must
// not clear what the operator has added.
function fromStateList(row) {
  const filled = Object.entries(row).filter(([, text]) => text);
  return { name: row.business, ...Object.fromEntries(filled) };
}

// An address such as "..., Enfield, CT 06082" vouches for a point by the border.
function checkPoint(territory, { address, lat, lng }) {
  const [, state, zip] =
    /, ?([A-Z]{2}),? (\d{5})(?:-\d{4})?$/.exec(address) ?? [];
  const cause = territory.whyOutside({ lat, lng, state, zip });
  if (cause) {
    throw new RowError(cause);
  }
}

function readStore(context, row, folder) {
  const address = joinAddress(row, parseZip(row.zip, 'zip'), context.profile);
  const cells = { ...row, address };
  const record = parseStoreRow(
    'business' in row ? fromStateList(cells) : cells,
  );
  checkPoint(context.territory, record);
  return record.feedUrl && isFeedFile(record.feedUrl)
    ? { ...record, feedUrl: resolve(folder, record.feedUrl) }
    : record;
}

function warningsFor(record) {
  const blankDays = WEEKDAYS.filter(day => record[day] === null);
  if (!WEEKDAYS.some(day => record[day])) {
    return [];
  }
  return [
    blankDays.length > 0 &&
      `no hours for ${blankDays.join(', ')}, so taken as closed`,
    record.deliveryRadiusKm === null &&
      'no deliveryRadiusKm, so it takes no reservations',
  ].filter(Boolean);
}

async function readStores(context, path, report) {
  const found = new Map();
  for await (const { line, row, problem } of readTable(path, LAYOUT)) {
    if (found.size + report.rejectedCount >= MAX_ROWS) {
      throw new FileError(`The file has more than ${MAX_ROWS} stores.`);
    }
    try {
      if (problem) {
        throw new RowError(problem);
      }
      const record = readStore(context, row, dirname(path));
      const earlier = found.get(licenseKey(record));
      if (earlier) {
        throw new RowError(
          `license ${record.licenseNumber} is already on line ${earlier.line}`,
        );
      }
      found.set(licenseKey(record), { line, record });
      warningsFor(record).forEach(warning => report.warn(line, warning));
    } catch (error) {
      if (!(error instanceof CellError || error instanceof RowError)) {
        throw error;
      }
      report.reject(line, error.message);
    }
  }
  return [...found.values()].map(({ record }) => record);
}

/** Reads our own stores file or the state's retailer list. Gives the report. */
export async function importStores(context, path) {
  const report = new ImportReport();
  const records = await readStores(context, path, report);
  if (records.length === 0) {
    throw new FileError(report.noUsableRowMessage());
  }
  for (const { outcome } of await saveStores(context, records)) {
    report.count(outcome);
  }
  return report;
}
