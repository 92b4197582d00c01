import { isCalendarDate } from './calendar.js';

const OLDEST_AGE = 120;

/** Whole years. Someone born on February 29 turns a year older on March 1 in a common year. */
export function ageOn(dob, today) {
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

/** A real date on which someone alive today could have been born. */
export const isBirthDate = (dob, today) =>
  isCalendarDate(dob) && dob <= today && ageOn(dob, today) <= OLDEST_AGE;
