// The session token, in the keychain: never in a backup or on another device.
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'session';

/** Resolves to the token, or to null when there is none. */
export const readToken = async () => {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
};

export const saveToken = async token => {
  await setGenericPassword('token', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
};

export const clearToken = async () => {
  await resetGenericPassword({ service });
};
