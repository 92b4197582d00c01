import { MINUTE } from './durations.js';

const STALE_AFTER_MS = 30 * MINUTE;

/** Whether a menu's stock may be out of date by its age alone. Instants are epoch ms. */
export const isMenuOld = (refreshedAt, now) =>
  now - refreshedAt > STALE_AFTER_MS;
