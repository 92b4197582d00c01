import { daysBetween } from './calendar.js';

export const FIRST_REMINDER_DAYS = 30;
const REMINDER_DAYS = [3, 14, FIRST_REMINDER_DAYS];

/** Which reminder applies today (30, 14 or 3), if any. One that was missed is not made up. */
export function reminderDue(expiresOn, today) {
  const daysLeft = daysBetween(today, expiresOn);
  return REMINDER_DAYS.find(days => daysLeft >= 0 && daysLeft <= days);
}
