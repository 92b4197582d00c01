import { expect } from 'expect';
import { test } from 'node:test';
import { documentStanding } from './documentStanding.js';

for (const [expiresOn, standing] of [
  ['2027-02-06', 'valid'],
  ['2027-02-05', 'expiring'],
  ['2027-01-06', 'expiring'],
  ['2027-01-05', 'expired'],
]) {
  test(`on 2027-01-06, a document good through ${expiresOn} is ${standing}`, () => {
    expect(documentStanding(expiresOn, '2027-01-06')).toBe(standing);
  });
}
