import { ageOn, isBirthDate } from '../../../rules/age.js';
import { Refusal } from '../../platform/refusal.js';

export function requireAdult({ clock, profile }, dob) {
  if (!isBirthDate(dob, clock.today())) {
    const message = 'That is not a date of birth.';
    throw new Refusal(422, 'invalid', message, { fields: { dob: message } });
  }
  if (ageOn(dob, clock.today()) < profile.minimumAge) {
    throw new Refusal(
      422,
      'under_age',
      `You must be ${profile.minimumAge} or older.`,
    );
  }
}
