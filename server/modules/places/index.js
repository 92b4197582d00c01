export * from './addresses.js';
export { importAddresses } from './importing/importAddresses.js';
export { locate } from './locate.js';
export { searchPlaces } from './search.js';
