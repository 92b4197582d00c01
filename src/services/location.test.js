import { device } from '../../test/support/device';
import { currentPosition } from './location';

test('a position, no fix and a refusal are told apart', async () => {
  device.position = { lat: 41.5, lng: -72.5 };
  expect(await currentPosition()).toEqual({
    status: 'found',
    lat: 41.5,
    lng: -72.5,
  });
  device.position = null;
  expect(await currentPosition()).toEqual({ status: 'failed' });
  device.permissions.location = 'denied';
  expect(await currentPosition()).toEqual({ status: 'denied' });
});
