import { potencyText } from './productText';

test.each([
  ['edible', { thcPct: 0.16, thcMg: 100 }, 'THC 100 mg'],
  ['beverage', { thcPct: 0.16 }, 'THC 0.16%'],
  ['vape', { thcPct: 79.03, thcMg: 790 }, 'THC 79.03%'],
  ['edible', { thcMg: 100, checkLabel: true }, 'Check the label'],
  ['flower', {}, null],
])('the potency of %s with %j reads %s', (category, amounts, text) => {
  expect(potencyText({ category, ...amounts })).toBe(text);
});
