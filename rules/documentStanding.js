import { reminderDue } from './expiryReminders.js';

/** 'valid', 'expiring' or 'expired', for an approved ID or card. Without both dates it is taken as valid. */
export function documentStanding(expiresOn, today) {
  if (!expiresOn || !today) {
    return 'valid';
  }
  if (expiresOn < today) {
    return 'expired';
  }
  return reminderDue(expiresOn, today) ? 'expiring' : 'valid';
}
