import { importAddresses } from '../modules/places/index.js';
import { withContext } from './withContext.js';

export function addImportAddressesCommand(importing) {
  importing
    .command('addresses <file>')
    .description(
      'Add to the address list: plain CSV, OpenAddresses CSV or line-delimited GeoJSON, or National Address Database CSV',
    )
    .action(
      withContext(async (context, file) => {
        const report = await importAddresses(context, file, {
          onProgress: console.error,
        });
        console.log(String(report));
      }),
    );
}
