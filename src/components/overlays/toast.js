import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const show = (tone, duration) => (message, description) => {
  showMessage({ message, description, tone, duration });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Each takes a message and an optional second line. */
export const toast = {
  success: show('success', 2500),
  info: show('info', 3500),
  error: show('error', 5000),
};
