import { forgetExpiredSessions } from './modules/accounts/sessions.js';
import { HOUR } from './platform/clock.js';
import { forgetOldAttempts } from './platform/rateLimit.js';

export const JOBS = [
  { name: 'forget old attempts', everyMs: HOUR, run: forgetOldAttempts },
  {
    name: 'forget expired sessions',
    everyMs: HOUR,
    run: forgetExpiredSessions,
  },
];
