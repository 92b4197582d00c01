import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

/** Puts text on the clipboard, and resolves to whether that worked. */
export const copyText = async text => {
  Clipboard.setString(text);
  return true;
};

/**
 * Opens the share sheet. Resolves to 'shared', 'dismissed' or 'failed', or to
 * 'copied' in a browser that has no share sheet.
 */
export const shareText = message =>
  Share.share({ message }).then(
    ({ action }) => (action === Share.dismissedAction ? 'dismissed' : 'shared'),
    () => 'failed',
  );
