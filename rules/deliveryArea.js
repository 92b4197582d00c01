import { getDistance } from 'geolib';

/** Great-circle distance between two `{ lat, lng }`, to the meter. */
export const distanceKm = (a, b) =>
  getDistance([a.lng, a.lat], [b.lng, b.lat]) / 1000;

/** A store that has set no radius delivers nowhere. */
export const deliversTo = (store, point) =>
  store.deliveryRadiusKm > 0 &&
  distanceKm(store, point) <= store.deliveryRadiusKm;
