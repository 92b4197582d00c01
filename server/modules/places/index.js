export {
  eraseAddresses,
  findAddress,
  listAddresses,
  markAddressChecked,
  presentAddress,
  saveAddress,
} from './addresses.js';
export { importAddresses } from './importing/importAddresses.js';
export { searchPlaces } from './search.js';
