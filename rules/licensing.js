export const LICENSE_TYPES = ['medical', 'adultUse', 'hybrid'];

/** A license is still good on the day it expires. */
export const isLicensedOn = (store, date) =>
  Boolean(store.active) &&
  (!store.licenseExpiresOn || date <= store.licenseExpiresOn);

/** A store with no hours, radius or menu yet is listed for information only. */
export const takesReservations = store =>
  Boolean(store.hours && store.deliveryRadiusKm) &&
  store.menuRefreshedAt != null;
