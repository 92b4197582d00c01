import i18next from './index';
import { messageText } from './messageText';

/** Words for a failed call: those listed for its code, which can use its details, else the server's sentence. */
export const errorText = error => {
  const key = `common.errors.${error.code}`;
  if (i18next.exists(key)) {
    return i18next.t(key, { replace: { ...error } });
  }
  return error.status
    ? messageText(error.message)
    : i18next.t('common.errors.unexpected');
};
