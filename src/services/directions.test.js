import { device } from '../../test/support/device';
import { Platform } from 'react-native';
import { directionsLink, openDirections } from './directions';

const store = { lat: 41.7759, lng: -72.5215, name: 'Fine & Dandy (East) #2' };

const APPLE = 'https://maps.apple.com/?daddr=41.7759,-72.5215';
const GEO =
  'geo:41.7759,-72.5215?q=41.7759,-72.5215(Fine%20%26%20Dandy%20%28East%29%20%232)';
const GOOGLE =
  'https://www.google.com/maps/dir/?api=1&destination=41.7759,-72.5215';
const WAZE = 'https://waze.com/ul?ll=41.7759,-72.5215&navigate=yes';

test.each([
  ['device', 'ios', APPLE],
  ['device', 'android', GEO],
  ['device', 'web', GOOGLE],
  ['google', 'ios', GOOGLE],
  ['google', 'android', GOOGLE],
  ['google', 'web', GOOGLE],
  ['waze', 'ios', WAZE],
  ['waze', 'android', WAZE],
  ['waze', 'web', WAZE],
])('the %s link on %s to "Fine & Dandy (East) #2"', (app, platform, link) => {
  expect(directionsLink({ ...store, app, platform })).toBe(link);
});

test.each([
  ['device', 'ios', 'https://maps.apple.com/?daddr=9%20Elm%20St'],
  ['device', 'android', 'geo:0,0?q=9%20Elm%20St'],
  ['waze', 'ios', 'https://waze.com/ul?q=9%20Elm%20St&navigate=yes'],
])(
  'the %s link on %s looks up an address with no point',
  (app, platform, link) => {
    expect(directionsLink({ name: '9 Elm St', app, platform })).toBe(link);
  },
);

test('a place with no name gets no label', () => {
  expect(directionsLink({ platform: 'android', lat: 1, lng: 2 })).toBe(
    'geo:1,2?q=1,2',
  );
});

test('directions on iOS are an Apple Maps link, never geo:', async () => {
  expect(await openDirections(store)).toBe(true);
  expect(device.openedLinks).toEqual([Platform.OS === 'ios' ? APPLE : GEO]);
});

test('the caller learns when nothing opens', async () => {
  device.linksOpen = false;
  expect(await openDirections(store)).toBe(false);
});
