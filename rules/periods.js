// A day's hours are a list of periods, `{ open: '10:00', close: '21:00' }`.
// An empty list is a closed day. A close before the open falls on the next day.

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const ALL_DAY = { open: '00:00', close: '24:00' };

/** '21:00' is '9 PM', and '09:30' is '9:30 AM'. */
export function labelClock(time) {
  const [hour, minute] = time.split(':');
  const minutes = minute === '00' ? '' : `:${minute}`;
  return `${hour % 12 || 12}${minutes} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

const labelPeriod = ({ open, close }) =>
  open === ALL_DAY.open && close === ALL_DAY.close
    ? 'Open 24 hours'
    : `${labelClock(open)} – ${labelClock(close)}`;

export const labelPeriods = periods =>
  periods.map(labelPeriod).join(', ') || 'Closed';
