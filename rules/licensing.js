export const LICENSE_TYPES = ['medical', 'adultUse', 'hybrid'];

/** A license is still good on the day it expires. */
export const isLicensedOn = (store, date) =>
  Boolean(store.active) &&
  (!store.licenseExpiresOn || date <= store.licenseExpiresOn);
