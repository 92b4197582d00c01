// In milliseconds. A DAY is always 24 hours: use calendar.js for dates.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
