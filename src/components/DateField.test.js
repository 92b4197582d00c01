import { device } from '../../test/support/device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import DateField from './DateField';

const open = props => {
  const onChange = jest.fn();
  render(<DateField label="Date of birth" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByLabelText('Date of birth'));
  return onChange;
};

// Jest cannot change its zone while it runs, so the picker's answer carries one.
const timeOnPhone = (iso, utcOffsetHours) => {
  const time = new Date(iso);
  const wallClock = new Date(time.getTime() + utcOffsetHours * 3_600_000);
  return Object.assign(time, {
    getFullYear: () => wallClock.getUTCFullYear(),
    getMonth: () => wallClock.getUTCMonth(),
    getDate: () => wallClock.getUTCDate(),
  });
};

test.each([
  ['20:30 on a phone in New York', '2006-01-07T20:30-05:00', -5],
  ['00:30 in Tokyo', '2006-01-07T00:30+09:00', 9],
])(
  'the picker gives 2006-01-07 at %s: stored as 2006-01-07',
  (_where, iso, offset) => {
    const onChange = open();
    act(() => device.datePicker.onValueChange({}, timeOnPhone(iso, offset)));
    expect(onChange.mock.calls).toEqual([['2006-01-07']]);
  },
);

test('the picker opens on the stored day', () => {
  open({ value: '2004-02-29' });
  expect(screen.getByText('Feb 29, 2004')).toBeTruthy();
  expect(device.datePicker.value.toDateString()).toBe('Sun Feb 29 2004');
});

test('an empty field opens within its limits, and closes once a day is chosen', () => {
  const onChange = open({ min: '1990-01-01', max: '2001-06-30' });
  expect(device.datePicker.value.toDateString()).toBe('Sat Jun 30 2001');
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    act(() => device.pickDate('2001-06-30'));
  }
  expect(onChange.mock.calls).toEqual([['2001-06-30']]);
  expect(device.datePicker).toBeNull();
});
