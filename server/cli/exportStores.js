import { writeFile } from 'node:fs/promises';
import { exportStores } from '../modules/dispensaries/index.js';
import { withContext } from './withContext.js';

export function addExportStoresCommand(exporting) {
  exporting
    .command('stores [file]')
    .description('Write every store as a stores file, or print it')
    .action(
      withContext(async ({ db }, file) => {
        const csv = await exportStores(db);
        if (file) {
          await writeFile(file, csv);
          console.log(`Wrote ${file}.`);
        } else {
          process.stdout.write(csv);
        }
      }),
    );
}
