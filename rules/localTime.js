// Wall-clock time in a zone, for the server only. Zone look-ups are slow and
// every store asks for the same few, so each answer is remembered.
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { labelClock } from './periods.js';

export const remembered = compute => {
  const cache = new LRUCache({
    max: 20_000,
    memoMethod: (_key, _stale, { context }) => compute(...context),
  });
  return (...values) => cache.memo(values.join(), { context: values });
};

/** When the clock first reads `time` ('HH:mm', or '24:00') on `date`. */
export const instantAt = remembered((zone, date, time) => {
  const readings = DateTime.fromISO(`${date}T${time}`, {
    zone,
  }).getPossibleOffsets();
  return Math.min(...readings.map(reading => reading.toMillis()));
});

/** What the clock and the calendar read at an instant. */
export const readClock = remembered((zone, instant) => {
  const local = DateTime.fromMillis(instant, { zone, locale: 'en-US' });
  return {
    date: local.toISODate(),
    dayLabel: local.toFormat('ccc, LLL d'),
    timeLabel: labelClock(local.toFormat('HH:mm')),
    minute: local.minute,
    zoneLabel: local.offsetNameShort,
    isRepeated: local.getPossibleOffsets().length > 1,
  };
});

/** A date's place in the week, and the instant at which it begins. */
export const describeDay = remembered((zone, date) => {
  const day = DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' });
  return {
    date,
    weekday: day.toFormat('ccc').toLowerCase(),
    dayLabel: day.toFormat('ccc, LLL d'),
    start: instantAt(zone, date, '00:00'),
    nextDate: day.plus({ days: 1 }).toISODate(),
    previousDate: day.minus({ days: 1 }).toISODate(),
  };
});

export function daysFrom(zone, firstDate, count) {
  const days = [describeDay(zone, firstDate)];
  while (days.length < count) {
    days.push(describeDay(zone, days.at(-1).nextDate));
  }
  return days;
}
