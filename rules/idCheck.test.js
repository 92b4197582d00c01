import { test } from 'node:test';
import { expect } from 'expect';
import { checkId } from './idCheck.js';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';

const check = (id, today = THURSDAY) =>
  checkId({
    account: { legalName: 'Sam Rivera', dob: '1990-05-04' },
    id: {
      name: 'RIVERA, SAM T',
      dob: '1990-05-04',
      expiresOn: '2030-05-04',
      ...id,
    },
    today,
    minimumAge: 21,
  });

test("the account holder's own ID passes, with its age", () => {
  expect(check({})).toEqual({ age: 36, failures: [] });
});

test('another name, or the same name with another birth date, is a different person', () => {
  expect(check({ name: 'PAT RIVERA' }).failures).toEqual(['different_person']);
  expect(check({ dob: '1990-05-05' }).failures).toEqual(['different_person']);
});

test('an ID that expires Thursday is valid on Thursday and expired on Friday', () => {
  expect(check({ expiresOn: THURSDAY }).failures).toEqual([]);
  expect(check({ expiresOn: THURSDAY }, FRIDAY).failures).toEqual([
    'id_expired',
  ]);
});

test('every failure is reported, age first', () => {
  expect(check({ dob: '2006-01-08', expiresOn: '2026-12-31' })).toEqual({
    age: 20,
    failures: ['under_age', 'id_expired', 'different_person'],
  });
});

test('a missing expiry date does not pass', () => {
  expect(check({ expiresOn: undefined }).failures).toEqual(['id_expired']);
});
