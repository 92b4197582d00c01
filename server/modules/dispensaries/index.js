export { exportStores } from './exportStores.js';
export { importStores } from './importStores.js';
export {
  findStore,
  findStoreByLicense,
  forgetFeedHeaders,
  listStores,
  lockStore,
  markMenuRefreshed,
  outdateCachedStores,
  requireStoreByLicense,
} from './queries.js';
export { saveStores } from './saveStores.js';
export { cachedPerStore } from './storeCache.js';
export { isFeedFile } from './storeCells.js';
export { hoursOf } from './storeColumns.js';
export { parseStoreRow } from './storeRow.js';
export {
  bookableSlots,
  firstBookableSlot,
  isWithinDeliveryHours,
} from './storeSlots.js';
