import { importStores } from '../modules/dispensaries/index.js';
import { withContext } from './withContext.js';

export function addImportStoresCommand(importing) {
  importing
    .command('stores <file>')
    .description(
      "Add or update stores by license number, from a stores file or the state's retailer list",
    )
    .action(
      withContext(async (context, file) => {
        console.log(String(await importStores(context, file)));
      }),
    );
}
