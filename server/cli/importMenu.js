import { findStoreByLicense } from '../modules/dispensaries/index.js';
import { applyMenu, OlderSourceError } from '../workflows/feeds/applyMenu.js';
import { readMenuFile } from '../workflows/feeds/menuSources.js';
import { withContext } from './withContext.js';

async function importMenu(context, licenseNumber, file, { current }) {
  const store = await findStoreByLicense(context.db, licenseNumber);
  if (!store) {
    throw new Error(`No store has the license number ${licenseNumber}.`);
  }
  const { bytes, sourceTime } = await readMenuFile(file);
  try {
    const report = await applyMenu(context, store.id, bytes, {
      sourceTime: current ? undefined : sourceTime,
    });
    console.log(String(report));
  } catch (error) {
    if (error instanceof OlderSourceError) {
      error.message += ' Add --current if its counts are true now.';
    }
    throw error;
  }
}

export function addImportMenuCommand(importing) {
  importing
    .command('menu <licenseNumber> <file>')
    .description('Replace one store’s menu with a CSV or JSON file')
    .option('--current', 'the counts are true now, however old the file is')
    .action(withContext(importMenu));
}
