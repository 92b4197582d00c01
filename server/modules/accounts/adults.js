import { ageOn, isBirthDate } from '../../../rules/age.js';
import { fieldRefusal, Refusal } from '../../platform/refusal.js';

export function requireAdult({ clock, profile }, dob) {
  if (!isBirthDate(dob, clock.today())) {
    throw fieldRefusal('dob', 'That is not a date of birth.');
  }
  if (ageOn(dob, clock.today()) < profile.minimumAge) {
    throw new Refusal(
      422,
      'under_age',
      `You must be ${profile.minimumAge} or older.`,
    );
  }
}
