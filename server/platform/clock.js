import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { MINUTE } from '../../rules/durations.js';

export { DAY, HOUR, MINUTE } from '../../rules/durations.js';

// Every zone's midnight falls on a quarter hour, so a quarter hour has one date.
const QUARTER = 15 * MINUTE;

export const isoOf = ms => (ms == null ? null : new Date(ms).toISOString());

export function createClock(zone, now = () => Date.now()) {
  const local = ms => DateTime.fromMillis(ms, { zone, locale: 'en-US' });
  const dates = new LRUCache({
    max: 5000,
    memoMethod: quarter => local(quarter * QUARTER).toISODate(),
  });
  const hours = new LRUCache({
    max: 5000,
    memoMethod: quarter => local(quarter * QUARTER).hour,
  });
  const labels = new LRUCache({
    max: 5000,
    memoMethod: minute => local(minute * MINUTE).toFormat('MMM d, h:mm a'),
  });
  const midnights = new LRUCache({
    max: 500,
    memoMethod: date => DateTime.fromISO(date, { zone }).toMillis(),
  });
  const dateOf = ms => dates.memo(Math.floor(ms / QUARTER));
  return {
    now,
    dateOf,
    today: () => dateOf(now()),
    startOf: date => midnights.memo(date),
    labelOf: ms => labels.memo(Math.floor(ms / MINUTE)),
    hourOf: ms => hours.memo(Math.floor(ms / QUARTER)),
  };
}
