import { device } from '../../test/support/device';
import { clearToken, readToken, saveToken } from './keychain';

test('the token stays on this device until it is cleared', async () => {
  await saveToken('abc123');
  expect(await readToken()).toBe('abc123');
  expect(device.keychain.get('session').accessible).toMatch(/ThisDeviceOnly$/);
  await clearToken();
  expect(await readToken()).toBeNull();
});
