import { test } from 'node:test';
import { expect } from 'expect';
import { elapsedSince } from './elapsed.js';

test('elapsed time is told in its largest whole unit', () => {
  const after = ms => elapsedSince('1970-01-01T00:00:00Z', ms);
  expect(after(-1)).toBe(null);
  expect(after(59_999)).toBe(null);
  expect(after(3_599_999)).toEqual({ unit: 'minutes', count: 59 });
  expect(after(3_600_000)).toEqual({ unit: 'hours', count: 1 });
  expect(after(2.5 * 86_400_000)).toEqual({ unit: 'days', count: 2 });
});
