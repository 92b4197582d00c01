import { device } from '../../test/support/device';
import { callPhone, copyText, openLink, shareText } from './sharing';

test('text is shared and copied as it is', async () => {
  expect(await shareText('<b> =1+1')).toBe('shared');
  expect(await copyText("'; --")).toBe(true);
  expect(device.sharedTexts).toEqual(['<b> =1+1']);
  expect(device.clipboard).toBe("'; --");
});

test.each([
  ['(860) 555-0142', ['tel:8605550142']],
  ['+1 860.555.0142 ext. 12', ['tel:+18605550142']],
  ['ask in store', []],
])('calling "%s"', async (phone, links) => {
  expect(await callPhone(phone)).toBe(links.length > 0);
  expect(device.openedLinks).toEqual(links);
});

test.each([
  ['https://example.com/menu?a=1', true],
  ['HTTP://example.com', true],
  ['tel:911', false],
  ['intent://scan#https://example.com', false],
  [null, false],
])('only web links open: %s', async (url, opens) => {
  expect(await openLink(url)).toBe(opens);
  expect(device.openedLinks).toEqual(opens ? [url] : []);
});
