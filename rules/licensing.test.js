import { test } from 'node:test';
import { expect } from 'expect';
import { isLicensedOn } from './licensing.js';

test('a license is good through its last day', () => {
  const store = { active: 1, licenseExpiresOn: '2027-01-07' };
  expect(isLicensedOn(store, '2027-01-07')).toBe(true);
  expect(isLicensedOn(store, '2027-01-08')).toBe(false);
});

test('with no expiry date, only being active counts', () => {
  const isLicensed = active =>
    isLicensedOn({ active, licenseExpiresOn: null }, '2027-01-07');
  expect([isLicensed(1), isLicensed(0)]).toEqual([true, false]);
});
