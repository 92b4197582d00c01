import { Linking } from 'react-native';

/** Resolves to whether any app took the link. `canOpenURL` gives false noes. */
export const tryOpening = url =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
