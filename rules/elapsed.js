import { DAY, HOUR, MINUTE } from './durations.js';

const UNIT_MS = { days: DAY, hours: HOUR, minutes: MINUTE };

/** The time since an ISO instant as `{ unit, count }` in its largest whole unit, or null under a minute. */
export function elapsedSince(instant, now) {
  const ms = now - Date.parse(instant);
  const unit = Object.keys(UNIT_MS).find(name => ms >= UNIT_MS[name]);
  return unit ? { unit, count: Math.floor(ms / UNIT_MS[unit]) } : null;
}
